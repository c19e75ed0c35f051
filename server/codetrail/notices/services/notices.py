from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.client_ids import get_or_create_by_id
from codetrail.core.deletion import delete_rows
from codetrail.core.versions import check_version
from codetrail.notices.access_rules import check_can_edit, check_can_post
from codetrail.notices.content import NoticeContent
from codetrail.notices.events import emit_notice_event
from codetrail.notices.models import Notice, NoticeType
from codetrail.notices.selectors.recipients import RecipientIndex, Recipients
from codetrail.notices.services.attachments import set_attachments
from codetrail.notices.services.closures import delete_closure, replace_closure
from codetrail.notices.services.lessons import (
    delete_unstarted_lesson,
    has_lesson_started,
    save_lesson,
)
from codetrail.notices.services.pushes import (
    delete_notifications,
    notify_cancellation,
    notify_recipients,
)
from codetrail.realtime.events import Event


@transaction.atomic
def create_notice(
    *, user: User, notice_id: UUID, content: NoticeContent, attachment_ids: Sequence[UUID]
) -> Notice:
    check_can_post(user=user, course_class=content.course_class)
    academy = user.get_academy()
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
        # After a lost response, the author can change the form before retrying.
        return update_notice(
            user=user, notice_id=notice_id, content=content, attachment_ids=attachment_ids
        )
    _update_timetable(notice=notice, content=content)
    notice.save()
    set_attachments(user=user, notice=notice, attachment_ids=attachment_ids)

    recipients = RecipientIndex(academy_id=academy.id).get_notice_recipients(notice)
    emit_notice_event(Event.NOTICE_CREATED, notice=notice, guardian_ids=recipients)
    notify_recipients(notice=notice, recipients=recipients)
    return notice


@transaction.atomic
def update_notice(
    *,
    user: User,
    notice_id: UUID,
    content: NoticeContent,
    attachment_ids: Sequence[UUID],
    base_version: str | None = None,
) -> Notice:
    notice = _lock_editable_notice(user=user, notice_id=notice_id)
    check_version(version=notice.version, base_version=base_version)
    check_can_post(user=user, course_class=content.course_class)
    recipient_index = RecipientIndex(academy_id=notice.academy_id)
    is_rescheduled = content.changes_date_or_time(notice)
    is_retargeted = content.changes_class(notice)
    if _affects_upcoming_lessons(notice):
        former_recipients = _get_former_recipients(notice, content, recipient_index)
        notify_cancellation(notice=notice, recipients=former_recipients)
    _update_timetable(notice=notice, content=content)
    if is_rescheduled or is_retargeted:
        # A guardian who loses access needs an event too, but without the new content.
        previous_recipients = recipient_index.get_notice_recipients(notice)
        emit_notice_event(Event.NOTICE_CHANGED, notice=notice, guardian_ids=previous_recipients)
        notice.published_at = timezone.now()
        notice.published_on = notice.academy.get_local_date()
    _save_content(notice=notice, content=content)
    set_attachments(user=user, notice=notice, attachment_ids=attachment_ids)

    recipients = recipient_index.get_notice_recipients(notice)
    emit_notice_event(Event.NOTICE_CHANGED, notice=notice, guardian_ids=recipients)
    if is_rescheduled:
        notice.receipts.all().delete()
        delete_notifications(notice=notice)
        notify_recipients(notice=notice, recipients=recipients, title_prefix="Changed: ")
    elif is_retargeted:
        delete_notifications(notice=notice, kept_guardian_ids=list(recipients))
        notify_recipients(notice=notice, recipients=recipients)
    return notice


@transaction.atomic
def delete_notice(*, user: User, notice_id: UUID) -> None:
    notice = _lock_editable_notice(user=user, notice_id=notice_id)
    recipients = RecipientIndex(academy_id=notice.academy_id).get_notice_recipients(notice)
    emit_notice_event(Event.NOTICE_CHANGED, notice=notice, guardian_ids=recipients)
    if _affects_upcoming_lessons(notice):
        notify_cancellation(notice=notice, recipients=recipients)
    delete_closure(notice=notice)
    delete_unstarted_lesson(notice=notice)
    delete_notifications(notice=notice)
    delete_rows(Notice.objects.filter(id=notice.id))


def _lock_editable_notice(*, user: User, notice_id: UUID) -> Notice:
    # Read without a lock first. A locking query omits a row that the user may not update, so the
    # response would be 404 instead of 403.
    check_can_edit(user=user, notice=get_object_or_404(Notice, id=notice_id))
    return get_object_or_404(Notice.objects.select_for_update(), id=notice_id)


def _affects_upcoming_lessons(notice: Notice) -> bool:
    if notice.closure is not None:
        return notice.closure.end_date >= notice.academy.get_local_date()
    return notice.lesson is not None and not has_lesson_started(notice.lesson)


def _get_former_recipients(
    notice: Notice, content: NoticeContent, index: RecipientIndex
) -> Recipients:
    """Return the recipients for whom `content` removes the closure or lesson of `notice`."""
    recipients = index.get_notice_recipients(notice)
    if notice.type == NoticeType.CLOSURE and content.type != NoticeType.CLOSURE:
        return recipients
    kept_ids = index.get_recipients(class_id=content.class_id, published_on=notice.published_on)
    return {
        guardian_id: student_ids
        for guardian_id, student_ids in recipients.items()
        if guardian_id not in kept_ids
    }


def _update_timetable(*, notice: Notice, content: NoticeContent) -> None:
    notice.lesson = save_lesson(notice=notice, content=content)
    notice.closure = replace_closure(notice=notice, content=content)


def _save_content(*, notice: Notice, content: NoticeContent) -> None:
    for field_name, value in vars(content).items():
        setattr(notice, field_name, value)
    notice.save()
