from collections import defaultdict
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


@dataclass(frozen=True)
class ProblemTotal:
    unit_id: UUID
    title: str
    attempts: int
    correct: int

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
    groups: defaultdict[tuple[UUID, str], list[AttemptRecord]] = defaultdict(list)
    for record in records:
        groups[record.unit_id, normalize_problem_title(record.title)].append(record)
    return [
        ProblemTotal(
            unit_id=group[0].unit_id,
            title=group[0].title,
            attempts=sum(record.attempts for record in group),
            correct=sum(record.correct for record in group),
        )
        for group in groups.values()
    ]


def list_solved_problems(records: Iterable[AttemptRecord]) -> list[ProblemTotal]:
    return [total for total in calculate_problem_totals(records) if total.is_solved]
