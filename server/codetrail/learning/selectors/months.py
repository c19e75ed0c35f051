from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import accumulate
from typing import TypeVar
from uuid import UUID

from codetrail.core.months import get_month_end
from codetrail.learning.models import UnitStatus, UnitStatusChange
from codetrail.learning.problems import AttemptRecord, calculate_accuracy, list_solved_problems
from codetrail.learning.scores import ScoreRecord, calculate_average_score, get_latest_scores
from codetrail.learning.selectors.records import (
    list_attempt_records,
    list_score_records,
    list_session_records,
)
from codetrail.learning.selectors.status_changes import get_stored_changes
from codetrail.learning.study_summary import SessionRecord, StudySummary, calculate_study_summary
from codetrail.learning.unit_statuses import StatusChange, find_effective_changes

_Record = TypeVar("_Record", AttemptRecord, ScoreRecord, SessionRecord)


@dataclass(frozen=True)
class XpTotal:
    date: date
    xp: int


@dataclass(frozen=True)
class LearningMonth:
    completed_unit_ids: set[UUID]
    study: StudySummary
    xp_totals: list[XpTotal]
    solved_count: int
    accuracy: int | None
    latest_scores: dict[UUID, ScoreRecord]
    average_score: int | None

    @property
    def completed_unit_count(self) -> int:
        return len(self.completed_unit_ids)


def get_learning_months(*, student_id: UUID, months: Sequence[date]) -> dict[date, LearningMonth]:
    dates = (min(months), get_month_end(max(months)))
    all_sessions = list_session_records(student_id=student_id, date__range=dates)
    all_attempts = list_attempt_records(student_id=student_id, date__range=dates)
    all_scores = list_score_records(student_id=student_id, taken_at__range=dates)
    status_rows = UnitStatusChange.objects.filter(student=student_id)
    status_changes = get_stored_changes(status_rows)[student_id]

    learning_months = {}
    for month in months:
        sessions = _filter_by_month(all_sessions, month)
        attempts = _filter_by_month(all_attempts, month)
        latest_scores = get_latest_scores(_filter_by_month(all_scores, month))
        learning_months[month] = LearningMonth(
            completed_unit_ids=_get_completed_unit_ids(status_changes, month),
            study=calculate_study_summary(sessions, today=get_month_end(month)),
            xp_totals=_accumulate_xp(sessions),
            solved_count=len(list_solved_problems(attempts)),
            accuracy=calculate_accuracy(attempts),
            latest_scores=latest_scores,
            average_score=calculate_average_score(item.score for item in latest_scores.values()),
        )
    return learning_months


def _filter_by_month(records: list[_Record], month: date) -> list[_Record]:
    return [record for record in records if record.date.replace(day=1) == month]


def _accumulate_xp(sessions: list[SessionRecord]) -> list[XpTotal]:
    """Return the running total of each date on which XP was earned, oldest first."""
    xp_by_date: Counter[date] = Counter()
    for session in sessions:
        if session.xp:
            xp_by_date[session.date] += session.xp
    dates = sorted(xp_by_date)
    totals = accumulate(xp_by_date[day] for day in dates)
    return [XpTotal(day, total) for day, total in zip(dates, totals, strict=True)]


def _get_completed_unit_ids(changes: list[StatusChange], month: date) -> set[UUID]:
    """Use the statuses at the end of `month`, so that a later change leaves its report alone."""
    month_end = get_month_end(month)
    effective_changes = find_effective_changes(item for item in changes if item.date <= month_end)
    return {
        change.unit_id
        for change in effective_changes.values()
        if change.status == UnitStatus.COMPLETED and change.date >= month
    }
