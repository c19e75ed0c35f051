"""Which lessons a guardian can report, and what has become of a report."""

from datetime import date, timedelta

from django.db import models

from codetrail.attendance.days import AttendanceDay, LessonPhase
from codetrail.attendance.models import ATTENDED_STATUSES, AbsenceReport, AttendanceStatus

MAX_REASON_DELAY = timedelta(days=7)


class ReportState(models.TextChoices):
    WAITING = "waiting"
    EXCUSED = "excused"
    MOVED = "moved"
    DECLINED = "declined"


def is_explainable_absence(day: AttendanceDay, *, today: date) -> bool:
    is_absence = day.status == AttendanceStatus.ABSENT and day.is_counted
    return is_absence and today - day.date <= MAX_REASON_DELAY


def is_attendance_pending(day: AttendanceDay) -> bool:
    return day.status is None and day.phase != LessonPhase.ENDED and day.is_counted


def is_reportable(day: AttendanceDay, *, today: date) -> bool:
    return is_attendance_pending(day) or is_explainable_absence(day, today=today)


def get_report_state(report: AbsenceReport, day: AttendanceDay) -> ReportState | None:
    """Return None if the lesson is closed or ended without an absence, so no answer is due."""
    if day.move:
        return ReportState.MOVED
    has_ended_unrecorded = day.status is None and day.phase == LessonPhase.ENDED
    if day.is_cancelled or day.status in ATTENDED_STATUSES or has_ended_unrecorded:
        return None
    if day.status == AttendanceStatus.EXCUSED:
        return ReportState.EXCUSED
    return ReportState.DECLINED if report.is_declined else ReportState.WAITING
