from datetime import date, time, timedelta

from codetrail.scheduling.models import CourseClass
from codetrail.scheduling.schedules import get_schedule


def set_schedule(
    *,
    course_class: CourseClass,
    weekdays: list[int],
    start_time: time,
    end_time: time,
    effective_date: date,
) -> None:
    """Keep today's schedule until `effective_date`, which replaces any change that was planned."""
    today = course_class.academy.get_local_date()
    current = get_schedule(course_class, today)
    course_class.former_schedules.filter(last_date__gte=today).delete()
    if (current.weekdays, current.start_time, current.end_time) != (weekdays, start_time, end_time):
        # After an earlier edit today, the schedule that ended yesterday is already stored.
        course_class.former_schedules.get_or_create(
            last_date=effective_date - timedelta(days=1),
            defaults={
                "academy_id": course_class.academy_id,
                "weekdays": current.weekdays,
                "start_time": current.start_time,
                "end_time": current.end_time,
            },
        )
    course_class.weekdays = weekdays
    course_class.start_time = start_time
    course_class.end_time = end_time
    course_class.save(update_fields=["weekdays", "start_time", "end_time"])
