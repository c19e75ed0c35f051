from collections import defaultdict
from datetime import date
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance
from codetrail.attendance.rates import summarize_statuses
from codetrail.core.months import get_month_end
from codetrail.core.workbooks import CellValue, Sheet, get_local_time
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.students.models import Student
from codetrail.students.name_search import normalize_name

SUMMARY_HEADERS = ["Student", "Classes", "Present", "Late", "Absent", "Excused", "Rate (%)"]
DAY_HEADERS = ["Date", "Class", "Student", "Status", "Arrived", "Left", "Note", "Recorded by"]


def build_attendance_sheets(*, academy: Academy, month: date) -> list[Sheet]:
    lessons = academy.lessons.filter(date__range=(month, get_month_end(month)))
    cancelled_ids = set(lessons.filter(IS_LESSON_CANCELLED).values_list("id", flat=True))
    rows = Attendance.objects.filter(lesson__in=lessons).prefetch_related(
        "student", "lesson__course_class", "changed_by"
    )
    rows_by_name = sorted(rows, key=lambda row: normalize_name(row.student.name))
    return [
        _build_summary_sheet(rows_by_name, cancelled_ids),
        _build_day_sheet(rows_by_name, cancelled_ids),
    ]


def _build_summary_sheet(rows: list[Attendance], cancelled_ids: set[UUID]) -> Sheet:
    rows_by_student: defaultdict[Student, list[Attendance]] = defaultdict(list)
    for row in rows:
        if row.lesson_id not in cancelled_ids:
            rows_by_student[row.student].append(row)
    summaries = [
        _build_summary_cells(student, student_rows)
        for student, student_rows in rows_by_student.items()
    ]
    return Sheet("Summary", SUMMARY_HEADERS, summaries)


def _build_summary_cells(student: Student, rows: list[Attendance]) -> list[CellValue]:
    summary = summarize_statuses(row.status for row in rows)
    class_names = {row.lesson.course_class.name for row in rows}
    return [
        student.name,
        ", ".join(sorted(class_names)),
        summary.present_count,
        summary.late_count,
        summary.absent_count,
        summary.excused_count,
        summary.rate,
    ]


def _build_day_sheet(rows: list[Attendance], cancelled_ids: set[UUID]) -> Sheet:
    rows_by_lesson = sorted(
        rows, key=lambda row: (row.lesson.starts_at, row.lesson.course_class.name)
    )
    days = [
        _build_day_cells(row, is_cancelled=row.lesson_id in cancelled_ids) for row in rows_by_lesson
    ]
    return Sheet("Days", DAY_HEADERS, days)


def _build_day_cells(row: Attendance, *, is_cancelled: bool) -> list[CellValue]:
    return [
        row.lesson.date,
        row.lesson.course_class.name,
        row.student.name,
        "Closed" if is_cancelled else row.status.capitalize(),
        get_local_time(row.arrived_at),
        get_local_time(row.left_at),
        row.note or None,
        row.changed_by.display_name if row.changed_by else None,
    ]
