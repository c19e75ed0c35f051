"""Keeps a class's lessons equal to its schedule. Callers hold the lock of `lock_timetable`."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.core.row_security import bypass_row_security
from codetrail.scheduling.models import CourseClass, Lesson, LessonKind
from codetrail.scheduling.schedules import build_lessons

GENERATION_HORIZON = timedelta(weeks=13)
# A change further ahead applies to the lessons when they are generated, and states none of them.
MAX_GENERATION_HORIZON = timedelta(weeks=65)


# A teacher's notice can need later lessons, and only admins may update a class.
@bypass_row_security()
def generate_academy_lessons(*, academy: Academy, until: date = date.min) -> None:
    end_date = _get_generation_end(academy, until)
    classes = academy.classes.filter(archived=False).exclude(lessons_generated_until__gte=end_date)
    _insert_missing_lessons(list(classes.prefetch_related("former_schedules")), end_date)


def generate_lessons(*, course_class: CourseClass, until: date = date.min) -> None:
    """Create the missing lessons up to the horizon, or up to `until` if that is later."""
    _insert_missing_lessons([course_class], _get_generation_end(course_class.academy, until))


def reschedule_lessons(*, course_class: CourseClass) -> None:
    """Apply the schedule to the generated dates. No lesson gets a `starts_at` in the past."""
    now = timezone.now()
    today = course_class.academy.get_local_date()
    scheduled_lessons = build_lessons(
        course_class=course_class,
        start_date=today,
        end_date=course_class.lessons_generated_until or today,
    )
    editable_dates = _lock_editable_dates(course_class.lessons.filter(kind=LessonKind.REGULAR))
    fixed_dates = _get_occupied_dates(course_class, today) - editable_dates
    saved_lessons = [
        lesson
        for lesson in scheduled_lessons
        if lesson.starts_at > now and lesson.date not in fixed_dates
    ]
    upsert_lessons(saved_lessons)
    removed_dates = editable_dates - {lesson.date for lesson in saved_lessons}
    course_class.lessons.filter(date__in=removed_dates).update(is_removed=True)


def upsert_lessons(lessons: list[Lesson]) -> None:
    """Reuse the row of each class and date, which keeps its reports, excuses and bookings."""
    Lesson.all_objects.bulk_create(
        lessons,
        update_conflicts=True,
        unique_fields=["course_class", "date"],
        update_fields=["kind", "starts_at", "ends_at", "is_removed", "is_unscheduled"],
    )


def remove_upcoming_lessons(*, course_class: CourseClass) -> None:
    editable_dates = _lock_editable_dates(course_class.lessons.all())
    course_class.lessons.filter(date__in=editable_dates).update(is_removed=True)


def restore_upcoming_lessons(*, course_class: CourseClass) -> None:
    """Reverse `remove_upcoming_lessons` for the lessons that have not started since."""
    today = course_class.academy.get_local_date()
    # The dates on which the class was archived must not count as skipped by downtime.
    course_class.lessons_generated_until = max(course_class.lessons_generated_until or today, today)
    generate_lessons(course_class=course_class)
    upcoming_lessons = _list_all_lessons(course_class).filter(starts_at__gt=timezone.now())
    upcoming_lessons.filter(notice__isnull=False).update(is_removed=False)
    reschedule_lessons(course_class=course_class)


def move_added_lessons_to_zone(*, course_class: CourseClass, previous_zone: ZoneInfo) -> None:
    """Keep the local times of make-up and special lessons. None is moved into the past."""
    zone = course_class.academy.get_zone()
    added_lessons = _list_all_lessons(course_class).exclude(kind=LessonKind.REGULAR)
    for lesson in added_lessons.filter(date__in=_lock_editable_dates(added_lessons)):
        lesson.starts_at = lesson.starts_at.astimezone(previous_zone).replace(tzinfo=zone)
        lesson.ends_at = lesson.ends_at.astimezone(previous_zone).replace(tzinfo=zone)
        if lesson.starts_at > timezone.now():
            lesson.save()


def _get_generation_end(academy: Academy, until: date) -> date:
    today = academy.get_local_date()
    return min(max(until, today + GENERATION_HORIZON), today + MAX_GENERATION_HORIZON)


def _insert_missing_lessons(classes: list[CourseClass], end_date: date) -> None:
    """Continue after each class's last generated date, so that downtime skips no lesson."""
    lessons = []
    for course_class in classes:
        yesterday = course_class.academy.get_local_date() - timedelta(days=1)
        generated_until = course_class.lessons_generated_until or yesterday
        lessons += build_lessons(
            course_class=course_class,
            start_date=generated_until + timedelta(days=1),
            end_date=end_date,
        )
        course_class.lessons_generated_until = max(generated_until, end_date)
    Lesson.objects.bulk_create(lessons, ignore_conflicts=True)
    CourseClass.objects.bulk_update(classes, ["lessons_generated_until"])


def _list_all_lessons(course_class: CourseClass) -> QuerySet[Lesson]:
    return Lesson.all_objects.filter(course_class=course_class)


def _get_occupied_dates(course_class: CourseClass, today: date) -> set[date]:
    """A lesson that an archive removed still belongs to its notice."""
    lessons = _list_all_lessons(course_class).filter(
        Q(is_removed=False) | Q(notice__isnull=False), date__gte=today
    )
    return set(lessons.values_list("date", flat=True))


def _lock_editable_dates(class_lessons: QuerySet[Lesson]) -> set[date]:
    """Return the dates of the `class_lessons` that have not started and have no arrival."""
    lessons = class_lessons.filter(starts_at__gt=timezone.now())
    upcoming_dates = set(lessons.select_for_update().values_list("date", flat=True))
    # A separate statement also reads the arrivals that were committed during the lock wait.
    attended_lessons = lessons.filter(attendances__arrived_at__isnull=False)
    return upcoming_dates - set(attended_lessons.values_list("date", flat=True))
