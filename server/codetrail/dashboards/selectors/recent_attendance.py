"""The attendance on which "Needs attention" depends, read in one pass over the rows."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Max, Q, QuerySet
from django.utils import timezone

from codetrail.attendance.models import ATTENDED_STATUSES
from codetrail.attendance.selectors.counted_rows import select_counted_attendance
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student

MIN_ABSENCE_STREAK = 2
ABSENCE_LOOKBACK = timedelta(days=60)
# Bounds the rows that the Students tab reads. It holds 6 weekly lessons despite a long holiday.
RISK_LOOKBACK = timedelta(days=90)


@dataclass(frozen=True)
class RecentAttendance:
    # The lessons of `RISK_LOOKBACK` that have ended.
    ended_lessons: QuerySet[Lesson]
    # By student id, the date of each of `ended_lessons` that the student attended.
    attended_dates: dict[UUID, list[date]]
    # By student id, the absences since the last attended lesson, from `MIN_ABSENCE_STREAK` on.
    absence_streaks: dict[UUID, int]


def get_recent_attendance(
    *, students: QuerySet[Student], lessons: QuerySet[Lesson], today: date
) -> RecentAttendance:
    """An excused lesson, or an absence from a cancelled one, neither extends nor ends a streak."""
    now = timezone.now()
    lessons = lessons.filter(date__range=(today - RISK_LOOKBACK, today))
    is_attended = Q(status__in=ATTENDED_STATUSES)
    is_recent_absence = ~is_attended & Q(lesson__date__gte=today - ABSENCE_LOOKBACK)
    rows = (
        select_counted_attendance(lessons=lessons)
        .filter(student__in=students)
        .values_list("student")
        .annotate(
            dates=ArrayAgg(
                "lesson__date", filter=is_attended & Q(lesson__ends_at__lte=now), default=[]
            ),
            absence_times=ArrayAgg("lesson__starts_at", filter=is_recent_absence, default=[]),
            last_attended_at=Max("lesson__starts_at", filter=is_attended),
        )
    )
    attended_dates = {}
    absence_streaks = {}
    for student_id, dates, absence_times, last_attended_at in rows:
        attended_dates[student_id] = dates
        streak = _count_later_times(absence_times, last_attended_at)
        if streak >= MIN_ABSENCE_STREAK:
            absence_streaks[student_id] = streak
    return RecentAttendance(lessons.filter(ends_at__lte=now), attended_dates, absence_streaks)


def _count_later_times(times: list[datetime], start_time: datetime | None) -> int:
    return sum(start_time is None or time > start_time for time in times)
