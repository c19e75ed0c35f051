"""Keeps a class's lessons equal to its schedule. Callers hold the class's row lock."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone

from codetrail.core.row_security import bypass_row_security
from codetrail.scheduling.models import CourseClass, Lesson, LessonKind
from codetrail.scheduling.schedules import build_lessons

GENERATION_HORIZON = timedelta(weeks=13)


def generate_lessons(*, course_class: CourseClass) -> None:
    """Create the missing lessons up to the horizon, including any that downtime skipped."""
    today = course_class.academy.get_local_date()
    if course_class.lessons_generated_until is None:
        start_date = today
    else:
        # Future dates are revisited, because a deleted make-up lesson can leave a gap.
        start_date = min(course_class.lessons_generated_until, today) + timedelta(days=1)
    end_date = today + GENERATION_HORIZON
    lessons = build_lessons(course_class=course_class, start_date=start_date, end_date=end_date)
    Lesson.objects.bulk_create(lessons, ignore_conflicts=True)
    course_class.lessons_generated_until = end_date
    course_class.save(update_fields=["lessons_generated_until"])


def reschedule_lessons(*, course_class: CourseClass) -> None:
    """Apply an edited schedule or time zone. No lesson is created in or moved into the past."""
    now = timezone.now()
    today = course_class.academy.get_local_date()
    end_date = today + GENERATION_HORIZON
    scheduled_lessons = build_lessons(
        course_class=course_class, start_date=today, end_date=end_date
    )
    editable_dates = _lock_editable_dates(course_class.lessons.filter(kind=LessonKind.REGULAR))

    # Updating in place keeps the excused absences that reference these lessons.
    moved_lessons = [
        lesson
        for lesson in scheduled_lessons
        if lesson.date in editable_dates and lesson.ends_at > now
    ]
    Lesson.objects.bulk_create(
        moved_lessons,
        update_conflicts=True,
        unique_fields=["course_class", "date"],
        update_fields=["starts_at", "ends_at"],
    )
    moved_dates = {lesson.date for lesson in moved_lessons}
    _delete_lessons(course_class=course_class, dates=editable_dates - moved_dates)

    future_lessons = [lesson for lesson in scheduled_lessons if lesson.starts_at > now]
    Lesson.objects.bulk_create(future_lessons, ignore_conflicts=True)
    course_class.lessons_generated_until = end_date
    course_class.save(update_fields=["lessons_generated_until"])


def move_added_lessons_to_zone(*, course_class: CourseClass, previous_zone: ZoneInfo) -> None:
    """Keep the local times of make-up and special lessons. None is moved into the past."""
    zone = course_class.academy.get_zone()
    added_lessons = course_class.lessons.exclude(kind=LessonKind.REGULAR)
    for lesson in added_lessons.filter(date__in=_lock_editable_dates(added_lessons)):
        lesson.starts_at = lesson.starts_at.astimezone(previous_zone).replace(tzinfo=zone)
        lesson.ends_at = lesson.ends_at.astimezone(previous_zone).replace(tzinfo=zone)
        if lesson.ends_at > timezone.now():
            lesson.save()


def delete_upcoming_lessons(*, course_class: CourseClass) -> None:
    editable_dates = _lock_editable_dates(course_class.lessons.filter(kind=LessonKind.REGULAR))
    _delete_lessons(course_class=course_class, dates=editable_dates)


def _lock_editable_dates(class_lessons: QuerySet[Lesson]) -> set[date]:
    """Return the dates of the `class_lessons` that have not started and have no arrival."""
    lessons = class_lessons.filter(starts_at__gt=timezone.now())
    upcoming_dates = set(lessons.select_for_update().values_list("date", flat=True))
    # A separate statement also reads the arrivals that were committed during the lock wait.
    attended_lessons = lessons.filter(attendances__arrived_at__isnull=False)
    return upcoming_dates - set(attended_lessons.values_list("date", flat=True))


def _delete_lessons(*, course_class: CourseClass, dates: set[date]) -> None:
    # The cascade includes rows that only their guardian may delete.
    with bypass_row_security():
        course_class.lessons.filter(date__in=dates).delete()
