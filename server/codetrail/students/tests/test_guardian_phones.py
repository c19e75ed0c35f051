import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.students.models import GuardianPhone
from codetrail.students.tests.consent_requests import withdraw_consent
from codetrail.students.tests.contact_requests import fetch_contact_values, put_guardian_phone
from codetrail.students.tests.factories import (
    ContactFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.database import select_visible_ids, use_row_security_context


@pytest.fixture
def sibling(academy):
    return StudentFactory(academy=academy, name="Jun Park")


@pytest.fixture
def parent(student, sibling):
    return create_consented_parent(student, sibling)


@pytest.fixture(autouse=True)
def _give_number(parent_client):
    put_guardian_phone(parent_client, "01012345678")


def fetch_numbers(client, student):
    return fetch_contact_values(client, student, "phone_number")


def test_guardian_reads_the_own_number(parent_client):
    assert parent_client.get("/me").json()["phone_number"] == "010-1234-5678"


def test_changed_number_applies_to_every_child(parent_client, teacher_client, student, sibling):
    put_guardian_phone(parent_client, "010-2345-6789")

    numbers = [fetch_numbers(teacher_client, child) for child in (student, sibling)]

    assert numbers == [["010-2345-6789"], ["010-2345-6789"]]


def test_removed_number_is_deleted(parent_client):
    parent_client.delete("/me/phone-number")

    assert not GuardianPhone.objects.exists()


def test_number_is_listed_beside_four_contacts(teacher_client, student):
    ContactFactory.create_batch(4, student=student)

    assert fetch_contact_values(teacher_client, student, "has_app") == [True, *[False] * 4]


def test_response_does_not_depend_on_the_contacts(parent_client, student):
    expected_body = put_guardian_phone(parent_client, "010-2345-6789").json()
    parent_client.delete("/me/phone-number")
    ContactFactory.create_batch(3, student=student)
    ContactFactory(student=student, phone_number="+821023456789")

    assert put_guardian_phone(parent_client, "010-2345-6789").json() == expected_body


def test_contact_with_the_same_number_is_listed_once(teacher_client, student):
    ContactFactory(student=student, phone_number="+821012345678")

    assert fetch_contact_values(teacher_client, student, "has_app") == [True]


def test_unnamed_contact_shows_the_name_of_its_guardian(teacher_client, parent, student):
    ContactFactory(student=student, name="", phone_number="+821012345678")

    assert fetch_contact_values(teacher_client, student, "name") == [parent.display_name]


def test_removal_keeps_a_contact_with_the_same_number(parent_client, teacher_client, student):
    ContactFactory(student=student, phone_number="+821012345678")

    parent_client.delete("/me/phone-number")

    assert fetch_numbers(teacher_client, student) == ["010-1234-5678"]


def test_withdrawal_hides_the_number_for_one_child(parent_client, teacher_client, student, sibling):
    withdraw_consent(parent_client, student)

    numbers = [fetch_numbers(teacher_client, child) for child in (student, sibling)]

    assert numbers == [[], ["010-1234-5678"]]


def test_new_consent_shows_the_number_again(parent_client, teacher_client, student):
    withdraw_consent(parent_client, student)
    consent = {"guardian_name": "Grace Park", "text_version": 1}

    parent_client.post(f"/students/{student.id}/consent", consent)

    assert fetch_numbers(teacher_client, student) == ["010-1234-5678"]


def test_unlinking_takes_the_number_off_the_list(admin_client, student):
    admin_client.delete(f"/guardian-links/{student.guardian_links.get().id}")

    assert fetch_numbers(admin_client, student) == []


def test_row_security_hides_the_number_without_consent(parent_client, admin, student, sibling):
    withdraw_consent(parent_client, student)
    withdraw_consent(parent_client, sibling)

    assert select_visible_ids(admin, GuardianPhone) == set()


def test_row_security_hides_the_number_from_another_guardian(student):
    assert select_visible_ids(create_consented_parent(student), GuardianPhone) == set()


def test_row_security_hides_the_number_from_another_academy():
    assert select_visible_ids(UserFactory(role="admin"), GuardianPhone) == set()


def test_row_security_keeps_staff_from_changing_the_number(admin):
    with use_row_security_context(admin):
        assert GuardianPhone.objects.update(phone_number="+821023456789") == 0
