import pytest

from codetrail.students.models import CareNote
from codetrail.students.tests.contact_requests import fetch_profile, put_care_note
from codetrail.students.tests.factories import CareNoteFactory
from tests.database import select_visible_ids


@pytest.mark.usefixtures("parent")
def test_saved_note_is_on_the_profile(teacher_client, admin_client, student):
    put_care_note(teacher_client, student, "Peanut allergy.")

    assert fetch_profile(admin_client, student)["care_note"]["text"] == "Peanut allergy."


@pytest.mark.usefixtures("parent")
@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
def test_note_has_up_to_500_characters(teacher_client, student, length, expected_status):
    assert put_care_note(teacher_client, student, "땅" * length).status_code == expected_status


def test_note_of_a_child_under_14_needs_consent(teacher_client, student):
    response = put_care_note(teacher_client, student, "Peanut allergy.")

    assert response.json()["code"] == "consent_required"


def test_blank_text_deletes_the_note_without_consent(teacher_client, student):
    CareNoteFactory(student=student)

    put_care_note(teacher_client, student, " ")

    assert not CareNote.objects.exists()


def test_withdrawal_keeps_the_note(teacher_client, parent_client, student):
    CareNoteFactory(student=student, text="Peanut allergy.")

    parent_client.delete(f"/students/{student.id}/consent")

    assert fetch_profile(teacher_client, student)["care_note"]["text"] == "Peanut allergy."


def test_row_security_hides_the_note_from_a_guardian(parent, student):
    CareNoteFactory(student=student)

    assert select_visible_ids(parent, CareNote) == set()


@pytest.mark.usefixtures("parent_client")
def test_saved_note_is_emitted_only_to_staff(teacher_client, teacher, student, emitted_events):
    put_care_note(teacher_client, student, "Peanut allergy.")

    assert [event.user_ids for event in emitted_events] == [{teacher.id}]
