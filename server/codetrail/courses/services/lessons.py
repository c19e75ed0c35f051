"""Keeps a class's regular lessons equal to its schedule. Callers hold the class's row lock."""

from datetime import date, timedelta

from django.utils import timezone

from codetrail.core.row_security import bypass_row_security
from codetrail.courses.models import CourseClass, Lesson, LessonKind
from codetrail.courses.schedules import build_lessons

GENERATION_HORIZON = timedelta(weeks=13)


def generate_lessons(*, course_class: CourseClass) -> None:
    """Create the missing lessons up to the horizon, including any that downtime skipped."""
    today = course_class.academy.get_today()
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
    today = course_class.academy.get_today()
    end_date = today + GENERATION_HORIZON
    scheduled_lessons = build_lessons(
        course_class=course_class, start_date=today, end_date=end_date
    )
    editable_dates = _lock_editable_lesson_dates(course_class=course_class)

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


def delete_upcoming_lessons(*, course_class: CourseClass) -> None:
    editable_dates = _lock_editable_lesson_dates(course_class=course_class)
    _delete_lessons(course_class=course_class, dates=editable_dates)


def _lock_editable_lesson_dates(*, course_class: CourseClass) -> set[date]:
    """Return the dates of the regular lessons that have not started and have no arrival."""
    lessons = course_class.lessons.filter(kind=LessonKind.REGULAR, starts_at__gt=timezone.now())
    upcoming_dates = set(lessons.select_for_update().values_list("date", flat=True))
    # A separate statement also reads the arrivals that were committed during the lock wait.
    attended_lessons = lessons.filter(attendances__arrived_at__isnull=False)
    return upcoming_dates - set(attended_lessons.values_list("date", flat=True))


def _delete_lessons(*, course_class: CourseClass, dates: set[date]) -> None:
    # The cascade includes rows that only their guardian may delete.
    with bypass_row_security():
        course_class.lessons.filter(date__in=dates).delete()
