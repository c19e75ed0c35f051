from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.models import User
from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.models import AbsenceReport, Attendance, AttendanceStatus
from codetrail.attendance.rates import (
    AttendanceSummary,
    filter_days_in_month,
    summarize_month,
    summarize_statuses,
)
from codetrail.attendance.report_rules import is_explainable_absence
from codetrail.attendance.selectors.days import list_attendance_days, list_lesson_days
from codetrail.core.months import add_months, get_month_end

TREND_MONTH_COUNT = 6
MISSED_STATUSES = (AttendanceStatus.ABSENT, AttendanceStatus.EXCUSED)


class RecordedLesson(NamedTuple):
    id: UUID
    date: date
    status: str


@dataclass(frozen=True)
class MonthlyRate:
    month: date
    rate: int | None


@dataclass(frozen=True)
class AttendanceMonth:
    month: date
    summary: AttendanceSummary
    # Oldest first, ending with `month`.
    trend: list[MonthlyRate]
    # The recorded and the cancelled or moved lessons, newest first.
    days: list[AttendanceDay]
    unexplained_lesson_ids: list[UUID]


def get_monthly_summaries(
    *, student_id: UUID, months: Sequence[date]
) -> dict[date, AttendanceSummary]:
    days = list_attendance_days(
        student_id=student_id, start_date=min(months), end_date=get_month_end(max(months))
    )
    return {month: summarize_month(days, month=month) for month in months}


def get_attendance_month(*, student_id: UUID, month: date, viewer: User) -> AttendanceMonth:
    trend_months = [add_months(month, -offset) for offset in reversed(range(TREND_MONTH_COUNT))]
    rows = Attendance.objects.filter(
        student=student_id, date__range=(trend_months[0], get_month_end(month))
    ).values_list("lesson", "date", "status")
    recorded_lessons = [RecordedLesson(*row) for row in rows]
    # In an earlier month, only an absence needs its day, which decides whether the rate counts it.
    absence_dates = {
        item.date for item in recorded_lessons if item.status == AttendanceStatus.ABSENT
    }
    date_filter = Q(date__range=(month, get_month_end(month))) | Q(date__in=absence_dates)
    days = list_lesson_days(student_id=student_id, date_filter=date_filter)
    month_days = filter_days_in_month(reversed(days), month=month)
    listed_days = [day for day in month_days if day.status or day.is_cancelled or day.move]
    reasons = _get_reported_reasons(listed_days, student_id=student_id, parent=viewer)
    today = viewer.get_academy().get_local_date()
    return AttendanceMonth(
        month=month,
        summary=summarize_month(days, month=month),
        trend=_calculate_trend(trend_months, recorded_lessons, days),
        # The reason is not copied into the attendance row, which the other guardians can read.
        days=[
            replace(day, note=day.note or reasons.get(day.lesson_id, day.note))
            for day in listed_days
        ],
        unexplained_lesson_ids=[
            day.lesson_id
            for day in listed_days
            if is_explainable_absence(day, today=today) and day.lesson_id not in reasons
        ],
    )


def _calculate_trend(
    months: list[date], recorded_lessons: list[RecordedLesson], days: list[AttendanceDay]
) -> list[MonthlyRate]:
    uncounted_ids = {day.lesson_id for day in days if not day.is_counted}
    statuses = defaultdict(list)
    for lesson in recorded_lessons:
        if lesson.id not in uncounted_ids:
            statuses[lesson.date.replace(day=1)].append(lesson.status)
    return [MonthlyRate(month, summarize_statuses(statuses[month]).rate) for month in months]


def _get_reported_reasons(
    days: list[AttendanceDay], *, student_id: UUID, parent: User
) -> dict[UUID, str]:
    """Return, by lesson id, the reasons that `parent` gave for the missed `days`."""
    lesson_ids = [day.lesson_id for day in days if day.status in MISSED_STATUSES]
    if not lesson_ids:
        return {}
    reports = AbsenceReport.objects.filter(parent=parent, student=student_id, lesson__in=lesson_ids)
    return dict(reports.values_list("lesson", "reason"))
