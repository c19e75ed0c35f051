from collections.abc import Sequence

from codetrail.accounts.events import emit_academy_changed
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.students.events import emit_guardian_accounts_changed, emit_roster_changed


def emit_class_changed(*, course_class: CourseClass) -> None:
    enrollments = course_class.enrollments.filter_unfinished(course_class.academy.get_local_date())
    emit_guardian_accounts_changed(student_ids=enrollments.values_list("student_id", flat=True))
    emit_academy_changed(academy_id=course_class.academy_id)


def emit_enrollments_changed(enrollments: Sequence[Enrollment]) -> None:
    """All `enrollments` belong to one academy."""
    if enrollments:
        emit_guardian_accounts_changed(student_ids={row.student_id for row in enrollments})
        emit_roster_changed(academy_id=enrollments[0].course_class.academy_id)
