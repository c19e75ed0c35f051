"""A student's enrollments, with the weekly times that follow from their classes' schedules."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, time, timedelta
from uuid import UUID

from codetrail.scheduling.models import CourseClass, Enrollment, FormerSchedule
from codetrail.scheduling.schedules import Schedule, build_schedules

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


def list_student_enrollments(*, student_id: UUID) -> list[Enrollment]:
    """Return all of the student's enrollments with their course and class, the earliest first."""
    enrollments = Enrollment.objects.filter(student=student_id)
    return sorted(
        enrollments.select_related("course", "course_class"),
        key=lambda item: (item.started_at, item.course_class.name.casefold(), item.created_at),
    )


def list_timetable_entries(*, enrollments: list[Enrollment], today: date) -> list[TimetableEntry]:
    """Return an entry for each of `enrollments` that includes at least one date."""
    schedules = _get_schedules({enrollment.course_class for enrollment in enrollments})
    entries = []
    for enrollment in enrollments:
        first_date = max(enrollment.started_at, enrollment.course_class.first_date or date.min)
        last_date = min(enrollment.last_date, enrollment.course_class.last_date or date.max)
        if first_date > last_date:
            continue
        is_finished = enrollment.is_suspended or last_date < today
        class_schedules = [] if is_finished else schedules[enrollment.course_class_id]
        entry = TimetableEntry(
            enrollment=enrollment,
            first_date=first_date,
            last_date=None if last_date == date.max else last_date,
            is_finished=is_finished,
            slots=_list_slots(enrollment, class_schedules, first_date, last_date, today),
        )
        entries.append(entry)
    return entries


def _get_schedules(classes: set[CourseClass]) -> dict[UUID, list[Schedule]]:
    former_schedules = defaultdict(list)
    for former_schedule in FormerSchedule.objects.filter(course_class__in=classes):
        former_schedules[former_schedule.course_class_id].append(former_schedule)
    return {item.id: build_schedules(item, former_schedules[item.id]) for item in classes}


def _list_slots(
    enrollment: Enrollment,
    schedules: list[Schedule],
    first_date: date,
    last_date: date,
    today: date,
) -> list[WeeklySlot]:
    slots = []
    for schedule in schedules:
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
