from django.db.models import QuerySet

from codetrail.scheduling.models import Enrollment
from codetrail.students.events import emit_guardian_accounts_changed


def emit_enrollments_changed(*, enrollments: QuerySet[Enrollment]) -> None:
    """Make the guardians' open apps refetch, for the `enrollments` that are active at this call."""
    student_ids = enrollments.filter(active=True).values_list("student_id", flat=True)
    emit_guardian_accounts_changed(student_ids=student_ids)
