from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.scheduling.models import Booking, CourseClass, Enrollment, Lesson
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key


@dataclass(frozen=True)
class ClassDetail:
    course_class: CourseClass
    next_lesson: Lesson | None
    enrollments: list[Enrollment]


def list_classes(*, academy: Academy) -> list[CourseClass]:
    """Return the classes with `student_count`, archived ones last."""
    classes = _get_annotated_classes(academy)
    return sorted(classes, key=lambda item: (item.archived, build_sort_key(item.name), item.id))


def _get_annotated_classes(academy: Academy) -> QuerySet[CourseClass]:
    enrollments = Enrollment.objects.filter(course_class=OuterRef("id"))
    student_counts = (
        enrollments.filter_unfinished(academy.get_local_date())
        .values("course_class")
        .annotate(count=Count("student", distinct=True))
        .values("count")
    )
    return (
        academy.classes.select_related("course", "teacher")
        .prefetch_related("former_schedules")
        .annotate(student_count=Coalesce(Subquery(student_counts), 0))
    )


def get_class(*, academy: Academy, class_id: UUID) -> CourseClass:
    return get_object_or_404(_get_annotated_classes(academy), id=class_id)


def get_class_detail(*, academy: Academy, class_id: UUID) -> ClassDetail:
    course_class = get_class(academy=academy, class_id=class_id)
    upcoming_lessons = course_class.lessons.filter(starts_at__gt=timezone.now())
    enrollments = course_class.enrollments.filter_unfinished(academy.get_local_date())
    return ClassDetail(
        course_class=course_class,
        next_lesson=upcoming_lessons.exclude(IS_LESSON_CANCELLED).order_by("date").first(),
        enrollments=sorted(
            enrollments.select_related("student", "course"),
            key=lambda enrollment: build_sort_key(enrollment.student.name),
        ),
    )


def list_enrollable_students(*, course_class: CourseClass) -> list[Student]:
    today = course_class.academy.get_local_date()
    enrolled_ids = course_class.enrollments.filter_unfinished(today).values("student_id")
    students = Student.objects.filter(academy_id=course_class.academy_id, archived=False)
    return sorted(
        students.exclude(id__in=enrolled_ids), key=lambda student: build_sort_key(student.name)
    )


def lock_class(*, class_id: UUID) -> CourseClass:
    """Load the class under a row lock, which serializes changes to its lessons and enrollments."""
    return get_object_or_404(CourseClass.objects.select_for_update(no_key=True), id=class_id)


def get_class_student_ids(*, course_class: CourseClass) -> set[UUID]:
    """Return the ids of all students who have or had an enrollment or a booking in the class."""
    enrolled_ids = course_class.enrollments.values_list("student_id", flat=True)
    bookings = Booking.objects.filter(lesson__course_class=course_class)
    return {*enrolled_ids, *bookings.values_list("student_id", flat=True)}
