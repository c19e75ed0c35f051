from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet

from codetrail.learning.models import UnitStatusChange
from codetrail.learning.unit_statuses import StatusChange, find_effective_changes


def get_effective_changes(rows: QuerySet[UnitStatusChange]) -> dict[UUID, list[StatusChange]]:
    """Return, by student id, the change among `rows` that decides each unit's status."""
    ordered_rows = rows.order_by("date", "published_at").values_list(
        "student_id", "unit_id", "status", "is_class_wide", "date"
    )
    changes: defaultdict[UUID, list[StatusChange]] = defaultdict(list)
    for student_id, unit_id, status, is_class_wide, date in ordered_rows:
        changes[student_id].append(StatusChange(unit_id, status, is_class_wide, date))
    return {
        student_id: list(find_effective_changes(student_changes).values())
        for student_id, student_changes in changes.items()
    }
