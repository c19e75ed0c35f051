from collections import defaultdict
from dataclasses import dataclass
from datetime import date

from django.db.models import Exists, OuterRef
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from codetrail.accounts.models import Academy
from codetrail.attendance.days import AttendanceDay, format_day_status, format_kiosk_use
from codetrail.attendance.models import Attendance
from codetrail.attendance.rates import summarize_days
from codetrail.attendance.selectors.days import build_attendance_day
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.core.months import get_month_end
from codetrail.core.workbooks import CellValue, Sheet, get_local_time
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.namesakes import get_namesake_labels


@dataclass(frozen=True)
class RecordedDay:
    student: Student
    student_label: str
    day: AttendanceDay
    author_name: str | None


def build_attendance_sheets(*, academy: Academy, month: date) -> list[Sheet]:
    rows = _list_recorded_days(academy, month)
    sort_keys = {label: build_sort_key(label) for label in {row.student_label for row in rows}}
    rows_by_name = sorted(rows, key=lambda row: sort_keys[row.student_label])
    return [_build_summary_sheet(rows_by_name), _build_day_sheet(rows_by_name)]


def _list_recorded_days(academy: Academy, month: date) -> list[RecordedDay]:
    has_attendance = Exists(Attendance.objects.filter(lesson=OuterRef("id")))
    lessons = academy.lessons.filter(has_attendance, date__range=(month, get_month_end(month)))
    entries = [entry for entry in list_roster_entries(lessons=lessons) if entry.record.status]
    authors = Attendance.objects.filter(lesson__in=lessons).values_list(
        "student", "lesson", "changed_by__display_name"
    )
    author_names = {(student_id, lesson_id): name for student_id, lesson_id, name in authors}
    students = academy.students.in_bulk({entry.student_id for entry in entries})
    labels = get_namesake_labels()
    now = timezone.now()
    return [
        RecordedDay(
            student=student,
            student_label=labels.get(student.id, student.name),
            day=build_attendance_day(entry, now),
            author_name=author_names.get((student.id, entry.lesson.id)),
        )
        for entry in entries
        # A concurrent request can delete a student between the queries.
        if (student := students.get(entry.student_id))
    ]


def _build_summary_sheet(rows: list[RecordedDay]) -> Sheet:
    rows_by_student: defaultdict[Student, list[RecordedDay]] = defaultdict(list)
    for row in rows:
        if row.day.is_counted:
            rows_by_student[row.student].append(row)
    headers = [
        _("Student"),
        pgettext("a student's groups", "Classes"),
        pgettext("attendance status", "Present"),
        pgettext("attendance status", "Late"),
        pgettext("attendance status", "Absent"),
        pgettext("attendance status", "Excused"),
        _("Rate (%)"),
    ]
    return Sheet(_("Summary"), headers, list(map(_build_summary_cells, rows_by_student.values())))


def _build_summary_cells(student_rows: list[RecordedDay]) -> list[CellValue]:
    days = [row.day for row in student_rows]
    summary = summarize_days(days)
    return [
        student_rows[0].student_label,
        ", ".join(sorted({day.class_name for day in days})),
        summary.present_count,
        summary.late_count,
        summary.absent_count,
        summary.excused_count,
        summary.rate,
    ]


def _build_day_sheet(rows: list[RecordedDay]) -> Sheet:
    rows_by_lesson = sorted(rows, key=lambda row: (row.day.starts_at, row.day.class_name))
    headers = [
        _("Date"),
        _("Class"),
        _("Student"),
        _("Status"),
        pgettext("time of day", "Arrived"),
        pgettext("time of day", "Left"),
        _("Note"),
        _("Recorded by"),
        _("Kiosk"),
    ]
    title = pgettext("sheet of attendance by day", "Days")
    return Sheet(title, headers, [_build_day_cells(row) for row in rows_by_lesson])


def _build_day_cells(row: RecordedDay) -> list[CellValue]:
    return [
        row.day.date,
        row.day.class_name,
        row.student_label,
        format_day_status(row.day),
        get_local_time(row.day.arrived_at),
        get_local_time(row.day.left_at),
        row.day.note or None,
        row.author_name,
        format_kiosk_use(row.day),
    ]
