from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db import models
from django.utils.translation import pgettext, pgettext_lazy
from django_stubs_ext import StrPromise

from codetrail.attendance.models import ATTENDED_STATUSES, AttendanceStatus
from codetrail.scheduling.models import Booking

STATUS_LABELS: dict[str, StrPromise] = {
    AttendanceStatus.PRESENT: pgettext_lazy("attendance status", "Present"),
    AttendanceStatus.LATE: pgettext_lazy("attendance status", "Late"),
    AttendanceStatus.ABSENT: pgettext_lazy("attendance status", "Absent"),
    AttendanceStatus.EXCUSED: pgettext_lazy("attendance status", "Excused"),
}


class LessonPhase(models.TextChoices):
    UPCOMING = "upcoming"
    RUNNING = "running"
    ENDED = "ended"


@dataclass(frozen=True)
class AttendanceDay:
    """One lesson of one student. `status` is None if it has no attendance row."""

    lesson_id: UUID
    class_id: UUID
    class_name: str
    date: date
    starts_at: datetime
    ends_at: datetime
    phase: LessonPhase
    is_cancelled: bool
    status: str | None = None
    arrived_at: datetime | None = None
    left_at: datetime | None = None
    is_kiosk_arrival: bool = False
    is_kiosk_departure: bool = False
    note: str | None = None
    booking: Booking | None = None
    # The booking that moved the student from this lesson to another.
    move: Booking | None = None

    @property
    def is_counted(self) -> bool:
        """A closed or moved lesson counts in the rate only if the student attended it."""
        return self.status in ATTENDED_STATUSES or not (self.is_cancelled or self.move)

    @property
    def is_movable(self) -> bool:
        return self.status in (None, AttendanceStatus.EXCUSED) and self.move is None


def format_day_status(day: AttendanceDay) -> str:
    """Return the status of a recorded `day` as a workbook shows it."""
    if day.status and day.is_counted:
        return str(STATUS_LABELS[day.status])
    if day.move:
        return pgettext("attendance status", "Moved")
    return pgettext("attendance status", "Closed")


def format_kiosk_use(day: AttendanceDay) -> str | None:
    """Return which times of `day` were recorded at a kiosk, as a workbook shows it."""
    if day.is_kiosk_arrival and day.is_kiosk_departure:
        return pgettext("recorded at a kiosk", "Arrival and departure")
    if day.is_kiosk_arrival:
        return pgettext("recorded at a kiosk", "Arrival")
    return pgettext("recorded at a kiosk", "Departure") if day.is_kiosk_departure else None


def get_lesson_phase(*, starts_at: datetime, ends_at: datetime, now: datetime) -> LessonPhase:
    if now < starts_at:
        return LessonPhase.UPCOMING
    if now < ends_at:
        return LessonPhase.RUNNING
    return LessonPhase.ENDED
