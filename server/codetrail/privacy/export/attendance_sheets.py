from datetime import date

from django.utils.dates import WEEKDAYS_ABBR
from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from codetrail.attendance.days import format_day_status, format_kiosk_use
from codetrail.attendance.selectors.days import list_attendance_days
from codetrail.core.workbooks import CellValue, Sheet, get_local_time
from codetrail.kiosks.selectors.student_numbers import find_student_number
from codetrail.scheduling.models import BookingKind
from codetrail.students.models import Student


def build_class_sheet(student: Student) -> Sheet:
    enrollments = student.enrollments.order_by("started_at").values_list(
        "course_class__name",
        "course__title",
        "course_class__teacher__display_name",
        "started_at",
        "ended_at",
        "weekdays",
    )
    rows = [
        (class_name, title, teacher_name, started_at, ended_at, _format_weekdays(weekdays))
        for class_name, title, teacher_name, started_at, ended_at, weekdays in enrollments
    ]
    headers = [
        _("Class"),
        _("Course"),
        _("Teacher"),
        pgettext("start date", "From"),
        _("Until"),
        pgettext("days of the week", "Days"),
    ]
    return Sheet(_("Classes"), headers, rows)


def build_archive_sheet(student: Student) -> Sheet:
    rows = student.archive_periods.order_by("archived_on").values_list("archived_on", "restored_on")
    return Sheet(_("Time away"), [_("Left the academy"), _("Returned")], list(rows))


def build_booking_sheet(student: Student) -> Sheet:
    bookings = student.bookings.order_by("lesson__starts_at").values_list(
        "lesson__date", "lesson__course_class__name", "kind", "original_lesson__date"
    )
    rows = [
        (lesson_date, class_name, str(BookingKind(kind).label), original_date)
        for lesson_date, class_name, kind, original_date in bookings
    ]
    return Sheet(_("Booked lessons"), [_("Date"), _("Class"), _("Kind"), _("Instead of")], rows)


def build_attendance_sheet(student: Student) -> Sheet:
    days = list_attendance_days(student_id=student.id, start_date=date.min, end_date=date.max)
    rows: list[list[CellValue]] = [
        [
            day.date,
            day.class_name,
            format_day_status(day),
            get_local_time(day.arrived_at),
            get_local_time(day.left_at),
            day.note,
            format_kiosk_use(day),
        ]
        for day in days
        if day.status is not None
    ]
    headers = [
        _("Date"),
        _("Class"),
        _("Status"),
        pgettext("time of arrival", "Arrived"),
        pgettext("time of departure", "Left"),
        _("Note"),
        _("Kiosk"),
    ]
    return Sheet(_("Attendance"), headers, rows)


def build_student_number_sheet(student: Student) -> Sheet:
    return Sheet(_("Student number"), [_("Number")], [[find_student_number(student=student)]])


def _format_weekdays(weekdays: list[int] | None) -> str:
    if weekdays is None:
        return _("All of the class’s days")
    return ", ".join(str(WEEKDAYS_ABBR[weekday - 1]) for weekday in weekdays)
