from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from codetrail.attendance.models import AttendanceStatus
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student


@dataclass(frozen=True)
class AttendanceRecord:
    """The values of an `Attendance` row. `status` is None if there is no row."""

    student_id: UUID
    lesson_id: UUID
    status: str | None = None
    arrived_at: datetime | None = None
    left_at: datetime | None = None
    note: str = ""
    replaced_status: str | None = None
    is_kiosk_arrival: bool = False
    is_kiosk_departure: bool = False


@dataclass(frozen=True)
class AttendanceChange:
    student: Student
    previous: AttendanceRecord
    current: AttendanceRecord


def get_grace_end(lesson: Lesson) -> datetime:
    """Return the last moment at which an arrival is on time."""
    return lesson.starts_at + timedelta(minutes=lesson.academy.late_grace_min)


def get_arrival_status(lesson: Lesson, *, arrived_at: datetime) -> AttendanceStatus:
    return AttendanceStatus.LATE if arrived_at > get_grace_end(lesson) else AttendanceStatus.PRESENT


def is_arrival_overdue(lesson: Lesson, *, now: datetime) -> bool:
    """Return whether a student without an attendance row reads "Not here yet"."""
    return get_grace_end(lesson) < now < lesson.ends_at
