from collections.abc import Iterable
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

PASSING_SCORE = 60


class ScoreRecord(NamedTuple):
    unit_id: UUID
    score: int
    date: date
    published_at: datetime

    @property
    def is_passing(self) -> bool:
        return is_passing_score(self.score)


def is_passing_score(score: int) -> bool:
    return score >= PASSING_SCORE


def get_latest_scores(records: Iterable[ScoreRecord]) -> dict[UUID, ScoreRecord]:
    """Return, by unit id, the record with the latest date and then the latest publish."""
    oldest_first = sorted(records, key=lambda record: (record.date, record.published_at))
    return {record.unit_id: record for record in oldest_first}


def find_latest_score(records: Iterable[ScoreRecord]) -> ScoreRecord | None:
    """`records` are those of one unit."""
    return next(iter(get_latest_scores(records).values()), None)


def calculate_average_score(latest_scores: Iterable[int | None]) -> int | None:
    """Return the mean of the units' `latest_scores`, rounded down. None is a unit without one."""
    scores = [score for score in latest_scores if score is not None]
    return sum(scores) // len(scores) if scores else None
