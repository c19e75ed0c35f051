from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from codetrail.courses.models import Unit
from codetrail.learning.problems import AttemptRecord, calculate_accuracy
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.unit_labels import UnitLabel, build_unit_label
from codetrail.learning.weak_units import WeakReason, find_weak_reason


@dataclass(frozen=True)
class UnitResult:
    unit: UnitLabel
    score: int | None
    accuracy: int | None
    weak_reason: WeakReason | None
    practice_url: str | None
    practice_unit: UnitLabel | None


def calculate_unit_result(
    *,
    unit: Unit,
    course_units: Iterable[Unit],
    latest_score: ScoreRecord | None,
    attempt_records: Sequence[AttemptRecord],
) -> UnitResult:
    weak_reason = None
    # An archived unit takes no new score, so its recommendation could never clear.
    if not unit.archived:
        weak_reason = find_weak_reason(latest_score=latest_score, attempt_records=attempt_records)
    practice_unit = _find_practice_unit(unit, course_units) if weak_reason else None
    return UnitResult(
        unit=build_unit_label(unit=unit, course=unit.course),
        score=latest_score.score if latest_score else None,
        accuracy=calculate_accuracy(attempt_records),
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
