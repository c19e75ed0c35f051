from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import Academy
from codetrail.dashboards.selectors.feedback_risks import (
    get_feedback_gaps,
    get_low_attitude_streaks,
)
from codetrail.dashboards.selectors.stalled_units import StalledUnit, find_stalled_units
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Student


@dataclass(frozen=True)
class LearningRisks:
    """Each mapping is by student id, and has only the students who reach its threshold."""

    feedback_gaps: dict[UUID, int]
    stalled_units: dict[UUID, StalledUnit]
    low_attitude_streaks: dict[UUID, int]

    @property
    def student_ids(self) -> set[UUID]:
        return {*self.feedback_gaps, *self.stalled_units, *self.low_attitude_streaks}


def get_learning_risks(*, academy: Academy, students: QuerySet[Student]) -> LearningRisks:
    """Those of `students` who have left every class have no risk."""
    today = academy.get_local_date()
    enrollments = Enrollment.objects.filter_unfinished(today)
    enrolled_students = students.filter(id__in=enrollments.values("student"))
    return LearningRisks(
        feedback_gaps=get_feedback_gaps(academy=academy, students=enrolled_students),
        stalled_units=find_stalled_units(
            academy=academy, enrollments=enrollments.filter(student__in=students)
        ),
        low_attitude_streaks=get_low_attitude_streaks(students=enrolled_students, today=today),
    )
