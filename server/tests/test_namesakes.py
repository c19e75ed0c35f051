import io
from datetime import date

import pytest
from openpyxl import load_workbook

from codetrail.attendance.tests.actions import post_absence_report
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.conversations.tests.actions import send_parent_message
from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_request
from codetrail.notices.tests.factories import NoticeFactory
from codetrail.privacy.tests.deletion_helpers import request_deletion
from codetrail.scheduling.tests.factories import EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory


@pytest.fixture
def lesson(course_class):
    return LessonFactory(course_class=course_class)


@pytest.fixture
def namesake(academy, course_class, enrollment):
    student = StudentFactory(academy=academy, name="Mina Park", birth_date=date(2014, 9, 21))
    EnrollmentFactory(student=student, course_class=course_class)
    return student


@pytest.mark.parametrize("path", ["/today", "/grading", "/students", "/classes/{class_id}"])
def test_staff_list_distinguishes_namesakes(admin_client, lesson, namesake, path):
    response = admin_client.get(path.format(class_id=lesson.course_class_id))

    assert "Mina Park (2014)" in response.text
    assert "Mina Park (2016)" in response.text


def test_attendance_history_distinguishes_a_namesake(admin_client, namesake):
    response = admin_client.get(f"/students/{namesake.id}/attendance/history")

    assert response.json()["student_name"] == "Mina Park (2014)"


def test_timetable_preview_distinguishes_namesakes(admin_client, lesson, namesake):
    response = admin_client.put(f"/classes/{lesson.course_class_id}/archive?preview=true")

    [effect] = response.json()["timetable_change"]["effects"]
    assert effect["student_names"] == ["Mina Park (2014)", "Mina Park (2016)"]


def test_readership_distinguishes_a_namesake(admin_client, academy, parent, namesake):
    response = admin_client.get(f"/notices/{NoticeFactory(academy=academy).id}/readership")

    assert response.json()["unread_guardians"][0]["child_names"] == ["Mina Park (2016)"]


def test_attendance_export_distinguishes_namesakes(admin_client, lesson, student, namesake):
    for attendee in [student, namesake]:
        AttendanceFactory(student=attendee, lesson=lesson)

    response = admin_client.get("/attendance/workbook", {"month": "2026-06"})

    sheet = load_workbook(io.BytesIO(response.getvalue()))["Days"]
    assert [cell.value for cell in sheet["C"]] == [
        "Student",
        "Mina Park (2014)",
        "Mina Park (2016)",
    ]


@pytest.mark.parametrize(
    ("birth_date", "expected_names"),
    [
        (date(2016, 9, 21), {"Mina Park (14 March 2016)", "Mina Park (21 September 2016)"}),
        (date(2016, 3, 14), {"Mina Park (#1)", "Mina Park (#2)"}),
    ],
)
def test_namesakes_of_one_year_are_distinguished(admin_client, student, birth_date, expected_names):
    StudentFactory(academy=student.academy, name="Mina Park", birth_date=birth_date)

    assert {
        row["name"] for row in admin_client.get("/students").json()["results"]
    } == expected_names


def test_student_of_another_academy_is_no_namesake(admin_client, student):
    StudentFactory(name="Mina Park")

    assert admin_client.get("/students").json()["results"][0]["name"] == "Mina Park"


def test_absence_report_push_distinguishes_a_namesake(
    parent_client, teacher, student, lesson, namesake
):
    post_absence_report(parent_client, student, [lesson])

    assert teacher.notifications.get().title == "Mina Park (2016) will be away"


def test_message_push_distinguishes_a_namesake(parent, teacher, student, namesake):
    send_parent_message(parent, student)

    assert teacher.notifications.get().title == "New message about Mina Park (2016)"


def test_meeting_request_push_distinguishes_a_namesake(parent_client, teacher, student, namesake):
    post_request(parent_client, MeetingSlotFactory(teacher=teacher), student)

    assert teacher.notifications.get().title == "Meeting request about Mina Park (2016)"


def test_meeting_push_reveals_no_namesake_to_the_guardian(
    admin_client, teacher, parent, student, namesake
):
    MeetingFactory(teacher=teacher, parent=parent, student=student)

    admin_client.put(f"/students/{student.id}/archive")

    assert [user.notifications.get(type="meeting").title for user in [teacher, parent]] == [
        "Meeting about Mina Park (2016) cancelled",
        "Meeting about Mina Park cancelled",
    ]


def test_deletion_request_distinguishes_a_namesake(admin_client, parent_client, student, namesake):
    request_deletion(parent_client, student)

    [request] = admin_client.get("/deletion-requests").json()

    assert (request["subject_label"], request["subject_name"]) == ("Mina Park (2016)", "Mina Park")
