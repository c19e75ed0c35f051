from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.attendance.days import AttendanceDay, LessonPhase
from codetrail.attendance.selectors.days import list_attendance_days


@dataclass(frozen=True)
class ReportedAbsence:
    id: UUID
    reason: str
    day: AttendanceDay


@dataclass(frozen=True)
class AbsenceOverview:
    reports: list[ReportedAbsence]
    reportable_days: list[AttendanceDay]


def get_absence_overview(*, parent: User, student_id: UUID) -> AbsenceOverview:
    """Split the student's remaining lessons by whether `parent` has reported them."""
    today = parent.get_academy().get_local_date()
    days = [
        day
        for day in list_attendance_days(student_id=student_id, start_date=today, end_date=date.max)
        if day.phase != LessonPhase.ENDED and not day.is_cancelled and day.arrived_at is None
    ]
    own_reports = parent.absence_reports.filter(student=student_id, lesson__date__gte=today)
    reports = {report.lesson_id: report for report in own_reports}
    overview = AbsenceOverview(reports=[], reportable_days=[])
    for day in days:
        if report := reports.get(day.lesson_id):
            overview.reports.append(ReportedAbsence(report.id, report.reason, day))
        elif day.status is None:
            overview.reportable_days.append(day)
    return overview
