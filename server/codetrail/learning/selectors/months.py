from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypeVar
from uuid import UUID

from codetrail.core.months import get_month_end
from codetrail.learning.models import UnitProgress, UnitStatus
from codetrail.learning.problems import AttemptRecord, calculate_accuracy, list_solved_problems
from codetrail.learning.scores import ScoreRecord, calculate_average_score, get_latest_scores
from codetrail.learning.selectors.records import (
    list_attempt_records,
    list_score_records,
    list_session_records,
)
from codetrail.learning.study_summary import SessionRecord, StudySummary, calculate_study_summary

_Record = TypeVar("_Record", AttemptRecord, ScoreRecord, SessionRecord)


@dataclass(frozen=True)
class LearningMonth:
    completed_unit_ids: set[UUID]
    study: StudySummary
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

    learning_months = {}
    for month in months:
        sessions = _filter_by_month(all_sessions, month)
        attempts = _filter_by_month(all_attempts, month)
        scores = _filter_by_month(all_scores, month)
        learning_months[month] = LearningMonth(
            completed_unit_ids=_get_completed_unit_ids(student_id, month),
            study=calculate_study_summary(sessions, today=get_month_end(month)),
            solved_count=len(list_solved_problems(attempts)),
            accuracy=calculate_accuracy(attempts),
            latest_scores=get_latest_scores(scores),
            average_score=calculate_average_score(scores),
        )
    return learning_months


def _filter_by_month(records: list[_Record], month: date) -> list[_Record]:
    return [record for record in records if record.date.replace(day=1) == month]


def _get_completed_unit_ids(student_id: UUID, month: date) -> set[UUID]:
    rows = UnitProgress.objects.filter(
        student_id=student_id, reached_on__range=(month, get_month_end(month))
    )
    return {row.unit_id for row in rows if row.status == UnitStatus.COMPLETED}
