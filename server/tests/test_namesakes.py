import io
from datetime import date

import pytest
from openpyxl import load_workbook

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.notices.tests.factories import NoticeFactory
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
