"""Selects the class and date on which Grading opens."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.dashboards.selectors.grading_sheet import GradingSheet, get_grading_sheet
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Lesson


@dataclass(frozen=True)
class Grading:
    # Unarchived classes, the teacher's own first.
    classes: list[CourseClass]
    # None if the academy has no class.
    sheet: GradingSheet | None


def get_grading(
    *, teacher: User, class_id: UUID | None = None, sheet_date: date | None = None
) -> Grading:
    """Without `class_id` and `sheet_date`, select the teacher's current or last lesson."""
    classes = sorted(
        CourseClass.objects.filter(archived=False).select_related("course", "teacher"),
        key=lambda item: (item.teacher_id != teacher.id, item.name.casefold()),
    )
    today = teacher.get_academy().get_local_date()
    default_date = today
    if class_id is not None:
        course_class = get_object_or_404(CourseClass.objects.select_related("course"), id=class_id)
    elif not classes:
        return Grading(classes=[], sheet=None)
    else:
        own_classes = [item for item in classes if item.teacher_id == teacher.id]
        lesson = _find_latest_lesson(classes=own_classes or classes, today=today)
        course_class = lesson.course_class if lesson else classes[0]
        default_date = lesson.date if lesson else today
    sheet = get_grading_sheet(
        teacher=teacher, course_class=course_class, sheet_date=sheet_date or default_date
    )
    return Grading(classes=classes, sheet=sheet)


def _find_latest_lesson(*, classes: list[CourseClass], today: date) -> Lesson | None:
    """Return the lesson that started last. An early arrival starts the day's first lesson."""
    lessons = (
        Lesson.objects.filter(course_class__in=classes, date__lte=today)
        .exclude(IS_LESSON_CANCELLED)
        .select_related("course_class__course")
        .order_by("date", "starts_at")
    )
    started_lesson = lessons.filter(starts_at__lte=timezone.now()).last()
    if started_lesson and started_lesson.date == today:
        return started_lesson
    attended_lessons = lessons.filter(date=today, attendances__status__in=ATTENDED_STATUSES)
    return attended_lessons.first() or started_lesson
