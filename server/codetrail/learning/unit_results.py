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
    return UnitResult(
        unit=build_unit_label(unit=unit, course=unit.course),
        score=latest_score.score if latest_score else None,
        accuracy=calculate_accuracy(attempt_records),
        weak_reason=weak_reason,
        practice_url=_find_practice_url(unit, course_units) if weak_reason else None,
    )


def _find_practice_url(unit: Unit, course_units: Iterable[Unit]) -> str | None:
    """Return the material of `unit`, or else that of the unit before it."""
    material_urls = {
        sibling.seq: sibling.material_url for sibling in course_units if not sibling.archived
    }
    return unit.material_url or material_urls.get(unit.seq - 1)
