from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.models import AbsenceReport, Attendance, AttendanceStatus
from codetrail.attendance.rates import (
    AttendanceSummary,
    filter_days_in_month,
    summarize_month,
    summarize_statuses,
)
from codetrail.attendance.records import AttendanceRecord
from codetrail.attendance.report_rules import is_attendance_pending, is_explainable_absence
from codetrail.attendance.selectors.days import build_attendance_day, list_attendance_days
from codetrail.attendance.selectors.records import RECORD_FIELD_NAMES
from codetrail.attendance.selectors.rosters import build_roster_entries
from codetrail.core.months import add_months, get_month_end
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import list_participants

TREND_MONTH_COUNT = 6
MISSED_STATUSES = (AttendanceStatus.ABSENT, AttendanceStatus.EXCUSED)


class DatedRecord(NamedTuple):
    date: date
    record: AttendanceRecord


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
    # The unfinished lessons whose report by the viewer awaits an answer, in time order.
    reported_days: list[AttendanceDay]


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
    ).values_list("date", *RECORD_FIELD_NAMES)
    records = [DatedRecord(row_date, AttendanceRecord(*values)) for row_date, *values in rows]
    days = _list_days(records, student_id=student_id, month=month)
    month_days = filter_days_in_month(reversed(days), month=month)
    listed_days = [day for day in month_days if day.status or day.is_cancelled or day.move]
    missed_days = [day for day in listed_days if day.status in MISSED_STATUSES]
    pending_days = [day for day in days if is_attendance_pending(day)]
    reasons = _get_reported_reasons(
        missed_days + pending_days, student_id=student_id, parent=viewer
    )
    today = viewer.get_academy().get_local_date()
    return AttendanceMonth(
        month=month,
        summary=summarize_month(days, month=month),
        trend=_calculate_trend(trend_months, records, days),
        days=[_add_reason_as_note(day, reasons) for day in listed_days],
        unexplained_lesson_ids=[
            day.lesson_id
            for day in listed_days
            if is_explainable_absence(day, today=today) and day.lesson_id not in reasons
        ],
        reported_days=[day for day in pending_days if day.lesson_id in reasons],
    )


def _list_days(records: list[DatedRecord], *, student_id: UUID, month: date) -> list[AttendanceDay]:
    """Return the days of `month`, and those of earlier absences, which a rate may not count."""
    month_records = [item.record for item in records if item.date >= month]
    earlier_records = [item.record for item in records if item.date < month]
    absences = [record for record in earlier_records if record.status == AttendanceStatus.ABSENT]
    lessons = Lesson.objects.filter(
        Q(date__range=(month, get_month_end(month)))
        | Q(id__in=[absence.lesson_id for absence in absences])
    )
    participants = list_participants(lessons=lessons, student_ids=[student_id])
    entries = build_roster_entries(participants, month_records + absences, lessons)
    now = timezone.now()
    return [build_attendance_day(entry, now) for entry in entries]


def _calculate_trend(
    months: list[date], records: list[DatedRecord], days: list[AttendanceDay]
) -> list[MonthlyRate]:
    uncounted_ids = {day.lesson_id for day in days if not day.is_counted}
    statuses = defaultdict(list)
    for record_date, record in records:
        if record.lesson_id not in uncounted_ids:
            statuses[record_date.replace(day=1)].append(record.status)
    return [MonthlyRate(month, summarize_statuses(statuses[month]).rate) for month in months]


def _get_reported_reasons(
    days: list[AttendanceDay], *, student_id: UUID, parent: User
) -> dict[UUID, str]:
    """Return, by lesson id, the reasons that `parent` gave for `days`."""
    lesson_ids = [day.lesson_id for day in days]
    if not lesson_ids:
        return {}
    reports = AbsenceReport.objects.filter(parent=parent, student=student_id, lesson__in=lesson_ids)
    return dict(reports.values_list("lesson", "reason"))


def _add_reason_as_note(day: AttendanceDay, reasons: dict[UUID, str]) -> AttendanceDay:
    """The reason is not copied into the attendance row, which the other guardians can read."""
    if day.status in MISSED_STATUSES and not day.note:
        return replace(day, note=reasons.get(day.lesson_id, day.note))
    return day
