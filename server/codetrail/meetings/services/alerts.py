"""The notifications about a meeting. None contains the parent's note.

In a `title`, {student} stands for the student's name, which for staff is distinct from namesakes.
"""

from collections.abc import Sequence
from uuid import UUID, uuid4

from codetrail.core.date_formats import format_day
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.models import MeetingSlot
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.selectors.namesakes import get_staff_labels

CANCELLATION_TITLE = "Meeting about {student} cancelled"


def notify_teacher(*, slot: MeetingSlot, title: str, detail: str) -> None:
    notify_teachers(slots=[slot], title=title, detail=detail)


def notify_teachers(*, slots: Sequence[MeetingSlot], title: str, detail: str) -> None:
    labels = get_staff_labels([slot.student for slot in slots if slot.student])
    alerts = [
        _build_alert(
            slot=slot,
            recipient_id=slot.teacher_id,
            title=title.format(student=labels[slot.student_id]) if slot.student_id else title,
            body=f"{_format_start(slot)}. {detail}",
        )
        for slot in slots
    ]
    create_notifications(alerts)


def notify_parent(*, slot: MeetingSlot, title: str, detail: str) -> None:
    create_notifications([_build_parent_alert(slot=slot, title=title, detail=detail)])


@bypass_row_security()
def record_cancellation(*, slot: MeetingSlot, detail: str) -> None:
    """Add the cancellation to the parent's meeting updates, without a push."""
    _build_parent_alert(slot=slot, title=CANCELLATION_TITLE, detail=detail).save()


def _build_parent_alert(*, slot: MeetingSlot, title: str, detail: str) -> Notification:
    if slot.parent_id is None:
        raise ValueError(f"Meeting slot {slot.id} has no parent.")
    body = f"{_format_start(slot)} with {slot.teacher.display_name}. {detail}"
    title = title.format(student=slot.get_student().name)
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
