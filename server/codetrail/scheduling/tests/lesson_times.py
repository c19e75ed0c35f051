from datetime import date

from codetrail.scheduling.models import Lesson


def list_start_times(start_date=date(2026, 6, 1), end_date=date(2026, 6, 7)):
    """Return the local start times of the lessons in the date range, such as "Mon 16:00"."""
    lessons = Lesson.objects.filter(date__range=(start_date, end_date)).order_by("date")
    return [
        f"{lesson.starts_at.astimezone(lesson.academy.get_zone()):%a %H:%M}" for lesson in lessons
    ]
