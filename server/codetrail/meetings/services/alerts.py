"""The notifications about a meeting. None contains the parent's note."""

from uuid import UUID, uuid4

from codetrail.core.date_formats import format_day
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.models import MeetingSlot
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications


def notify_teacher(*, slot: MeetingSlot, title: str, detail: str) -> None:
    body = f"{_format_start(slot)}. {detail}"
    alert = _build_alert(slot=slot, recipient_id=slot.teacher_id, title=title, body=body)
    create_notifications([alert])


def notify_parent(*, slot: MeetingSlot, title: str, detail: str) -> None:
    create_notifications([_build_parent_alert(slot=slot, title=title, detail=detail)])


@bypass_row_security()
def record_cancellation(*, slot: MeetingSlot, detail: str) -> None:
    """Add the cancellation to the parent's meeting updates, without a push."""
    title = format_cancellation_title(slot)
    _build_parent_alert(slot=slot, title=title, detail=detail).save()


def format_cancellation_title(slot: MeetingSlot) -> str:
    return f"Meeting about {slot.get_student().name} cancelled"


def _build_parent_alert(*, slot: MeetingSlot, title: str, detail: str) -> Notification:
    if slot.parent_id is None:
        raise ValueError(f"Meeting slot {slot.id} has no parent.")
    body = f"{_format_start(slot)} with {slot.teacher.display_name}. {detail}"
    return _build_alert(slot=slot, recipient_id=slot.parent_id, title=title, body=body)


def _build_alert(*, slot: MeetingSlot, recipient_id: UUID, title: str, body: str) -> Notification:
    return Notification(
        recipient_id=recipient_id,
        student_id=slot.student_id,
        type=NotificationType.MEETING,
        title=title,
        body=body,
        target=str(slot.id),
        # The key is random, because a reopened slot can be requested and confirmed again. The
        # slot's row lock already prevents a duplicate.
        idempotency_key=f"meeting:{uuid4()}",
        series_key=f"meeting:{slot.id}:{slot.student_id}",
    )


def _format_start(slot: MeetingSlot) -> str:
    """Return, for example, "Fri 5 June, 18:30"."""
    starts_at = slot.starts_at.astimezone(slot.academy.get_zone())
    return f"{format_day(starts_at)}, {starts_at:%H:%M}"
