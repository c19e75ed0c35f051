"""Converts a class's weekly schedule to lessons."""

from datetime import date, datetime, timedelta

from codetrail.scheduling.models import CourseClass, Lesson


def build_lessons(*, course_class: CourseClass, start_date: date, end_date: date) -> list[Lesson]:
    """Return unsaved lessons of `course_class` from `start_date` to `end_date`, inclusive."""
    zone = course_class.academy.get_zone()
    day_count = (end_date - start_date).days + 1
    dates = [start_date + timedelta(days=offset) for offset in range(day_count)]
    return [
        Lesson(
            academy=course_class.academy,
            course_class=course_class,
            date=lesson_date,
            starts_at=datetime.combine(lesson_date, course_class.start_time, zone),
            ends_at=datetime.combine(lesson_date, course_class.end_time, zone),
        )
        for lesson_date in dates
        if lesson_date.isoweekday() in course_class.weekdays
    ]
