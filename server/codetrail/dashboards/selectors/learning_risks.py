"""The reasons for "Needs attention" that follow from a student's grades and feedback."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce

from codetrail.accounts.models import Academy
from codetrail.dashboards.selectors.attitude_streaks import (
    get_low_attitude_streaks,
    is_low_attitude,
)
from codetrail.dashboards.selectors.lesson_counts import build_attended_count
from codetrail.dashboards.selectors.stalled_units import StalledUnit, find_stalled_units
from codetrail.learning.scores import is_passing_score
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Student

MIN_LESSONS_WITHOUT_FEEDBACK = 4


class SummaryRow(NamedTuple):
    student_id: UUID
    is_enrolled: bool
    latest_score: int | None
    latest_attitude: int | None
    # The attended lessons since the last feedback.
    lesson_count: int


@dataclass(frozen=True)
class LearningRisks:
    """Each mapping is by student id, and has only the students who reach its threshold."""

    low_score_ids: set[UUID]
    feedback_gaps: dict[UUID, int]
    stalled_units: dict[UUID, StalledUnit]
    low_attitude_streaks: dict[UUID, int]

    @property
    def student_ids(self) -> set[UUID]:
        return self.low_score_ids.union(
            self.feedback_gaps, self.stalled_units, self.low_attitude_streaks
        )


def get_learning_risks(*, academy: Academy, students: QuerySet[Student]) -> LearningRisks:
    """Those of `students` who have left every class can have only a low score."""
    today = academy.get_local_date()
    enrollments = Enrollment.objects.filter_unfinished(today).filter(student__in=students)
    rows = _list_summary_rows(academy, students, enrollments)
    enrolled_rows = [row for row in rows if row.is_enrolled]
    # Decrypt earlier attitudes only for the students whose latest one is low.
    low_attitude_ids = [
        row.student_id for row in enrolled_rows if is_low_attitude(row.latest_attitude)
    ]
    return LearningRisks(
        low_score_ids={
            row.student_id
            for row in rows
            if row.latest_score is not None and not is_passing_score(row.latest_score)
        },
        feedback_gaps={
            row.student_id: row.lesson_count
            for row in enrolled_rows
            if row.lesson_count >= MIN_LESSONS_WITHOUT_FEEDBACK
        },
        stalled_units=find_stalled_units(academy=academy, enrollments=enrollments),
        low_attitude_streaks=get_low_attitude_streaks(student_ids=low_attitude_ids, today=today),
    )


def _list_summary_rows(
    academy: Academy, students: QuerySet[Student], enrollments: QuerySet[Enrollment]
) -> list[SummaryRow]:
    last_feedback_on = Coalesce(OuterRef("summary__last_feedback_on"), date.min)
    is_after_feedback = Q(student=OuterRef("id"), date__gt=last_feedback_on)
    rows = students.values_list(
        "id",
        Exists(enrollments.filter(student=OuterRef("id"))),
        "summary__latest_score",
        "summary__latest_attitude",
        Coalesce(build_attended_count(is_after_feedback, academy=academy), 0),
    )
    return [SummaryRow(*row) for row in rows]
