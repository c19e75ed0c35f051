"""A student's enrollments, with the weekly times that follow from their classes' schedules."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from uuid import UUID

from codetrail.scheduling.models import Enrollment
from codetrail.scheduling.schedules import list_schedules

DAYS_PER_WEEK = 7


@dataclass(frozen=True, kw_only=True)
class WeeklySlot:
    weekdays: list[int]
    start_time: time
    end_time: time
    # None if the slot applies already.
    starts_on: date | None
    ends_on: date | None


@dataclass(frozen=True, kw_only=True)
class TimetableEntry:
    enrollment: Enrollment
    # The dates that both the enrollment and its class include.
    first_date: date
    last_date: date | None
    is_finished: bool
    # From today on. Empty if the class no longer meets on any of the enrollment's days.
    slots: list[WeeklySlot]


def list_timetable_entries(*, student_id: UUID, today: date) -> list[TimetableEntry]:
    """Return the enrollments that include at least one date, the earliest first."""
    enrollments = (
        Enrollment.objects.filter(student=student_id)
        .select_related("course", "course_class__teacher")
        .prefetch_related("course_class__former_schedules")
        .order_by("started_at", "course_class__name", "created_at")
    )
    entries = []
    for enrollment in enrollments:
        first_date = max(enrollment.started_at, enrollment.course_class.first_date or date.min)
        last_date = min(enrollment.last_date, enrollment.course_class.last_date or date.max)
        if first_date > last_date:
            continue
        is_finished = enrollment.is_suspended or last_date < today
        entry = TimetableEntry(
            enrollment=enrollment,
            first_date=first_date,
            last_date=None if last_date == date.max else last_date,
            is_finished=is_finished,
            slots=[] if is_finished else _list_slots(enrollment, first_date, last_date, today),
        )
        entries.append(entry)
    return entries


def _list_slots(
    enrollment: Enrollment, first_date: date, last_date: date, today: date
) -> list[WeeklySlot]:
    slots = []
    for schedule in list_schedules(enrollment.course_class):
        starts_on = max(schedule.first_date, first_date, today)
        ends_on = min(schedule.last_date, last_date)
        weekdays = _get_weekdays_in_range(starts_on, ends_on).intersection(
            schedule.weekdays, enrollment.weekdays or schedule.weekdays
        )
        if weekdays:
            slot = WeeklySlot(
                weekdays=sorted(weekdays),
                start_time=schedule.start_time,
                end_time=schedule.end_time,
                starts_on=None if starts_on == today else starts_on,
                ends_on=None if ends_on == date.max else ends_on,
            )
            slots.append(slot)
    return slots


def _get_weekdays_in_range(first_date: date, last_date: date) -> set[int]:
    day_count = min((last_date - first_date).days + 1, DAYS_PER_WEEK)
    return {(first_date + timedelta(days=offset)).isoweekday() for offset in range(day_count)}
