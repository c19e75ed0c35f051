from dataclasses import dataclass
from datetime import date, datetime

from codetrail.attendance.days import AttendanceDay
from codetrail.attendance.rates import AttendanceSummary, summarize_month
from codetrail.attendance.records import AttendanceRecord
from codetrail.attendance.selectors.days import list_attendance_days
from codetrail.core.months import get_month_end
from codetrail.core.versions import calculate_version
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student
from codetrail.students.selectors.namesakes import get_namesake_labels


@dataclass(frozen=True)
class HistoryEntry:
    day: AttendanceDay
    changed_at: datetime | None
    changed_by_name: str | None
    reported_reason: str | None
    version: str


@dataclass(frozen=True)
class AttendanceHistory:
    student_name: str
    summary: AttendanceSummary
    # Every lesson of the month, also those without a row, in time order.
    entries: list[HistoryEntry]
    # The classes in which the student is or was enrolled.
    classes: list[CourseClass]


def get_attendance_history(*, student: Student, month: date) -> AttendanceHistory:
    days = list_attendance_days(
        student_id=student.id, start_date=month, end_date=get_month_end(month)
    )
    lesson_ids = [day.lesson_id for day in days]
    rows = student.attendances.filter(lesson__in=lesson_ids)
    change_times = dict(rows.values_list("lesson", "changed_at"))
    author_names = dict(rows.values_list("lesson", "changed_by__display_name"))
    reports = student.absence_reports.filter(lesson__in=lesson_ids).order_by("created_at")
    reasons = dict(reports.values_list("lesson", "reason"))
    classes = CourseClass.objects.filter(enrollments__student=student).distinct()
    return AttendanceHistory(
        student_name=get_namesake_labels().get(student.id, student.name),
        summary=summarize_month(days, month=month),
        entries=[
            HistoryEntry(
                day=day,
                changed_at=change_times.get(day.lesson_id),
                changed_by_name=author_names.get(day.lesson_id),
                reported_reason=reasons.get(day.lesson_id),
                version=calculate_attendance_version(day),
            )
            for day in days
        ],
        classes=list(classes.order_by("archived", "name")),
    )


def calculate_attendance_version(record: AttendanceDay | AttendanceRecord) -> str:
    return calculate_version(record.status, record.arrived_at, record.left_at, record.note or "")
