"""Requests and job runs that the attendance tests share."""

from codetrail.attendance.selectors.history import calculate_attendance_version
from codetrail.attendance.tasks import run_cutoff
from codetrail.notifications.tests.pushes import run_delivery_tasks


def post_arrival(client, student, lesson=None):
    return client.post("/attendance/arrive", _build_check_in_body(student, lesson))


def post_departure(client, student, lesson=None):
    return client.post("/attendance/leave", _build_check_in_body(student, lesson))


def post_batch(client, path, lesson, students, **fields):
    body = {"student_ids": [student.id for student in students], **fields}
    return client.post(f"/lessons/{lesson.id}/{path}", body)


def post_excuse(client, student, lesson):
    return client.post(f"/lessons/{lesson.id}/students/{student.id}/excuse")


def post_missing_alert(client, student, lesson):
    return client.post(f"/lessons/{lesson.id}/students/{student.id}/missing-alert")


def post_correction(client, student, lesson, **fields):
    body = {"class_id": lesson.course_class_id, "date": lesson.date, **fields}
    rows = student.attendances.filter(
        lesson__course_class=lesson.course_class_id, lesson__date=body["date"]
    )
    path = f"/students/{student.id}/attendance/history"
    return client.post(path, build_version_fields(rows) | body)


def delete_record(client, student, lesson_id, **fields):
    query = build_version_fields(student.attendances.filter(lesson=lesson_id)) | fields
    path = f"/lessons/{lesson_id}/students/{student.id}/attendance"
    return client.delete(path, query_params=query)


def build_version_fields(attendances):
    attendance = attendances.first()
    return {"base_version": calculate_attendance_version(attendance)} if attendance else {}


def post_absence_report(client, student, lessons, reason="Family trip"):
    body = {"lesson_ids": [lesson.id for lesson in lessons], "reason": reason}
    return client.post(f"/students/{student.id}/absence-reports", body)


def post_report_answer(client, path, student, lessons):
    body = {"lesson_ids": [lesson.id for lesson in lessons]}
    return client.post(f"/students/{student.id}/{path}", body)


def fetch_month(client, student, month="2026-06"):
    return client.get(f"/students/{student.id}/attendance", {"month": month}).json()


def run_cutoff_job():
    run_cutoff.delay()
    run_delivery_tasks()


def list_statuses(student):
    rows = student.attendances.order_by("lesson__starts_at")
    return list(rows.values_list("status", flat=True))


def _build_check_in_body(student, lesson):
    if lesson is None:
        return {"student_id": student.id}
    return {"student_id": student.id, "lesson_id": lesson.id}
