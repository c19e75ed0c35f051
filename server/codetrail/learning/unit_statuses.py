"""Derives a student's unit statuses from the statuses that entries gave."""

from collections.abc import Iterable
from datetime import date
from typing import NamedTuple
from uuid import UUID

from codetrail.courses.models import Unit
from codetrail.learning.models import UnitStatus

STATUS_RANKS = {status: rank for rank, status in enumerate(UnitStatus.values)}


class StatusChange(NamedTuple):
    unit_id: UUID
    status: str
    is_class_wide: bool
    date: date


def is_lower_status(status: str, other_status: str) -> bool:
    return STATUS_RANKS[status] < STATUS_RANKS[other_status]


def find_effective_changes(changes: Iterable[StatusChange]) -> dict[UUID, StatusChange]:
    """Return, by unit id, the change that set the current status. `changes` is chronological."""
    effective_changes: dict[UUID, StatusChange] = {}
    for change in changes:
        previous_change = effective_changes.get(change.unit_id)
        if previous_change is None or _replaces_status(change, previous_change.status):
            effective_changes[change.unit_id] = change
    return effective_changes


def find_current_unit_id(
    units: list[Unit], course_id: UUID, statuses: dict[UUID, str]
) -> UUID | None:
    """Return the course's last unit in progress, or else its first that is not started."""
    unit_ids = [unit.id for unit in units if unit.course_id == course_id and not unit.archived]
    for unit_id in reversed(unit_ids):
        if statuses.get(unit_id) == UnitStatus.IN_PROGRESS:
            return unit_id
    for unit_id in unit_ids:
        if statuses.get(unit_id) != UnitStatus.COMPLETED:
            return unit_id
    return unit_ids[-1] if unit_ids else None


def _replaces_status(change: StatusChange, current_status: str) -> bool:
    if change.is_class_wide:
        return is_lower_status(current_status, change.status)
    return change.status != current_status
