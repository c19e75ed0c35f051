import pytest

from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory
from codetrail.students.tests.factories import CareNoteFactory, ContactFactory


@pytest.fixture(autouse=True)
def lesson(student, parent, course_class, enrollment, time_machine):
    """The lesson of `student`, who has one contact, 20 minutes after its start."""
    time_machine.move_to("2026-06-01T16:20:00+09:00", tick=False)
    ContactFactory(student=student, phone_number="+821012345678")
    return LessonFactory(course_class=course_class)


def fetch_row(client):
    return client.get("/today").json()["lessons"][0]["students"][0]


def fetch_call_urls(client):
    return [entry["call_url"] for entry in fetch_row(client)["contacts"]]


def test_row_has_the_care_note(teacher_client, student):
    CareNoteFactory(student=student, text="Peanut allergy.")

    assert fetch_row(teacher_client)["care_note"] == "Peanut allergy."


def test_missing_student_has_contacts(teacher_client):
    assert fetch_call_urls(teacher_client) == ["tel:+821012345678"]


def test_absent_student_has_contacts(teacher_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="absent", arrived_at=None)

    assert fetch_call_urls(teacher_client) == ["tel:+821012345678"]


def test_present_student_has_no_contacts(teacher_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="present")

    assert fetch_row(teacher_client)["contacts"] is None
