"""The one rule for which students take part in which lesson."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Enrollment, EnrollmentQuerySet, Lesson


@dataclass(frozen=True, kw_only=True)
class Participant:
    lesson: Lesson
    student_id: UUID
    is_cancelled: bool
    added_at: datetime

    @property
    def is_expected(self) -> bool:
        """Only an expected participant can be missing or absent."""
        return not self.is_cancelled and self.added_at < self.lesson.ends_at


def list_participants(
    *, lessons: QuerySet[Lesson], student_ids: Collection[UUID] | None = None
) -> list[Participant]:
    """Return the participants of `lessons` in time order, optionally only `student_ids`."""
    enrollments = Enrollment.objects.all()
    if student_ids is not None:
        enrollments = enrollments.filter(student__in=student_ids)
        lessons = _filter_enrolled_lessons(lessons, enrollments)
    sorted_lessons = list(
        lessons.annotate(is_cancelled=IS_LESSON_CANCELLED)
        .select_related("course_class")
        .order_by("starts_at", "id")
    )
    enrollments_by_class_id = _group_enrollments(enrollments, sorted_lessons)
    return [
        Participant(
            lesson=lesson,
            student_id=enrollment.student_id,
            is_cancelled=lesson.is_cancelled,
            added_at=enrollment.created_at,
        )
        for lesson in sorted_lessons
        for enrollment in enrollments_by_class_id[lesson.course_class_id]
        if enrollment.includes_lesson(lesson)
    ]


def _filter_enrolled_lessons(
    lessons: QuerySet[Lesson], enrollments: EnrollmentQuerySet
) -> QuerySet[Lesson]:
    class_enrollments = enrollments.filter(course_class=OuterRef("course_class"))
    lesson_date = OuterRef("date")
    return lessons.filter(Exists(class_enrollments.filter_in_range(lesson_date, lesson_date)))


def _group_enrollments(
    enrollments: EnrollmentQuerySet, lessons: Collection[Lesson]
) -> defaultdict[UUID, list[Enrollment]]:
    """Return, by class id, those of `enrollments` that can include one of `lessons`."""
    enrollments_by_class_id: defaultdict[UUID, list[Enrollment]] = defaultdict(list)
    if not lessons:
        return enrollments_by_class_id
    dates = [lesson.date for lesson in lessons]
    class_ids = {lesson.course_class_id for lesson in lessons}
    class_enrollments = enrollments.filter(course_class__in=class_ids)
    for enrollment in class_enrollments.filter_in_range(min(dates), max(dates)):
        enrollments_by_class_id[enrollment.course_class_id].append(enrollment)
    return enrollments_by_class_id
