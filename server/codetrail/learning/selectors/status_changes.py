from collections import defaultdict
from collections.abc import Collection
from datetime import date
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db.models import Max, Min, Q, QuerySet

from codetrail.learning.models import (
    Assessment,
    GradeEntry,
    ProblemAttempt,
    UnitStatus,
    UnitStatusChange,
)
from codetrail.learning.unit_statuses import StatusChange, find_effective_changes

ChangesByStudent = defaultdict[UUID, list[StatusChange]]


def get_effective_changes(
    *,
    student_ids: Collection[UUID],
    unit_ids: Collection[UUID],
    last_date: date = date.max,
    excluded_entry_ids: Collection[UUID] = (),
) -> dict[UUID, list[StatusChange]]:
    """Return, by student id, the change that decides each unit's status on `last_date`."""
    scope = Q(student__in=student_ids, unit__in=unit_ids)
    rows = UnitStatusChange.objects.filter(scope, date__lte=last_date)
    stored_changes = get_stored_changes(rows.exclude(entry__in=excluded_entry_ids))
    work_changes = _get_work_changes(scope, last_date, excluded_entry_ids)
    effective_changes = {}
    for student_id in student_ids:
        # The sort is stable, so a stored status replaces the work of the same date.
        changes = work_changes[student_id] + stored_changes[student_id]
        changes.sort(key=attrgetter("date"))
        effective_changes[student_id] = list(find_effective_changes(changes).values())
    return effective_changes


def get_stored_changes(rows: QuerySet[UnitStatusChange]) -> ChangesByStudent:
    """Return `rows` by student id, in chronological order."""
    ordered_rows = rows.order_by("date", "published_at").values_list(
        "student_id", "unit_id", "status", "is_class_wide", "date"
    )
    changes: ChangesByStudent = defaultdict(list)
    for student_id, unit_id, status, is_class_wide, change_date in ordered_rows:
        changes[student_id].append(StatusChange(unit_id, status, is_class_wide, change_date))
    return changes


def _get_work_changes(
    scope: Q, last_date: date, excluded_entry_ids: Collection[UUID]
) -> ChangesByStudent:
    """Minutes, a score or a problem start their unit, and like a class-wide status lower none."""
    sessions = GradeEntry.objects.filter(study_session__minutes__isnull=False)
    sources: list[tuple[QuerySet[Any], str]] = [
        (sessions.exclude(id__in=excluded_entry_ids), "date"),
        (Assessment.objects.exclude(entry__in=excluded_entry_ids), "taken_at"),
        (ProblemAttempt.objects.exclude(entry__in=excluded_entry_ids), "date"),
    ]
    first_ranges, *other_ranges = [
        rows.filter(scope, **{f"{date_field}__lte": last_date})
        .values_list("student_id", "unit_id")
        .annotate(first_date=Min(date_field), last_date=Max(date_field))
        for rows, date_field in sources
    ]
    changes: ChangesByStudent = defaultdict(list)
    for student_id, unit_id, *work_dates in first_ranges.union(*other_ranges):
        changes[student_id].extend(
            StatusChange(unit_id, UnitStatus.IN_PROGRESS, is_class_wide=True, date=work_date)
            for work_date in work_dates
        )
    return changes
