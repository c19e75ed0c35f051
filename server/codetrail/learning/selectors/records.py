"""Reads one student's history as tuples, which cost a fraction of model instances."""

from uuid import UUID

from codetrail.learning.models import Assessment, ProblemAttempt, StudySession, UnitProgress
from codetrail.learning.problems import AttemptRecord
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.study_summary import SessionRecord

# Built once, so that no request resolves their columns.
STATUS_VALUES = UnitProgress.objects.values_list("unit_id", "status")
SESSION_VALUES = StudySession.objects.values_list("date", "minutes", "xp")
ATTEMPT_VALUES = ProblemAttempt.objects.order_by("-date", "-published_at", "index").values_list(
    "unit_id", "problem_title", "attempts", "correct", "date", "published_at"
)
SCORE_VALUES = Assessment.objects.order_by("-taken_at", "-published_at").values_list(
    "unit_id", "score", "taken_at", "published_at"
)


def get_unit_statuses(*, student_id: UUID) -> dict[UUID, str]:
    return dict(STATUS_VALUES.filter(student=student_id))


def list_session_records(*, student_id: UUID) -> list[SessionRecord]:
    return [SessionRecord(*row) for row in SESSION_VALUES.filter(student=student_id)]


def list_attempt_records(*, student_id: UUID) -> list[AttemptRecord]:
    """Return the records newest first."""
    return [AttemptRecord(*row) for row in ATTEMPT_VALUES.filter(student=student_id)]


def list_score_records(*, student_id: UUID) -> list[ScoreRecord]:
    """Return the records newest first."""
    return [ScoreRecord(*row) for row in SCORE_VALUES.filter(student=student_id)]
