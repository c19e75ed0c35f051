import signal

import pytest

from codetrail.attendance.tests.factories import create_classmate
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from dev.processes import wait_until
from tests.faults.clients import record_attendance_events

pytestmark = pytest.mark.real_processes


def test_event_reaches_clients_of_both_web_processes(deployment, http_client, lesson, teacher):
    student_id = str(create_classmate(lesson.course_class).id)
    body = {"student_id": student_id, "lesson_id": str(lesson.id)}

    with (
        record_attendance_events(deployment.web_process.url, teacher) as first_events,
        record_attendance_events(deployment.start_web_process().url, teacher) as second_events,
    ):
        http_client.post("/attendance/arrive", json=body, timeout=60)
        wait_until(lambda: first_events and second_events)

    assert [event["student_id"] for event in first_events + second_events] == [student_id] * 2


def test_full_class_is_checked_in_while_redis_hangs(deployment, http_client, lesson):
    students = [create_classmate(lesson.course_class) for _ in range(MAX_STUDENTS_PER_CLASS)]
    body = {"student_ids": [str(student.id) for student in students], "were_on_time": False}
    deployment.redis_process.send_signal(signal.SIGSTOP)

    # The client raises after the app's timeout.
    response = http_client.post(f"/lessons/{lesson.id}/arrivals", json=body)

    assert [record["status"] for record in response.json()] == ["late"] * MAX_STUDENTS_PER_CLASS
