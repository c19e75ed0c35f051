from django.db.models import QuerySet

from codetrail.courses.models import Course, Enrollment
from codetrail.notifications.student_events import emit_account_changed
from codetrail.students.selectors.guardians import get_consented_guardian_ids


def emit_course_changed(*, course: Course) -> None:
    emit_enrollments_changed(enrollments=Enrollment.objects.filter(course_class__course=course))


def emit_enrollments_changed(*, enrollments: QuerySet[Enrollment]) -> None:
    """Make the guardians' open apps refetch, for the `enrollments` that are active at this call."""
    student_ids = enrollments.filter(active=True).values_list("student_id", flat=True)
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    emit_account_changed(user_ids=set().union(*guardian_ids.values()))
