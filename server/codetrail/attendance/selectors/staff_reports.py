"""Absence reports as staff see them: one guardian's lessons with one reason are one report."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from codetrail.accounts.models import Role, User
from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.models import AbsenceReport, Attendance, AttendanceStatus
from codetrail.attendance.report_rules import ReportState, get_report_state
from codetrail.attendance.selectors.days import build_attendance_day
from codetrail.attendance.selectors.rosters import list_selected_entries
from codetrail.scheduling.models import Lesson
from codetrail.students.models import Student

REPORT_LOOKBACK = timedelta(days=30)


@dataclass(frozen=True)
class ReportedLesson:
    state: ReportState
    day: AttendanceDay


@dataclass(frozen=True)
class StaffReport:
    # The id of the row of the first lesson.
    id: UUID
    student: Student
    parent: User
    reason: str
    created_at: datetime
    lessons: list[ReportedLesson] = field(default_factory=list)

    @property
    def is_waiting(self) -> bool:
        return any(lesson.state == ReportState.WAITING for lesson in self.lessons)


def list_staff_reports(*, staff: User) -> list[StaffReport]:
    """Return the reports about recent and future lessons, newest first."""
    reports = _group_rows(_filter_rows(staff))
    return sorted(reports, key=lambda report: (report.created_at, report.id), reverse=True)


def count_waiting_reports(*, staff: User) -> int:
    # Today polls this count, so the rows that are certainly answered are not loaded.
    answering_records = Attendance.objects.filter(
        student=OuterRef("student"), lesson=OuterRef("lesson")
    ).exclude(status=AttendanceStatus.ABSENT)
    rows = _filter_rows(staff).filter(~Exists(answering_records), is_declined=False)
    return sum(report.is_waiting for report in _group_rows(rows))


def _filter_rows(staff: User) -> QuerySet[AbsenceReport]:
    """A teacher gets all rows of a guardian who reported one of that teacher's lessons."""
    academy = staff.get_academy()
    rows = AbsenceReport.objects.filter(
        lesson__academy=academy, lesson__date__gte=academy.get_local_date() - REPORT_LOOKBACK
    )
    if staff.role == Role.ADMIN:
        return rows
    own_rows = rows.filter(
        lesson__course_class__teacher=staff, student=OuterRef("student"), parent=OuterRef("parent")
    )
    return rows.filter(Exists(own_rows))


def _group_rows(rows: QuerySet[AbsenceReport]) -> list[StaffReport]:
    sorted_rows = list(rows.prefetch_related("student", "parent").order_by("lesson__starts_at"))
    days = _get_days(sorted_rows)
    reports: dict[tuple[UUID, UUID, str], StaffReport] = {}
    for row in sorted_rows:
        day = days.get((row.student_id, row.lesson_id))
        if day and (state := get_report_state(row, day)):
            report = reports.setdefault(
                (row.student_id, row.parent_id, row.reason),
                StaffReport(row.id, row.student, row.parent, row.reason, row.created_at),
            )
            report.lessons.append(ReportedLesson(state, day))
    return list(reports.values())


def _get_days(rows: list[AbsenceReport]) -> dict[tuple[UUID, UUID], AttendanceDay]:
    """Return the days of `rows` by student id and lesson id."""
    entries = list_selected_entries(
        lessons=Lesson.objects.all(), keys={(row.student_id, row.lesson_id) for row in rows}
    )
    now = timezone.now()
    return {
        (entry.student_id, entry.lesson.id): build_attendance_day(entry, now) for entry in entries
    }
