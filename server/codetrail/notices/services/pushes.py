"""What a notice tells each guardian, in one message however many children it concerns."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from codetrail.core.row_security import bypass_row_security
from codetrail.core.translation import cache_per_language
from codetrail.notices.content import get_notice_content
from codetrail.notices.models import DATED_TYPES, Notice, NoticeType
from codetrail.notices.push_texts import (
    add_student_names,
    build_announcement_text,
    build_cancellation_text,
)
from codetrail.notices.selectors.recipients import Recipients
from codetrail.notices.services.lessons import has_lesson_started
from codetrail.notifications.drafts import MessageText, TextBuilder
from codetrail.notifications.models import Notification
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.timetable.changes import Opening


def build_announcements(
    *, notice: Notice, recipients: Recipients, is_event_changed: bool = False
) -> dict[UUID, Opening]:
    return _build_openings(
        notice=notice,
        recipients=recipients,
        build_text=partial(build_announcement_text, notice, is_event_changed=is_event_changed),
        target=str(notice.id),
        notice_key=_get_idempotency_key(notice),
    )


def build_cancellations(*, notice: Notice, recipients: Recipients) -> dict[UUID, Opening]:
    """Call off the event of `notice`, which has its values from before the timetable changed."""
    if not recipients or not _is_event_upcoming(notice):
        return {}
    if notice.type == NoticeType.CLOSURE:
        recipients = _exclude_still_closed(notice, recipients)
    # `recipients` may be unable to read `notice`, so the message has no target.
    return _build_openings(
        notice=notice, recipients=recipients, build_text=partial(build_cancellation_text, notice)
    )


def delete_notifications(*, notice: Notice, kept_guardian_ids: Iterable[UUID] = ()) -> None:
    notifications = Notification.objects.filter(idempotency_key=_get_idempotency_key(notice))
    with bypass_row_security():
        notifications.exclude(recipient__in=kept_guardian_ids).delete()


def _is_event_upcoming(notice: Notice) -> bool:
    last_date = notice.end_date or notice.event_date
    if last_date is None or notice.type not in DATED_TYPES or notice.is_cancelled:
        return False
    if notice.lesson is not None:
        return not has_lesson_started(notice.lesson)
    return last_date >= notice.academy.get_local_date()


def _exclude_still_closed(notice: Notice, recipients: Recipients) -> Recipients:
    """Omit a guardian if a closure still cancels a child's lesson on the dates of `notice`."""
    dates = get_notice_content(notice).list_timetable_dates()
    participants = list_participants(lessons=notice.academy.lessons.filter(date__in=dates))
    closed_ids = {
        participant.student_id for participant in participants if participant.is_cancelled
    }
    return {
        guardian_id: student_ids
        for guardian_id, student_ids in recipients.items()
        if closed_ids.isdisjoint(student_ids)
    }


def _build_openings(
    *,
    notice: Notice,
    recipients: Recipients,
    build_text: TextBuilder,
    target: str = "",
    notice_key: str | None = None,
) -> dict[UUID, Opening]:
    student_names = dict(notice.academy.students.values_list("id", "name"))
    get_text = cache_per_language(build_text)

    def build_guardian_text(student_ids: list[UUID]) -> MessageText:
        names = [student_names[student_id] for student_id in student_ids]
        return add_student_names(get_text(), notice=notice, names=names)

    return {
        guardian_id: Opening(
            student_id=student_ids[0],
            sibling_ids=student_ids[1:],
            type=notice.type,
            build_text=partial(build_guardian_text, student_ids),
            target=target,
            notice_key=notice_key,
        )
        for guardian_id, student_ids in recipients.items()
    }


def _get_idempotency_key(notice: Notice) -> str:
    return f"notice:{notice.id}"
