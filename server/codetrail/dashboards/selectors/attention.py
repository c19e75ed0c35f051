"""The reasons, other than missing consent, for which a student needs attention."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import takewhile
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet, Window
from django.db.models.functions import Rank

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance, AttendanceStatus
from codetrail.courses.cancellation import IS_LESSON_CANCELLED
from codetrail.learning.models import Assessment
from codetrail.learning.scores import PASSING_SCORE
from codetrail.students.models import Student

MIN_ABSENCE_STREAK = 2
# Bounds the rows that the Students tab reads, whatever the length of the history.
ABSENCE_LOOKBACK = timedelta(days=60)


@dataclass(frozen=True)
class LowScore:
    score: int
    unit_id: UUID
    unit_title: str


def get_absence_streaks(*, academy: Academy, students: QuerySet[Student]) -> dict[UUID, int]:
    """Return, by student id, the number of absences since the last attended lesson, if 2 or more.

    An excused or cancelled lesson neither extends nor ends a streak.
    """
    lessons = academy.lessons.filter(date__gte=academy.get_today() - ABSENCE_LOOKBACK)
    rows = (
        Attendance.objects.filter(
            student__in=students, lesson__in=lessons.exclude(IS_LESSON_CANCELLED)
        )
        .exclude(status=AttendanceStatus.EXCUSED)
        .values_list("student_id")
        .annotate(statuses=ArrayAgg("status", order_by="-lesson__starts_at"))
    )
    streaks = {student_id: _count_leading_absences(statuses) for student_id, statuses in rows}
    return {
        student_id: count for student_id, count in streaks.items() if count >= MIN_ABSENCE_STREAK
    }


def get_low_scores(*, students: QuerySet[Student]) -> dict[UUID, LowScore]:
    """Return, by student id, the latest score if it is below `PASSING_SCORE`."""
    # One publish can score several units, and all of those have rank 1.
    recency = Window(Rank(), partition_by="student", order_by=["-taken_at", "-published_at"])
    rows = (
        Assessment.objects.filter(student__in=students, unit__archived=False)
        .annotate(rank=recency)
        .filter(rank=1)
        .order_by("unit__seq")
        .values_list("student_id", "score", "unit_id", "unit__title")
    )
    return {
        student_id: LowScore(score=score, unit_id=unit_id, unit_title=unit_title)
        for student_id, score, unit_id, unit_title in rows
        if score < PASSING_SCORE
    }


def _count_leading_absences(statuses: list[str]) -> int:
    return len(list(takewhile(lambda status: status == AttendanceStatus.ABSENT, statuses)))
