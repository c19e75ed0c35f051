"""The reasons for which a student is listed under "Needs attention"."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import takewhile
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import OuterRef, QuerySet, Subquery, Window
from django.db.models.functions import Rank

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance, AttendanceStatus
from codetrail.courses.models import Unit
from codetrail.learning.models import Assessment
from codetrail.learning.scores import ScoreRecord
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.students.models import Student
from codetrail.students.selectors.consents import get_consent_missing_ids

MIN_ABSENCE_STREAK = 2
# Bounds the rows that the Students tab reads, whatever the length of the history.
ABSENCE_LOOKBACK = timedelta(days=60)


@dataclass(frozen=True)
class LowScore:
    score: int
    unit: Unit
    retest_class_id: UUID | None


@dataclass(frozen=True)
class StudentRiskFlags:
    absence_streak: int | None
    low_score: LowScore | None


@dataclass(frozen=True)
class AcademyRiskFlags:
    consent_missing_ids: set[UUID]
    absence_streaks: dict[UUID, int]
    low_score_ids: set[UUID]

    @property
    def student_ids(self) -> set[UUID]:
        return {*self.consent_missing_ids, *self.absence_streaks, *self.low_score_ids}


def get_academy_risk_flags(*, academy: Academy) -> AcademyRiskFlags:
    students = academy.students.filter(archived=False)
    return AcademyRiskFlags(
        consent_missing_ids=get_consent_missing_ids(academy=academy),
        absence_streaks=_get_absence_streaks(academy, students),
        low_score_ids=set(_get_low_scores(students)),
    )


def get_student_risk_flags(*, student: Student) -> StudentRiskFlags:
    students = Student.objects.filter(id=student.id, archived=False)
    absence_streaks = _get_absence_streaks(student.academy, students)
    score_record = _get_low_scores(students).get(student.id)
    return StudentRiskFlags(
        absence_streak=absence_streaks.get(student.id),
        low_score=_build_low_score(student, score_record) if score_record else None,
    )


def _get_absence_streaks(academy: Academy, students: QuerySet[Student]) -> dict[UUID, int]:
    """Return, by student id, the number of absences since the last attended lesson, if 2 or more.

    An excused lesson, or an absence from a cancelled one, neither extends nor ends a streak.
    """
    today = academy.get_local_date()
    lessons = academy.lessons.filter(date__range=(today - ABSENCE_LOOKBACK, today))
    # With a subquery in place of these lists, PostgreSQL reads all attendance rows.
    lesson_ids = list(lessons.values_list("id", flat=True))
    cancelled_ids = list(lessons.filter(IS_LESSON_CANCELLED).values_list("id", flat=True))
    rows = (
        Attendance.objects.filter(student__in=students, lesson__in=lesson_ids)
        .exclude(status=AttendanceStatus.ABSENT, lesson__in=cancelled_ids)
        .exclude(status=AttendanceStatus.EXCUSED)
        .values_list("student_id")
        .annotate(statuses=ArrayAgg("status", order_by="-lesson__starts_at"))
    )
    streaks = {student_id: _count_leading_absences(statuses) for student_id, statuses in rows}
    return {
        student_id: count for student_id, count in streaks.items() if count >= MIN_ABSENCE_STREAK
    }


def _get_low_scores(students: QuerySet[Student]) -> dict[UUID, ScoreRecord]:
    """Return, by student id, the latest score if it is not a passing one."""
    scores = Assessment.objects.filter(unit__archived=False)
    own_scores = scores.filter(student=OuterRef("id")).order_by("-taken_at", "-published_at")
    latest_times = students.values_list(Subquery(own_scores.values("published_at")[:1]), flat=True)
    # One publish can score several units, and all of those have rank 1.
    recency = Window(Rank(), partition_by="student", order_by=["-taken_at", "-published_at"])
    rows = (
        scores.filter(student__in=students, published_at__in=set(latest_times))
        .annotate(rank=recency)
        .filter(rank=1)
        .order_by("unit__seq")
        .values_list("student_id", "unit_id", "score", "taken_at", "published_at")
    )
    latest_scores = [
        (student_id, ScoreRecord(unit_id, score, taken_at, published_at))
        for student_id, unit_id, score, taken_at, published_at in rows
    ]
    return {student_id: record for student_id, record in latest_scores if not record.is_passing}


def _build_low_score(student: Student, record: ScoreRecord) -> LowScore:
    unit = Unit.objects.get(id=record.unit_id)
    today = student.academy.get_local_date()
    enrollments = student.enrollments.filter_unfinished(today).filter(course=unit.course_id)
    class_id = enrollments.values_list("course_class_id", flat=True).first()
    return LowScore(score=record.score, unit=unit, retest_class_id=class_id)


def _count_leading_absences(statuses: list[str]) -> int:
    return len(list(takewhile(lambda status: status == AttendanceStatus.ABSENT, statuses)))
