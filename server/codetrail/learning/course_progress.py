from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from codetrail.core.percentages import calculate_percent
from codetrail.learning.models import UnitStatus
from codetrail.learning.unit_labels import UnitLabel


@dataclass(frozen=True)
class CourseProgress:
    unit_count: int
    percent: int | None
    completed_units: list[UnitLabel]
    in_progress_units: list[UnitLabel]
    next_unit: UnitLabel | None


def calculate_course_progress(
    *, units: Sequence[UnitLabel], statuses: Mapping[UUID, str]
) -> CourseProgress:
    """`units` are a course's unarchived units in order. A unit not in `statuses` is not started."""

    def filter_units(status: UnitStatus) -> list[UnitLabel]:
        return [unit for unit in units if statuses.get(unit.id, UnitStatus.NOT_STARTED) == status]

    completed_units = filter_units(UnitStatus.COMPLETED)
    unstarted_units = filter_units(UnitStatus.NOT_STARTED)
    return CourseProgress(
        unit_count=len(units),
        percent=calculate_percent(part=len(completed_units), total=len(units)),
        completed_units=completed_units,
        in_progress_units=filter_units(UnitStatus.IN_PROGRESS),
        next_unit=unstarted_units[0] if unstarted_units else None,
    )
