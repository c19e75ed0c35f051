"""Selects the class and date on which Grading opens."""

from datetime import date
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.dashboards.selectors.grading_sheet import GradingSheet, get_grading_sheet
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.students.name_search import build_sort_key


def find_grading_sheet(
    *, teacher: User, class_id: UUID | None = None, sheet_date: date | None = None
) -> GradingSheet | None:
    """Without `sheet_date`, select a date on which the class has met, if there is one."""
    today = teacher.get_academy().get_local_date()
    course_class: CourseClass | None
    if class_id is None:
        classes = _get_default_classes(teacher)
        lesson = _find_current_lesson(classes=classes, today=today)
        course_class = lesson.course_class if lesson else _find_first_by_name(classes)
    else:
        course_class = get_object_or_404(CourseClass, id=class_id)
        lesson = get_past_lessons(today).filter(course_class=course_class).last()

    if sheet_date is None and lesson:
        sheet_date = lesson.date
    if course_class is None or sheet_date is None:
        return None
    return get_grading_sheet(teacher=teacher, course_class=course_class, sheet_date=sheet_date)


def get_past_lessons(today: date) -> QuerySet[Lesson]:
    """Return the lessons that take place up to the end of `today`, in time order."""
    lessons = Lesson.objects.filter(date__lte=today).exclude(IS_LESSON_CANCELLED)
    return lessons.order_by("date", "starts_at")


def _get_default_classes(teacher: User) -> QuerySet[CourseClass]:
    """Return the teacher's unarchived classes, or without any, the academy's."""
    classes = teacher.get_academy().classes.filter(archived=False)
    own_classes = classes.filter(teacher=teacher)
    return own_classes if own_classes.exists() else classes


def _find_first_by_name(classes: QuerySet[CourseClass]) -> CourseClass | None:
    return min(classes, key=lambda course_class: build_sort_key(course_class.name), default=None)


def _find_current_lesson(*, classes: QuerySet[CourseClass], today: date) -> Lesson | None:
    """Return the lesson that started last. An early arrival starts the day's first lesson."""
    lessons = (
        get_past_lessons(today).filter(course_class__in=classes).select_related("course_class")
    )
    started_lessons = lessons.filter(starts_at__lte=timezone.now())
    return (
        started_lessons.filter(date=today).last()
        or lessons.filter(date=today, attendances__status__in=ATTENDED_STATUSES).first()
        or started_lessons.last()
        or lessons.first()
    )
