from dataclasses import dataclass
from datetime import time
from uuid import UUID

from django.db.models import Q, QuerySet

from codetrail.courses.models import Course
from codetrail.learning.course_progress import CourseProgress, calculate_course_progress
from codetrail.learning.selectors.records import get_unit_statuses
from codetrail.learning.unit_labels import build_unit_label
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student


@dataclass(frozen=True)
class EnrolledCourse:
    class_id: UUID
    title: str
    weekdays: list[int]
    start_time: time
    progress: CourseProgress


def list_enrolled_courses(*, student_id: UUID) -> list[EnrolledCourse]:
    """Return the student's progress in the course of each active enrollment."""
    classes = (
        CourseClass.objects.filter(enrollments__student=student_id, enrollments__ended_at=None)
        .select_related("course")
        .prefetch_related("course__units")
        .order_by("enrollments__started_at", "name", "id")
    )
    statuses = get_unit_statuses(student_id=student_id)
    return [_build_enrolled_course(course_class, statuses) for course_class in classes]


def get_student_courses(*, student: Student) -> QuerySet[Course]:
    """Return the courses in which `student` was ever enrolled or graded."""
    # An enrollment that ends before its first lesson is deleted, but its grades remain.
    return Course.objects.filter(
        Q(id__in=student.enrollments.values("course"))
        | Q(id__in=student.grade_entries.values("course_class__course"))
    )


def _build_enrolled_course(course_class: CourseClass, statuses: dict[UUID, str]) -> EnrolledCourse:
    course = course_class.course
    units = [unit for unit in course.units.all() if not unit.archived]
    labels = [build_unit_label(unit=unit, course=course) for unit in units]
    return EnrolledCourse(
        class_id=course_class.id,
        title=course.title,
        weekdays=course_class.weekdays,
        start_time=course_class.start_time,
        progress=calculate_course_progress(units=labels, statuses=statuses),
    )
