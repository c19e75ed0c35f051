from collections import Counter
from collections.abc import Collection
from uuid import UUID

from codetrail.learning.models import GradeEntry, StudySession, UnitStatus, UnitStatusChange
from codetrail.learning.selectors.grade_entries import get_entries, read_grades
from codetrail.learning.xp import calculate_xp


def update_calculated_xp(
    *, saved_entries: Collection[GradeEntry], changed_unit_ids: Collection[UUID]
) -> None:
    """Calculate the XP of `saved_entries`, and of each entry that may gain or lose a unit bonus."""
    changes = UnitStatusChange.objects.filter(
        student__in={entry.student_id for entry in saved_entries},
        unit__in=changed_unit_ids,
        entry__is_xp_typed=False,
    )
    entry_ids = {entry.id for entry in saved_entries if not entry.is_xp_typed}
    entry_ids.update(change.entry_id for change in changes if change.status == UnitStatus.COMPLETED)
    if not entry_ids:
        return
    entries = list(get_entries().filter(id__in=entry_ids))
    completion_counts = _count_first_completions(entries)
    sessions = [
        StudySession(
            entry_id=entry.id,
            student_id=entry.student_id,
            date=entry.date,
            xp=calculate_xp(read_grades(entry), first_completion_count=completion_counts[entry.id]),
        )
        for entry in entries
    ]
    StudySession.objects.bulk_create(
        sessions, update_conflicts=True, unique_fields=["entry"], update_fields=["xp"]
    )
    StudySession.objects.filter(entry__in=entry_ids, minutes__isnull=True, xp__isnull=True).delete()


def _count_first_completions(entries: list[GradeEntry]) -> Counter[UUID]:
    """Return, by entry id, the number of units that its student had never completed before."""
    changes = UnitStatusChange.objects.filter(
        student__in={entry.student_id for entry in entries},
        unit__in={change.unit_id for entry in entries for change in entry.status_changes.all()},
    )
    first_entry_ids: dict[tuple[UUID, UUID], UUID] = {}
    for change in changes.order_by("date", "published_at"):
        if change.status == UnitStatus.COMPLETED:
            first_entry_ids.setdefault((change.student_id, change.unit_id), change.entry_id)
    return Counter(first_entry_ids.values())
