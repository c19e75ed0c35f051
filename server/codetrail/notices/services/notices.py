from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.deletion import delete_rows
from codetrail.core.versions import check_version
from codetrail.notices.access_rules import check_can_edit, check_can_post
from codetrail.notices.content import NoticeContent, get_notice_content
from codetrail.notices.events import emit_notice_event
from codetrail.notices.models import DATED_TYPES, Notice
from codetrail.notices.selectors.recipients import RecipientIndex, Recipients
from codetrail.notices.services.attachments import set_attachments
from codetrail.notices.services.closures import delete_closure, replace_closure
from codetrail.notices.services.lessons import (
    remove_unstarted_lesson,
    save_lesson,
)
from codetrail.notices.services.pushes import (
    build_announcements,
    build_cancellations,
    delete_notifications,
)
from codetrail.notices.services.tracking import track_notice_change
from codetrail.realtime.events import Event
from codetrail.scheduling.locks import lock_timetable
from codetrail.timetable.changes import Opening, TimetableChange


@transaction.atomic
def create_notice(
    *, user: User, notice_id: UUID, content: NoticeContent, attachment_ids: Sequence[UUID]
) -> tuple[Notice, TimetableChange]:
    check_can_post(user=user, course_class=content.course_class)
    academy = user.get_academy()
    lock_timetable(academy_id=academy.id)
    notice, is_created = get_or_create_by_id(
        Notice.objects.filter(author=user),
        id=notice_id,
        academy=academy,
        author=user,
        published_at=timezone.now(),
        published_on=academy.get_local_date(),
        **vars(content),
    )
    if not is_created:
        check_retried_values(notice, attachment_ids=list(attachment_ids), **vars(content))
        return notice, TimetableChange()
    recipients = RecipientIndex(academy_id=academy.id).get_notice_recipients(notice)
    with track_notice_change(academy=academy, contents=[content]) as change:
        _save_content(notice=notice, previous=notice, content=content)
        change.openings = build_announcements(notice=notice, recipients=recipients)
    set_attachments(user=user, notice=notice, attachment_ids=attachment_ids)
    emit_notice_event(Event.NOTICE_CREATED, notice=notice, guardian_ids=recipients)
    return notice, change


@transaction.atomic
def update_notice(
    *,
    user: User,
    notice_id: UUID,
    content: NoticeContent,
    attachment_ids: Sequence[UUID],
    base_version: str,
) -> tuple[Notice, TimetableChange]:
    notice = _lock_editable_notice(user=user, notice_id=notice_id)
    check_version(version=notice.version, base_version=base_version)
    check_can_post(user=user, course_class=content.course_class)
    previous = copy(notice)
    recipient_index = RecipientIndex(academy_id=notice.academy_id)
    previous_recipients = recipient_index.get_notice_recipients(previous)
    if content.changes_event(previous):
        notice.receipts.all().delete()
    if content.changes_event(previous) or content.changes_class(previous):
        # A guardian who loses access needs an event too, but without the new content.
        emit_notice_event(Event.NOTICE_CHANGED, notice=previous, guardian_ids=previous_recipients)
        notice.published_at = timezone.now()
        notice.published_on = notice.academy.get_local_date()

    contents = [get_notice_content(previous), content]
    with track_notice_change(academy=notice.academy, contents=contents) as change:
        _save_content(notice=notice, previous=previous, content=content)
        recipients = recipient_index.get_notice_recipients(notice)
        change.openings = _announce_edit(notice, previous, recipients, previous_recipients)
    set_attachments(user=user, notice=notice, attachment_ids=attachment_ids)
    emit_notice_event(Event.NOTICE_CHANGED, notice=notice, guardian_ids=recipients)
    return notice, change


@transaction.atomic
def delete_notice(*, user: User, notice_id: UUID) -> TimetableChange:
    notice = _lock_editable_notice(user=user, notice_id=notice_id)
    recipients = RecipientIndex(academy_id=notice.academy_id).get_notice_recipients(notice)
    emit_notice_event(
        Event.NOTICE_CHANGED, notice=notice, guardian_ids=recipients, deleted_id=str(notice.id)
    )
    contents = [get_notice_content(notice)]
    with track_notice_change(academy=notice.academy, contents=contents) as change:
        delete_closure(notice=notice)
        remove_unstarted_lesson(notice=notice)
        change.openings = build_cancellations(notice=notice, recipients=recipients)
    delete_notifications(notice=notice)
    delete_rows(Notice.objects.filter(id=notice.id))
    return change


def _lock_editable_notice(*, user: User, notice_id: UUID) -> Notice:
    # Read without a lock first. A locking query omits a row that the user may not update, so the
    # response would be 404 instead of 403.
    check_can_edit(user=user, notice=get_object_or_404(Notice, id=notice_id))
    lock_timetable(academy_id=user.get_academy().id)
    return get_object_or_404(Notice.objects.select_for_update(), id=notice_id)


def _save_content(*, notice: Notice, previous: Notice, content: NoticeContent) -> None:
    """`previous` has the stored values of `notice`."""
    notice.is_called_off = content.is_called_off(previous)
    notice.lesson = save_lesson(notice=previous, content=content)
    notice.closure = replace_closure(notice=previous, content=content)
    for field_name, value in vars(content).items():
        setattr(notice, field_name, value)
    notice.save()


def _announce_edit(
    notice: Notice, previous: Notice, recipients: Recipients, previous_recipients: Recipients
) -> dict[UUID, Opening]:
    """Delete the notifications that the edit outdates, and return what replaces them."""
    is_event_changed = get_notice_content(notice).changes_event(previous)
    outdated_recipients = {
        guardian_id: student_ids
        for guardian_id, student_ids in recipients.items()
        if is_event_changed
        or guardian_id not in previous_recipients
        or (
            notice.type in DATED_TYPES and set(student_ids) != set(previous_recipients[guardian_id])
        )
    }
    delete_notifications(notice=notice, kept_guardian_ids=recipients.keys() - outdated_recipients)
    announcements = build_announcements(
        notice=notice, recipients=outdated_recipients, is_event_changed=is_event_changed
    )
    has_event = notice.type in DATED_TYPES and not notice.is_called_off
    former_recipients = {
        guardian_id: student_ids
        for guardian_id, student_ids in previous_recipients.items()
        if not has_event or guardian_id not in recipients
    }
    return announcements | build_cancellations(notice=previous, recipients=former_recipients)
