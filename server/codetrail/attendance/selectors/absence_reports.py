from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.report_rules import (
    MAX_REASON_DELAY,
    ReportState,
    get_report_state,
    is_reportable,
)
from codetrail.attendance.selectors.days import list_attendance_days


@dataclass(frozen=True)
class ReportedAbsence:
    id: UUID
    reason: str
    state: ReportState
    day: AttendanceDay


@dataclass(frozen=True)
class AbsenceOverview:
    reports: list[ReportedAbsence]
    reportable_days: list[AttendanceDay]


def get_absence_overview(*, parent: User, student_id: UUID) -> AbsenceOverview:
    """Split the remaining lessons and the recent absences by whether `parent` has reported them."""
    today = parent.get_academy().get_local_date()
    start_date = today - MAX_REASON_DELAY
    own_reports = parent.absence_reports.filter(student=student_id, lesson__date__gte=start_date)
    reports = {report.lesson_id: report for report in own_reports}
    days = list_attendance_days(student_id=student_id, start_date=start_date, end_date=date.max)
    overview = AbsenceOverview(reports=[], reportable_days=[])
    for day in days:
        report = reports.get(day.lesson_id)
        if report and (state := get_report_state(report, day)):
            overview.reports.append(ReportedAbsence(report.id, report.reason, state, day))
        elif is_reportable(day, today=today):
            overview.reportable_days.append(day)
    return overview
