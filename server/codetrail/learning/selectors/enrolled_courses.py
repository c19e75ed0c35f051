from dataclasses import dataclass
from datetime import time
from itertools import groupby
from operator import itemgetter
from uuid import UUID

from django.db.models import F, Q, QuerySet

from codetrail.courses.models import Course
from codetrail.learning.course_progress import CourseProgress, calculate_course_progress
from codetrail.learning.selectors.records import get_unit_statuses
from codetrail.learning.unit_labels import UnitLabel, get_unit_number
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Student

# One row per active enrollment and unit. A course without units has one row with a null unit.
ENROLLED_UNIT_VALUES = (
    Enrollment.objects.filter(active=True)
    .values(
        class_id=F("course_class"),
        class_name=F("course_class__name"),
        weekdays=F("course_class__weekdays"),
        start_time=F("course_class__start_time"),
        title=F("course_class__course__title"),
        is_ordered=F("course_class__course__ordered"),
        unit_id=F("course_class__course__units"),
        unit_seq=F("course_class__course__units__seq"),
        unit_title=F("course_class__course__units__title"),
        is_unit_archived=F("course_class__course__units__archived"),
    )
    .order_by("started_at", "class_name", "class_id", "unit_seq")
)


@dataclass(frozen=True)
class EnrolledCourse:
    class_id: UUID
    title: str
    weekdays: list[int]
    start_time: time
    progress: CourseProgress


def list_enrolled_courses(*, student_id: UUID) -> list[EnrolledCourse]:
    """Return the student's progress in the course of each active enrollment."""
    rows = ENROLLED_UNIT_VALUES.filter(student=student_id)
    statuses = get_unit_statuses(student_id=student_id)
    get_class_values = itemgetter("class_id", "title", "weekdays", "start_time")
    enrolled_courses = []
    for (class_id, title, weekdays, start_time), class_rows in groupby(rows, get_class_values):
        units = [
            UnitLabel(
                id=row["unit_id"],
                number=get_unit_number(
                    seq=row["unit_seq"], is_archived=False, is_ordered=row["is_ordered"]
                ),
                title=row["unit_title"],
            )
            for row in class_rows
            if row["unit_id"] and not row["is_unit_archived"]
        ]
        progress = calculate_course_progress(units=units, statuses=statuses)
        enrolled_courses.append(EnrolledCourse(class_id, title, weekdays, start_time, progress))
    return enrolled_courses


def get_student_courses(*, student: Student) -> QuerySet[Course]:
    """Return the courses in which `student` was ever enrolled or graded."""
    # An enrollment that ends before its first lesson is deleted, but its grades remain.
    return Course.objects.filter(
        Q(id__in=student.enrollments.values("course_class__course"))
        | Q(id__in=student.grade_entries.values("course_class__course"))
    )
