"""Decides which alert a change causes, and which earlier alerts it makes untrue."""

from dataclasses import dataclass
from uuid import UUID

from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.records import AttendanceChange
from codetrail.notifications.models import NotificationType

# Most urgent first.
ALERT_TYPES = [
    NotificationType.ABSENT,
    NotificationType.LATE,
    NotificationType.ARRIVAL,
    NotificationType.DEPARTURE,
]
ALERT_TYPE_BY_STATUS: dict[str | None, NotificationType] = {
    AttendanceStatus.ABSENT: NotificationType.ABSENT,
    AttendanceStatus.LATE: NotificationType.LATE,
    AttendanceStatus.PRESENT: NotificationType.ARRIVAL,
}


@dataclass(frozen=True)
class SentAlert:
    type: str
    toggle_type: str
    idempotency_key: str
    is_corrected: bool


def get_alert_key_prefix(lesson_id: UUID) -> str:
    return f"attendance:{lesson_id}:"


def get_status_series_key(*, lesson_id: UUID, student_id: UUID) -> str:
    """Return the series of the alerts that say whether the student has arrived."""
    return f"{get_alert_key_prefix(lesson_id)}{student_id}"


def get_missing_alert_key(*, lesson_id: UUID, student_id: UUID) -> str:
    """Return the idempotency key of the "Not here yet" alert."""
    return f"{get_alert_key_prefix(lesson_id)}missing:{student_id}"


def get_closure_key_prefix(lesson_id: UUID) -> str:
    """Return the key prefix of the corrections that a closure of the lesson causes."""
    return f"{get_alert_key_prefix(lesson_id)}closed:"


def choose_alert_type(change: AttendanceChange, *, is_cancelled: bool) -> NotificationType | None:
    """Return the type of the alert for a change to a lesson of today."""
    previous, current = change.previous, change.current
    # The check-in that covers this lesson has had its own alert.
    if current.status == AttendanceStatus.PRESENT and current.arrived_at is None:
        return None
    if current.status != previous.status and not is_cancelled:
        return ALERT_TYPE_BY_STATUS.get(current.status)
    if current.left_at and not previous.left_at:
        return NotificationType.DEPARTURE
    return None


def get_implied_types(alert_type: NotificationType | None) -> set[str]:
    """Return the types of everything that an alert of `alert_type` reports."""
    if alert_type is None:
        return set()
    if alert_type == NotificationType.LATE:
        return {NotificationType.LATE, NotificationType.ARRIVAL}
    return {alert_type}


def is_alert_outdated(alert: SentAlert, change: AttendanceChange) -> bool:
    previous, current = change.previous, change.current
    missing_key = get_missing_alert_key(lesson_id=current.lesson_id, student_id=current.student_id)
    if alert.idempotency_key == missing_key:
        was_not_missing = current.status in (AttendanceStatus.PRESENT, AttendanceStatus.EXCUSED)
        return previous.status is None and was_not_missing
    if alert.type == NotificationType.DEPARTURE:
        return previous.left_at is not None and current.left_at != previous.left_at
    if previous.status is None:
        return False
    return current.status != previous.status or current.arrived_at != previous.arrived_at
