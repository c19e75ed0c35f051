"""The students whom a grading sheet offers, each with their own course."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Q

from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.scheduling.models import CourseClass, Enrollment, Lesson


@dataclass(frozen=True)
class GradingRoster:
    # By the id of each student on the roster of the sheet's date.
    attendance_statuses: dict[UUID, str | None]
    # By student id. It also has the class's students who come on other days.
    course_ids: dict[UUID, UUID]

    def get_attending_ids(self) -> set[UUID]:
        """Without any check-in, every student who is not absent or excused is assumed to attend."""
        statuses = self.attendance_statuses.items()
        checked_in_ids = {
            student_id for student_id, status in statuses if status in ATTENDED_STATUSES
        }
        return checked_in_ids or {student_id for student_id, status in statuses if status is None}


def get_grading_roster(
    *, course_class: CourseClass, sheet_date: date, lesson: Lesson | None
) -> GradingRoster:
    """Without a `lesson` on `sheet_date`, the roster is the whole class."""
    enrollments = course_class.enrollments.filter_in_range(sheet_date, date.max)
    # Of a student's several enrollments, the earliest is assigned last.
    course_ids = dict(enrollments.order_by("-started_at").values_list("student", "course"))
    if lesson is None:
        started_enrollments = enrollments.filter(started_at__lte=sheet_date)
        student_ids = started_enrollments.values_list("student", flat=True)
        return GradingRoster(dict.fromkeys(student_ids), course_ids)

    statuses = {}
    for entry in list_roster_entries(lessons=Lesson.objects.filter(id=lesson.id)):
        participant = entry.participant
        if participant:
            course_ids[entry.student_id] = participant.course_id
        is_moved = participant is not None and participant.move is not None
        if not is_moved or entry.record.status in ATTENDED_STATUSES:
            statuses[entry.student_id] = entry.record.status
    walk_in_ids = statuses.keys() - course_ids.keys()
    return GradingRoster(statuses, course_ids | _get_walk_in_course_ids(course_class, walk_in_ids))


def _get_walk_in_course_ids(course_class: CourseClass, student_ids: set[UUID]) -> dict[UUID, UUID]:
    """Choose the enrollment that ends last, and among equals one in the class's course."""
    enrollments = (
        Enrollment.objects.filter(student__in=student_ids)
        .alias(has_class_course=Q(course=course_class.course_id))
        .order_by("ended_at", "has_class_course")
    )
    return dict(enrollments.values_list("student", "course"))
