"""Selects the class and date on which Grading opens."""

from dataclasses import dataclass
from datetime import date, datetime, time
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.dashboards.selectors.grading_sheet import GradingSheet, get_grading_sheet
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import CourseClass, Lesson
from codetrail.students.name_search import build_sort_key


class GradingClass(NamedTuple):
    id: UUID
    name: str
    teacher_id: UUID | None
    teacher_name: str | None
    # Of today's lesson, or else of the latest earlier one.
    lesson_starts_at: datetime | None


@dataclass(frozen=True)
class Grading:
    # Unarchived classes. Those that meet today are first, and in each group the teacher's own.
    classes: list[GradingClass]
    # None if the academy has no class, or there is neither a lesson nor a requested date.
    sheet: GradingSheet | None


def get_grading(
    *, teacher: User, class_id: UUID | None = None, sheet_date: date | None = None
) -> Grading:
    """Without `sheet_date`, select a date on which the class meets."""
    today = teacher.get_academy().get_local_date()
    classes = _list_classes(teacher=teacher, today=today)
    if class_id is not None:
        course_class = get_object_or_404(CourseClass, id=class_id)
        lesson = _get_past_lessons(today).filter(course_class=course_class).last()
    elif classes:
        own_classes = [item for item in classes if item.teacher_id == teacher.id]
        class_ids = [item.id for item in own_classes or classes]
        lesson = _find_current_lesson(class_ids=class_ids, today=today)
        course_class = lesson.course_class if lesson else CourseClass.objects.get(id=class_ids[0])
    else:
        return Grading(classes=[], sheet=None)

    if sheet_date is None:
        if lesson is None:
            return Grading(classes=classes, sheet=None)
        sheet_date = lesson.date
    sheet = get_grading_sheet(teacher=teacher, course_class=course_class, sheet_date=sheet_date)
    return Grading(classes=classes, sheet=sheet)


def _get_past_lessons(today: date) -> QuerySet[Lesson]:
    """Return the lessons that take place up to the end of `today`, in time order."""
    lessons = Lesson.objects.filter(date__lte=today).exclude(IS_LESSON_CANCELLED)
    return lessons.order_by("date", "starts_at")


def _list_classes(*, teacher: User, today: date) -> list[GradingClass]:
    class_lessons = _get_past_lessons(today).filter(course_class=OuterRef("id"))
    latest_start = Subquery(class_lessons.order_by("-date").values("starts_at")[:1])
    academy = teacher.get_academy()
    rows = academy.classes.filter(archived=False).values_list(
        "id", "name", "teacher", "teacher__display_name", latest_start
    )
    midnight = datetime.combine(today, time.min, academy.get_zone())

    def get_sort_key(item: GradingClass) -> tuple[bool, bool, datetime, str]:
        start = item.lesson_starts_at
        today_start = start if start and start >= midnight else None
        return (
            today_start is None,
            item.teacher_id != teacher.id,
            today_start or midnight,
            build_sort_key(item.name),
        )

    return sorted((GradingClass(*row) for row in rows), key=get_sort_key)


def _find_current_lesson(*, class_ids: list[UUID], today: date) -> Lesson | None:
    """Return the lesson that started last. An early arrival starts the day's first lesson."""
    lessons = (
        _get_past_lessons(today).filter(course_class__in=class_ids).select_related("course_class")
    )
    started_lesson = lessons.filter(starts_at__lte=timezone.now()).last()
    if started_lesson and started_lesson.date == today:
        return started_lesson
    attended_lessons = lessons.filter(date=today, attendances__status__in=ATTENDED_STATUSES)
    return attended_lessons.first() or started_lesson or lessons.first()
