"""What a notice tells each guardian, in one message however many children it concerns."""

from collections.abc import Iterable
from uuid import UUID

from django.utils.text import Truncator

from codetrail.core.date_formats import format_day
from codetrail.core.row_security import bypass_row_security
from codetrail.notices.content import get_notice_content
from codetrail.notices.models import DATED_TYPES, Notice, NoticeType
from codetrail.notices.selectors.recipients import Recipients
from codetrail.notices.services.lessons import has_lesson_started
from codetrail.notifications.models import Notification
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.timetable.changes import Opening

MAX_EXCERPT_LENGTH = 140


def build_announcements(
    *, notice: Notice, recipients: Recipients, title_prefix: str = ""
) -> dict[UUID, Opening]:
    return _build_openings(
        notice=notice,
        recipients=recipients,
        title=f"{title_prefix}{notice.title}",
        text=_build_body(notice),
        target=str(notice.id),
        notice_key=_get_idempotency_key(notice),
    )


def build_cancellations(*, notice: Notice, recipients: Recipients) -> dict[UUID, Opening]:
    """Call off the event of `notice`, which has its values from before the timetable changed."""
    if not recipients or not _is_event_upcoming(notice):
        return {}
    if notice.type == NoticeType.CLOSURE:
        recipients = _exclude_still_closed(notice, recipients)
        detail = "Classes take place as usual."
    else:
        detail = "This class won’t take place."
    # `recipients` may be unable to read `notice`, so the message has no target.
    return _build_openings(
        notice=notice,
        recipients=recipients,
        title=f"Cancelled: {notice.title}",
        text=f"{_format_date_and_time(notice)}. {detail}",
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
    title: str,
    text: str,
    target: str = "",
    notice_key: str | None = None,
) -> dict[UUID, Opening]:
    student_names = dict(notice.academy.students.values_list("id", "name"))
    scope = "academy" if notice.course_class_id is None else "class"
    return {
        guardian_id: Opening(
            student_id=student_ids[0],
            type=notice.type,
            title=f"{title} · {student_names[student_ids[0]]}’s {scope}",
            text=text,
            target=target,
            notice_key=notice_key,
        )
        for guardian_id, student_ids in recipients.items()
    }


def _get_idempotency_key(notice: Notice) -> str:
    return f"notice:{notice.id}"


def _build_body(notice: Notice) -> str:
    excerpt = Truncator(notice.body).chars(MAX_EXCERPT_LENGTH)
    parts = [part for part in (_format_date_and_time(notice), excerpt) if part]
    return ". ".join(parts) or "Open Codetrail to read the notice."


def _format_date_and_time(notice: Notice) -> str:
    """Return, for example, "Sat 6 June, 10:00" or "Wed 3 June – Fri 5 June"."""
    if notice.event_date is None:
        return ""
    first_day = format_day(notice.event_date)
    if notice.end_date is not None:
        return f"{first_day} – {format_day(notice.end_date)}"
    if notice.start_time is not None:
        return f"{first_day}, {notice.start_time:%H:%M}"
    return first_day
