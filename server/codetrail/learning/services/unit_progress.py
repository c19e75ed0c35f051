from collections.abc import Collection
from uuid import UUID

from codetrail.learning.models import UnitProgress
from codetrail.learning.selectors.status_changes import get_effective_changes


def rebuild_unit_progress(*, student_ids: Collection[UUID], unit_ids: Collection[UUID]) -> None:
    """Derive the students' current statuses of the units from their entries."""
    changes_by_student = get_effective_changes(student_ids=student_ids, unit_ids=unit_ids)
    UnitProgress.objects.filter(student__in=student_ids, unit__in=unit_ids).delete()
    UnitProgress.objects.bulk_create(
        UnitProgress(
            student_id=student_id,
            unit_id=change.unit_id,
            status=change.status,
            reached_on=change.date,
        )
        for student_id, changes in changes_by_student.items()
        for change in changes
    )
