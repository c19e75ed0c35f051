from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.attendance.days import AttendanceDay, LessonPhase
from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.days import list_attendance_days


@dataclass(frozen=True)
class CurrentStatus:
    # The lesson that determines today's status; None without a lesson, or until one is due.
    today: AttendanceDay | None
    next_lesson: AttendanceDay | None


def get_current_status(*, student_id: UUID, today: date) -> CurrentStatus:
    days = list_attendance_days(student_id=student_id, start_date=today, end_date=date.max)
    return CurrentStatus(
        today=_find_current_day([day for day in days if day.date == today]),
        next_lesson=next((day for day in days if _is_pending(day)), None),
    )


def _find_current_day(days: list[AttendanceDay]) -> AttendanceDay | None:
    active_days = [day for day in days if day.arrived_at or _is_due(day)]
    if active_days:
        return active_days[-1]
    if any(_is_pending(day) for day in days):
        return None
    # Every lesson of the day is cancelled or excused.
    return days[-1] if days else None


def _is_due(day: AttendanceDay) -> bool:
    return _is_expected(day) and day.phase != LessonPhase.UPCOMING


def _is_pending(day: AttendanceDay) -> bool:
    return _is_expected(day) and day.phase == LessonPhase.UPCOMING and day.arrived_at is None


def _is_expected(day: AttendanceDay) -> bool:
    return not day.is_cancelled and day.status != AttendanceStatus.EXCUSED
