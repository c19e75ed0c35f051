from codetrail.students.tests.contact_requests import put_guardian_phone
from codetrail.students.tests.factories import (
    CareNoteFactory,
    ContactFactory,
    create_consented_parent,
)
from tests.clients import create_client
from tests.upgrade.observations import get_workbook


def test_own_number_is_exported(parent_client, student):
    put_guardian_phone(parent_client, "01012345678")

    overview = get_workbook(parent_client, f"/students/{student.id}/export")["Overview"]

    assert {"Item": "Your phone number", "Value": "010-1234-5678"} in overview


def test_other_numbers_and_the_note_leave_the_export_unchanged(parent_client, student):
    expected_workbook = get_workbook(parent_client, f"/students/{student.id}/export")
    ContactFactory(student=student)
    CareNoteFactory(student=student)
    put_guardian_phone(create_client(create_consented_parent(student)))

    assert get_workbook(parent_client, f"/students/{student.id}/export") == expected_workbook
