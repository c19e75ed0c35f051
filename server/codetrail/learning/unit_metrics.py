from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from codetrail.core.percentages import calculate_percent
from codetrail.learning.problems import AttemptRecord, list_solved_problems
from codetrail.learning.scores import ScoreRecord, find_latest_score
from codetrail.learning.weak_units import find_weak_reason


class UnitMetrics(NamedTuple):
    """The values of a `UnitSummary` row."""

    first_graded_on: date
    last_graded_on: date
    attempt_count: int
    correct_count: int
    solved_count: int
    latest_score: int | None
    weak_reason: str

    @property
    def accuracy(self) -> int | None:
        return calculate_percent(part=self.correct_count, total=self.attempt_count)


def calculate_unit_metrics(
    *, attempt_records: Sequence[AttemptRecord], score_records: Sequence[ScoreRecord]
) -> UnitMetrics | None:
    """Summarize one student's records of one unit. Return None if there is none.

    The result is stored, so a change of this function or of its rules needs a data migration.
    """
    dates = [record.date for record in attempt_records] + [record.date for record in score_records]
    if not dates:
        return None
    latest_score = find_latest_score(score_records)
    weak_reason = find_weak_reason(latest_score=latest_score, attempt_records=attempt_records)
    return UnitMetrics(
        first_graded_on=min(dates),
        last_graded_on=max(dates),
        attempt_count=sum(record.attempts for record in attempt_records),
        correct_count=sum(record.correct for record in attempt_records),
        solved_count=len(list_solved_problems(attempt_records)),
        latest_score=latest_score.score if latest_score else None,
        weak_reason=weak_reason or "",
    )
