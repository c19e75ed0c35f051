from datetime import timedelta

from django.utils import timezone

from codetrail.attendance.tests.actions import build_version_fields
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory
from tests.permissions.route_case import ALL_ADMINS, OWN_STAFF, Caller, RouteCase, RouteInput

LESSON_PATH = "/lessons/{lesson_id}"
LESSON_STUDENT_PATH = "/lessons/{lesson_id}/students/{student_id}"
STUDENT_PATH = "/students/{student_id}"
LINKED_PARENT = {Caller.LINKED_PARENT}


def create_running_lesson(tenant):
    starts_at = timezone.now() - timedelta(minutes=30)
    return LessonFactory(course_class=tenant.course_class, starts_at=starts_at)


def create_attended_lesson(tenant):
    return AttendanceFactory(student=tenant.student, lesson=create_running_lesson(tenant)).lesson


def build_check_in_input(tenant):
    lesson = create_attended_lesson(tenant)
    return RouteInput(data={"student_id": tenant.student.id, "lesson_id": lesson.id})


def build_batch_input(tenant):
    data = {"student_ids": [tenant.student.id], "were_on_time": True}
    return RouteInput({"lesson_id": create_attended_lesson(tenant).id}, data)


def build_lesson_input(tenant):
    return RouteInput({"lesson_id": create_running_lesson(tenant).id})


def build_removal_input(tenant):
    lesson = create_attended_lesson(tenant)
    return RouteInput({"lesson_id": lesson.id}, build_version_fields(lesson.attendances))


def build_correction_input(tenant):
    data = {"class_id": tenant.course_class.id, "date": "2026-05-27", "status": "present"}
    return RouteInput(data=data)


def build_report_input(tenant):
    return RouteInput(data={"lesson_ids": [create_running_lesson(tenant).id], "reason": "Fever"})


def build_withdrawal_input(tenant):
    lesson = create_running_lesson(tenant)
    report = AbsenceReportFactory(parent=tenant.parent, student=tenant.student, lesson=lesson)
    return RouteInput({"report_id": report.id})


def build_answer_input(tenant):
    lesson = create_running_lesson(tenant)
    AttendanceFactory(student=tenant.student, lesson=lesson, status="absent")
    AbsenceReportFactory(parent=tenant.parent, student=tenant.student, lesson=lesson)
    return RouteInput(data={"lesson_ids": [lesson.id]})


ROUTE_CASES = [
    RouteCase("POST /attendance/arrive", OWN_STAFF, build_check_in_input),
    RouteCase("POST /attendance/leave", OWN_STAFF, build_check_in_input),
    RouteCase("GET /attendance/workbook", ALL_ADMINS),
    RouteCase(f"POST {LESSON_PATH}/arrivals", OWN_STAFF, build_batch_input),
    RouteCase(f"POST {LESSON_PATH}/arrivals/undo", OWN_STAFF, build_batch_input),
    RouteCase(f"POST {LESSON_PATH}/departures", OWN_STAFF, build_batch_input),
    RouteCase(f"POST {LESSON_PATH}/departures/undo", OWN_STAFF, build_batch_input),
    RouteCase(f"DELETE {LESSON_STUDENT_PATH}/attendance", OWN_STAFF, build_removal_input),
    RouteCase(f"POST {LESSON_STUDENT_PATH}/excuse", OWN_STAFF, build_lesson_input),
    RouteCase(f"POST {LESSON_STUDENT_PATH}/missing-alert", OWN_STAFF, build_lesson_input),
    RouteCase(f"GET {STUDENT_PATH}/attendance", OWN_STAFF | LINKED_PARENT),
    RouteCase(f"GET {STUDENT_PATH}/attendance/history", OWN_STAFF),
    RouteCase(f"POST {STUDENT_PATH}/attendance/history", OWN_STAFF, build_correction_input),
    RouteCase(f"GET {STUDENT_PATH}/absence-reports", LINKED_PARENT),
    RouteCase(f"POST {STUDENT_PATH}/absence-reports", LINKED_PARENT, build_report_input),
    RouteCase(f"POST {STUDENT_PATH}/absence-reports/decline", OWN_STAFF, build_answer_input),
    RouteCase(f"POST {STUDENT_PATH}/excuses", OWN_STAFF, build_answer_input),
    RouteCase(f"POST {STUDENT_PATH}/excuses/undo", OWN_STAFF, build_answer_input),
    RouteCase("DELETE /absence-reports/{report_id}", LINKED_PARENT, build_withdrawal_input),
]
