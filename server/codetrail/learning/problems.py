from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from codetrail.core.percentages import calculate_percent


class AttemptRecord(NamedTuple):
    """The attempts at one problem that one publish recorded."""

    unit_id: UUID
    title: str
    attempts: int
    correct: int
    date: date
    published_at: datetime


@dataclass
class ProblemTotal:
    unit_id: UUID
    title: str
    attempts: int = 0
    correct: int = 0

    @property
    def accuracy(self) -> int | None:
        return calculate_percent(part=self.correct, total=self.attempts)

    @property
    def is_solved(self) -> bool:
        return self.correct > 0


def normalize_problem_title(title: str) -> str:
    """Return the key under which two titles in one unit are the same problem."""
    return title.strip().casefold()


def calculate_accuracy(records: Sequence[AttemptRecord]) -> int | None:
    return calculate_percent(
        part=sum(record.correct for record in records),
        total=sum(record.attempts for record in records),
    )


def calculate_problem_totals(records: Iterable[AttemptRecord]) -> list[ProblemTotal]:
    """Sum `records` by problem. A problem has the position and title of its first record."""
    totals: dict[tuple[UUID, str], ProblemTotal] = {}
    for record in records:
        key = (record.unit_id, normalize_problem_title(record.title))
        total = totals.setdefault(key, ProblemTotal(record.unit_id, record.title))
        total.attempts += record.attempts
        total.correct += record.correct
    return list(totals.values())


def list_solved_problems(records: Iterable[AttemptRecord]) -> list[ProblemTotal]:
    return [total for total in calculate_problem_totals(records) if total.is_solved]
