from collections import defaultdict
from datetime import date
from typing import NamedTuple
from uuid import UUID

from codetrail.learning.models import (
    Assessment,
    ProblemAttempt,
    StudySession,
    UnitProgress,
    UnitSummary,
)
from codetrail.learning.problems import AttemptRecord
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.study_summary import SessionRecord
from codetrail.learning.unit_metrics import UnitMetrics

ATTEMPT_RECORD_FIELDS = ("unit_id", "problem_title", "attempts", "correct", "date", "published_at")
SCORE_RECORD_FIELDS = ("unit_id", "score", "taken_at", "published_at")


class ProgressRecord(NamedTuple):
    status: str
    reached_on: date


def get_progress_records(*, student_id: UUID) -> dict[UUID, ProgressRecord]:
    """Return the records by unit id. A unit without one is not started."""
    rows = UnitProgress.objects.filter(student=student_id)
    return {
        unit_id: ProgressRecord(status, reached_on)
        for unit_id, status, reached_on in rows.values_list("unit_id", "status", "reached_on")
    }


def get_unit_statuses(*, student_id: UUID) -> dict[UUID, str]:
    return dict(UnitProgress.objects.filter(student=student_id).values_list("unit_id", "status"))


def get_unit_metrics(*, student_id: UUID) -> defaultdict[UUID, dict[UUID, UnitMetrics]]:
    """Return the metrics of each unit that has a result, by course id and unit id."""
    summaries = UnitSummary.objects.filter(student=student_id)
    rows = summaries.values_list("unit__course_id", "unit_id", *UnitMetrics._fields)
    metrics: defaultdict[UUID, dict[UUID, UnitMetrics]] = defaultdict(dict)
    for course_id, unit_id, *values in rows:
        metrics[course_id][unit_id] = UnitMetrics(*values)
    return metrics


def list_session_records(*, student_id: UUID, **filters: object) -> list[SessionRecord]:
    rows = StudySession.objects.filter(student=student_id, **filters).values_list(
        "date", "minutes", "xp"
    )
    return [SessionRecord(*row) for row in rows]


def list_attempt_records(*, student_id: UUID, **filters: object) -> list[AttemptRecord]:
    """Return the records newest first."""
    rows = (
        ProblemAttempt.objects.filter(student=student_id, **filters)
        .order_by("-date", "-published_at", "index")
        .values_list(*ATTEMPT_RECORD_FIELDS)
    )
    return [AttemptRecord(*row) for row in rows]


def list_score_records(*, student_id: UUID, **filters: object) -> list[ScoreRecord]:
    """Return the records newest first."""
    rows = (
        Assessment.objects.filter(student=student_id, **filters)
        .order_by("-taken_at", "-published_at")
        .values_list(*SCORE_RECORD_FIELDS)
    )
    return [ScoreRecord(*row) for row in rows]
