from collections.abc import Sequence

from django.db import models

from codetrail.learning.problems import AttemptRecord, calculate_accuracy
from codetrail.learning.scores import ScoreRecord

MIN_ACCURACY_PERCENT = 50
MIN_ATTEMPT_COUNT = 5


class WeakReason(models.TextChoices):
    LOW_SCORE = "low_score"
    LOW_ACCURACY = "low_accuracy"


def find_weak_reason(
    *, latest_score: ScoreRecord | None, attempt_records: Sequence[AttemptRecord]
) -> WeakReason | None:
    """Return why the unit of these records is weak, or None if it is not."""
    if latest_score is not None and not latest_score.is_passing:
        return WeakReason.LOW_SCORE
    if not _is_accuracy_low(attempt_records):
        return None
    if latest_score is not None and _is_after_wrong_attempts(latest_score, attempt_records):
        return None
    return WeakReason.LOW_ACCURACY


def _is_accuracy_low(records: Sequence[AttemptRecord]) -> bool:
    accuracy = calculate_accuracy(records)
    has_enough_attempts = sum(record.attempts for record in records) >= MIN_ATTEMPT_COUNT
    return has_enough_attempts and accuracy is not None and accuracy < MIN_ACCURACY_PERCENT


def _is_after_wrong_attempts(score: ScoreRecord, records: Sequence[AttemptRecord]) -> bool:
    return all(
        (score.date, score.published_at) > (record.date, record.published_at)
        for record in records
        if record.correct < record.attempts
    )
