from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from django.db import models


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
    note: str | None = None


def get_lesson_phase(*, starts_at: datetime, ends_at: datetime, now: datetime) -> LessonPhase:
    if now < starts_at:
        return LessonPhase.UPCOMING
    if now < ends_at:
        return LessonPhase.RUNNING
    return LessonPhase.ENDED
