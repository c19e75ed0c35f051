"""The reasons for which a student is listed under "Needs attention"."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery, Window
from django.db.models.functions import Rank
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.courses.models import Unit
from codetrail.dashboards.selectors.absence_streaks import get_absence_streaks
from codetrail.dashboards.selectors.learning_risks import LearningRisks, get_learning_risks
from codetrail.dashboards.selectors.stalled_units import StalledUnit
from codetrail.learning.models import Assessment
from codetrail.learning.scores import is_passing_score
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student
from codetrail.students.selectors.consents import get_consent_missing_ids


class UnitScore(NamedTuple):
    unit_id: UUID
    score: int


@dataclass(frozen=True)
class LowScore:
    score: int
    unit: Unit
    retest_class_id: UUID | None


@dataclass(frozen=True)
class FeedbackGap:
    lesson_count: int
    latest_lesson: Lesson


@dataclass(frozen=True)
class StudentRiskFlags:
    absence_streak: int | None
    low_score: LowScore | None
    low_attitude_streak: int | None
    stalled_unit: StalledUnit | None
    feedback_gap: FeedbackGap | None


@dataclass(frozen=True)
class AcademyRiskFlags:
    consent_missing_ids: set[UUID]
    absence_streaks: dict[UUID, int]
    low_score_ids: set[UUID]
    learning: LearningRisks

    @property
    def student_ids(self) -> set[UUID]:
        return {
            *self.consent_missing_ids,
            *self.absence_streaks,
            *self.low_score_ids,
            *self.learning.student_ids,
        }


def get_academy_risk_flags(*, academy: Academy) -> AcademyRiskFlags:
    students = academy.students.filter(archived=False)
    today = academy.get_local_date()
    return AcademyRiskFlags(
        consent_missing_ids=get_consent_missing_ids(academy=academy),
        absence_streaks=get_absence_streaks(students=students, today=today),
        low_score_ids=set(_get_low_scores(students)),
        learning=get_learning_risks(academy=academy, students=students),
    )


def get_student_risk_flags(*, student: Student) -> StudentRiskFlags:
    students = Student.objects.filter(id=student.id, archived=False)
    today = student.academy.get_local_date()
    score_record = _get_low_scores(students).get(student.id)
    learning = get_learning_risks(academy=student.academy, students=students)
    gap_length = learning.feedback_gaps.get(student.id)
    return StudentRiskFlags(
        absence_streak=get_absence_streaks(students=students, today=today).get(student.id),
        low_score=_build_low_score(student, score_record) if score_record else None,
        low_attitude_streak=learning.low_attitude_streaks.get(student.id),
        stalled_unit=learning.stalled_units.get(student.id),
        feedback_gap=_build_feedback_gap(student, gap_length) if gap_length else None,
    )


def _get_low_scores(students: QuerySet[Student]) -> dict[UUID, UnitScore]:
    """Return, by student id, the latest score if it is not a passing one."""
    scores = Assessment.objects.filter(unit__archived=False)
    own_scores = scores.filter(student=OuterRef("id")).order_by("-taken_at", "-published_at")
    latest_times = students.values_list(Subquery(own_scores.values("published_at")[:1]), flat=True)
    # One publish can score several units, and all of those have rank 1.
    recency = Window(Rank(), partition_by="student", order_by=["-taken_at", "-published_at"])
    rows = (
        scores.filter(student__in=students, published_at__in=set(latest_times.distinct()))
        .annotate(rank=recency)
        .filter(rank=1)
        .order_by("unit__seq")
        .values_list("student_id", "unit_id", "score")
    )
    return {
        student_id: UnitScore(unit_id, score)
        for student_id, unit_id, score in rows
        if not is_passing_score(score)
    }


def _build_low_score(student: Student, record: UnitScore) -> LowScore:
    unit = Unit.objects.get(id=record.unit_id)
    today = student.academy.get_local_date()
    enrollments = student.enrollments.filter_unfinished(today).filter(course=unit.course_id)
    class_id = enrollments.values_list("course_class_id", flat=True).first()
    return LowScore(score=record.score, unit=unit, retest_class_id=class_id)


def _build_feedback_gap(student: Student, lesson_count: int) -> FeedbackGap:
    attendances = student.attendances.filter(
        status__in=ATTENDED_STATUSES, lesson__ends_at__lte=timezone.now()
    )
    return FeedbackGap(lesson_count, attendances.latest("lesson__starts_at").lesson)
