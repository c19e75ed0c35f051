"""The reasons for which a student is listed under "Needs attention"."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.courses.models import Unit
from codetrail.dashboards.selectors.absence_streaks import get_absence_streaks
from codetrail.dashboards.selectors.learning_risks import LearningRisks, get_learning_risks
from codetrail.dashboards.selectors.stalled_units import StalledUnit
from codetrail.learning.scores import is_passing_score
from codetrail.learning.selectors.latest_grades import get_latest_assessments
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student
from codetrail.students.selectors.consents import get_consent_missing_ids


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
    learning: LearningRisks

    @property
    def student_ids(self) -> set[UUID]:
        return self.consent_missing_ids.union(self.absence_streaks, self.learning.student_ids)


def get_academy_risk_flags(*, academy: Academy) -> AcademyRiskFlags:
    students = academy.students.filter(archived=False)
    today = academy.get_local_date()
    return AcademyRiskFlags(
        consent_missing_ids=get_consent_missing_ids(academy=academy),
        absence_streaks=get_absence_streaks(students=students, today=today),
        learning=get_learning_risks(academy=academy, students=students),
    )


def get_student_risk_flags(*, student: Student) -> StudentRiskFlags:
    students = Student.objects.filter(id=student.id, archived=False)
    today = student.academy.get_local_date()
    learning = get_learning_risks(academy=student.academy, students=students)
    gap_length = learning.feedback_gaps.get(student.id)
    return StudentRiskFlags(
        absence_streak=get_absence_streaks(students=students, today=today).get(student.id),
        low_score=_find_low_score(student) if student.id in learning.low_score_ids else None,
        low_attitude_streak=learning.low_attitude_streaks.get(student.id),
        stalled_unit=learning.stalled_units.get(student.id),
        feedback_gap=_build_feedback_gap(student, gap_length) if gap_length else None,
    )


def _find_low_score(student: Student) -> LowScore | None:
    """Of several low scores on one day, choose that of the last unit."""
    assessments = get_latest_assessments().filter(student=student).order_by("-unit__seq")
    assessment = next((row for row in assessments if not is_passing_score(row.score)), None)
    if assessment is None:
        return None
    unit = assessment.unit
    today = student.academy.get_local_date()
    enrollments = student.enrollments.filter_unfinished(today).filter(course=unit.course_id)
    class_id = enrollments.values_list("course_class_id", flat=True).first()
    return LowScore(score=assessment.score, unit=unit, retest_class_id=class_id)


def _build_feedback_gap(student: Student, lesson_count: int) -> FeedbackGap:
    attendances = student.attendances.filter(
        status__in=ATTENDED_STATUSES, lesson__ends_at__lte=timezone.now()
    )
    return FeedbackGap(lesson_count, attendances.latest("lesson__starts_at").lesson)
