"""A class's weekly schedules over time, and the lessons that follow from them."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from codetrail.scheduling.models import CourseClass, FormerSchedule, Lesson


@dataclass(frozen=True)
class Schedule:
    """A weekly schedule in an inclusive range. `date.min` and `date.max` are open ends."""

    first_date: date
    last_date: date
    weekdays: list[int]
    start_time: time
    end_time: time


def list_schedules(course_class: CourseClass) -> list[Schedule]:
    return build_schedules(course_class, course_class.former_schedules.all())


def build_schedules(
    course_class: CourseClass, former_schedules: Iterable[FormerSchedule]
) -> list[Schedule]:
    """Return consecutive schedules that cover every date, whatever the class's own dates."""
    schedules = []
    first_date = date.min
    for former_schedule in former_schedules:
        schedules.append(_build_schedule(former_schedule, first_date, former_schedule.last_date))
        first_date = former_schedule.last_date + timedelta(days=1)
    return [*schedules, _build_schedule(course_class, first_date, date.max)]


def get_schedule(course_class: CourseClass, on_date: date) -> Schedule:
    return next(item for item in list_schedules(course_class) if on_date <= item.last_date)


def find_ending_schedule(course_class: CourseClass) -> Schedule | None:
    """Return today's schedule if an edit replaces it on a later date."""
    schedule = get_schedule(course_class, course_class.academy.get_local_date())
    return None if schedule.last_date == date.max else schedule


def build_lessons(*, course_class: CourseClass, start_date: date, end_date: date) -> list[Lesson]:
    """Return unsaved lessons of `course_class` from `start_date` to `end_date`, inclusive."""
    zone = course_class.academy.get_zone()
    start_date = max(start_date, course_class.first_date or date.min)
    end_date = min(end_date, course_class.last_date or date.max)
    return [
        Lesson(
            academy=course_class.academy,
            course_class=course_class,
            date=lesson_date,
            starts_at=datetime.combine(lesson_date, schedule.start_time, zone),
            ends_at=datetime.combine(lesson_date, schedule.end_time, zone),
        )
        for schedule in list_schedules(course_class)
        for lesson_date in _list_lesson_dates(schedule, start_date, end_date)
    ]


def _build_schedule(
    source: CourseClass | FormerSchedule, first_date: date, last_date: date
) -> Schedule:
    return Schedule(first_date, last_date, source.weekdays, source.start_time, source.end_time)


def _list_lesson_dates(schedule: Schedule, start_date: date, end_date: date) -> list[date]:
    first_date = max(start_date, schedule.first_date)
    day_count = (min(end_date, schedule.last_date) - first_date).days + 1
    dates = [first_date + timedelta(days=offset) for offset in range(day_count)]
    return [lesson_date for lesson_date in dates if lesson_date.isoweekday() in schedule.weekdays]
