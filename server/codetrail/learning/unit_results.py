from collections.abc import Iterable
from dataclasses import dataclass

from codetrail.courses.models import Unit
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.learning.unit_metrics import UnitMetrics
from codetrail.learning.weak_units import WeakReason


@dataclass(frozen=True)
class UnitResult:
    unit: UnitLabel
    score: int | None
    accuracy: int | None
    weak_reason: WeakReason | None
    practice_url: str | None
    practice_unit: UnitLabel | None


def calculate_unit_result(
    *, unit: Unit, course_units: Iterable[Unit], metrics: UnitMetrics | None
) -> UnitResult:
    """`metrics` is None if the student has no result in `unit`."""
    weak_reason = None
    # An archived unit takes no new score, so its recommendation could never clear.
    if metrics and metrics.weak_reason and not unit.archived:
        weak_reason = WeakReason(metrics.weak_reason)
    practice_unit = _find_practice_unit(unit, course_units) if weak_reason else None
    return UnitResult(
        unit=build_unit_label(unit=unit, course=unit.course),
        score=metrics.latest_score if metrics else None,
        accuracy=metrics.accuracy if metrics else None,
        weak_reason=weak_reason,
        practice_url=practice_unit.material_url if practice_unit else None,
        practice_unit=(
            build_unit_label(unit=practice_unit, course=unit.course) if practice_unit else None
        ),
    )


def _find_practice_unit(unit: Unit, course_units: Iterable[Unit]) -> Unit | None:
    """Return `unit` if it has material, or else the unit before it if that has."""
    units_by_seq = {
        sibling.seq: sibling
        for sibling in course_units
        if sibling.material_url and not sibling.archived
    }
    return units_by_seq.get(unit.seq) or units_by_seq.get(unit.seq - 1)
