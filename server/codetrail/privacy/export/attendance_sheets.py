from datetime import date

from codetrail.attendance.models import AttendanceStatus
from codetrail.attendance.selectors.days import list_attendance_days
from codetrail.core.workbooks import CellValue, Sheet, get_local_time
from codetrail.students.models import Student


def build_class_sheet(student: Student) -> Sheet:
    rows = student.enrollments.order_by("started_at").values_list(
        "course_class__name",
        "course_class__course__title",
        "course_class__teacher__display_name",
        "started_at",
        "ended_at",
    )
    return Sheet("Classes", ["Class", "Course", "Teacher", "From", "Until"], list(rows))


def build_attendance_sheet(student: Student) -> Sheet:
    days = list_attendance_days(student_id=student.id, start_date=date.min, end_date=date.max)
    rows: list[list[CellValue]] = [
        [
            day.date,
            day.class_name,
            "Closed" if day.is_cancelled else AttendanceStatus(day.status).label,
            get_local_time(day.arrived_at),
            get_local_time(day.left_at),
            day.note,
        ]
        for day in days
        if day.status is not None
    ]
    return Sheet("Attendance", ["Date", "Class", "Status", "Arrived", "Left", "Note"], rows)
