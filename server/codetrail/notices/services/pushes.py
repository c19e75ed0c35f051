"""The notifications of a notice: one per guardian, however many children it concerns."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from django.utils.text import Truncator

from codetrail.core.date_formats import format_day
from codetrail.core.row_security import bypass_row_security
from codetrail.notices.models import Notice
from codetrail.notices.selectors.recipients import Recipients
from codetrail.notifications.models import Notification
from codetrail.notifications.services.creation import create_notifications

MAX_EXCERPT_LENGTH = 140


def notify_recipients(*, notice: Notice, recipients: Recipients, title_prefix: str = "") -> None:
    """Notify those of `recipients` who have no notification of `notice`."""
    _create_notifications(
        notice=notice,
        recipients=recipients,
        title=f"{title_prefix}{notice.title}",
        body=_build_body(notice),
        target=str(notice.id),
        idempotency_key=_get_idempotency_key(notice),
    )


def notify_cancellation(*, notice: Notice, recipients: Recipients) -> None:
    """Notify `recipients` that the closure or added lesson of `notice` no longer applies."""
    detail = "Classes take place as usual." if notice.closure else "This class won’t take place."
    _create_notifications(
        notice=notice,
        recipients=recipients,
        title=f"Cancelled: {notice.title}",
        body=f"{_format_date_and_time(notice)}. {detail}",
        # `recipients` may be unable to read `notice`. Without a target, a tap opens Coming up.
        target="",
        idempotency_key=f"notice-cancellation:{uuid4()}",
    )


def delete_notifications(*, notice: Notice, kept_guardian_ids: Iterable[UUID] = ()) -> None:
    notifications = Notification.objects.filter(idempotency_key=_get_idempotency_key(notice))
    with bypass_row_security():
        notifications.exclude(recipient__in=kept_guardian_ids).delete()


def _create_notifications(
    *,
    notice: Notice,
    recipients: Recipients,
    title: str,
    body: str,
    target: str,
    idempotency_key: str,
) -> None:
    student_names = dict(notice.academy.students.values_list("id", "name"))
    scope = "academy" if notice.course_class_id is None else "class"
    notifications = [
        Notification(
            recipient_id=guardian_id,
            student_id=student_ids[0],
            type=notice.type,
            title=f"{title} · {student_names[student_ids[0]]}’s {scope}",
            body=body,
            target=target,
            idempotency_key=idempotency_key,
        )
        for guardian_id, student_ids in recipients.items()
    ]
    create_notifications(notifications)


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
