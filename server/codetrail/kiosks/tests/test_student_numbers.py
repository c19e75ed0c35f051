from io import BytesIO
from uuid import uuid4

import pytest
from django.core.management import call_command
from django.utils import timezone
from openpyxl import load_workbook

from codetrail.administration.tests.request_bodies import STUDENT_FIELDS
from codetrail.kiosks.models import StudentNumber
from codetrail.kiosks.services.student_numbers import assign_student_numbers
from codetrail.kiosks.tests.actions import NUMBER, fetch_state
from codetrail.kiosks.tests.factories import StudentNumberFactory
from codetrail.rosters.tests.roster_requests import post_import
from codetrail.students.models import Student
from codetrail.students.tests.factories import StudentFactory
from tests.corruption import corrupt_row


def fetch_number(client, student_id):
    return client.get(f"/students/{student_id}").json()["student_number"]


def replace_number(client, student, replaced_number=NUMBER):
    response = client.post(f"/students/{student.id}/number", {"replaced_number": replaced_number})
    return response.json()["number"]


def post_student(client):
    return client.post("/students", {"id": uuid4(), **STUDENT_FIELDS}).json()["id"]


@pytest.fixture
def _fill_academy(academy, student_number):
    """Reach the largest number of students that 4 digits serve."""
    students = Student.objects.bulk_create(StudentFactory.build_batch(449, academy=academy))
    assign_student_numbers(academy_id=academy.id, students=students)


def test_new_student_gets_4_digits(admin_client):
    assert len(fetch_number(admin_client, post_student(admin_client))) == 4


def test_retried_creation_keeps_the_number(admin_client):
    student_id = post_student(admin_client)
    expected_number = fetch_number(admin_client, student_id)

    admin_client.post("/students", {"id": student_id, **STUDENT_FIELDS})

    assert fetch_number(admin_client, student_id) == expected_number


def test_imported_students_get_numbers(admin_client):
    roster = "Name,Birth date\nAva Chen,2016-01-02\nLeo Kim,2016-03-04"

    post_import(admin_client, roster, import_id=uuid4())

    assert StudentNumber.objects.count() == 2


@pytest.mark.usefixtures("_fill_academy")
def test_new_student_of_a_large_academy_gets_5_digits(admin_client):
    assert len(fetch_number(admin_client, post_student(admin_client))) == 5


@pytest.mark.usefixtures("_fill_academy")
def test_keypad_accepts_old_and_new_lengths(admin_client, kiosk_client):
    post_student(admin_client)

    keypad = kiosk_client.get("/kiosk/keypad").json()

    assert (keypad["min_digit_count"], keypad["max_digit_count"]) == (4, 5)


def test_two_academies_can_use_the_same_number(kiosk_client, lesson):
    StudentNumberFactory(student=StudentFactory(), number=NUMBER)

    assert fetch_state(kiosk_client) == "expected"


def test_number_does_not_prevent_deleting_an_unused_student(admin_client):
    response = admin_client.post(f"/students/{post_student(admin_client)}/deletion")

    assert response.status_code == 204


def test_teacher_reads_the_number(teacher_client, student, student_number):
    assert fetch_number(teacher_client, student.id) == "5724"


def test_guardian_reads_the_number(parent_client, student, student_number):
    assert parent_client.get("/me").json()["student_numbers"] == {str(student.id): "5724"}


def test_guardian_without_consent_reads_no_number(parent_client, parent, student_number):
    parent.consents.update(withdrawn_at=timezone.now())

    assert parent_client.get("/me").json()["student_numbers"] == {}


def test_export_has_the_number(parent_client, student, student_number):
    workbook = load_workbook(
        BytesIO(parent_client.get(f"/students/{student.id}/export").getvalue())
    )

    assert workbook["Student number"]["A2"].value == "5724"


def test_replaced_number_is_refused(teacher_client, kiosk_client, student, lesson):
    replace_number(teacher_client, student)

    assert fetch_state(kiosk_client) == "number_refused"


def test_replacement_is_accepted(teacher_client, kiosk_client, student, lesson):
    assert fetch_state(kiosk_client, replace_number(teacher_client, student)) == "expected"


def test_retried_replacement_changes_nothing(teacher_client, student, student_number):
    expected_number = replace_number(teacher_client, student)

    assert replace_number(teacher_client, student) == expected_number


@pytest.mark.usefixtures("parent_client", "student_number")
def test_replacement_is_emitted_to_the_guardian(teacher_client, student, parent, emitted_events):
    replace_number(teacher_client, student)

    assert [event.name for event in emitted_events if parent.id in event.user_ids] == [
        "student.changed"
    ]


def test_unreadable_number_is_null(teacher_client, student, student_number):
    corrupt_row(student_number)

    assert fetch_number(teacher_client, student.id) is None


def test_unreadable_number_can_be_replaced(teacher_client, student, student_number):
    corrupt_row(student_number)

    expected_number = replace_number(teacher_client, student, replaced_number=None)

    assert fetch_number(teacher_client, student.id) == expected_number


def test_number_is_accepted_after_secret_key_rotation(kiosk_client, lesson, settings):
    settings.SECRET_KEY = "rotated-secret-key"

    call_command("rehash_invitations")

    assert fetch_state(kiosk_client) == "expected"
