from dataclasses import dataclass
from uuid import UUID

from codetrail.courses.models import CourseClass, Unit
from codetrail.learning.course_progress import CourseProgress, calculate_course_progress
from codetrail.learning.selectors.records import get_unit_statuses
from codetrail.learning.unit_labels import build_unit_label


@dataclass(frozen=True)
class EnrolledCourse:
    course_class: CourseClass
    progress: CourseProgress


def list_enrolled_courses(*, student_id: UUID) -> list[EnrolledCourse]:
    """Return the student's progress in the course of each active enrollment."""
    course_classes = list(
        CourseClass.objects.filter(enrollments__student_id=student_id, enrollments__active=True)
        .select_related("course")
        .order_by("enrollments__started_at", "name")
    )
    course_ids = [course_class.course_id for course_class in course_classes]
    units = list(Unit.objects.filter(course_id__in=course_ids, archived=False))
    statuses = get_unit_statuses(student_id=student_id)

    enrolled_courses = []
    for course_class in course_classes:
        unit_labels = [
            build_unit_label(unit=unit, course=course_class.course)
            for unit in units
            if unit.course_id == course_class.course_id
        ]
        progress = calculate_course_progress(units=unit_labels, statuses=statuses)
        enrolled_courses.append(EnrolledCourse(course_class=course_class, progress=progress))
    return enrolled_courses
