from uuid import uuid4

import pytest

from codetrail.students.models import Contact
from codetrail.students.tests.contact_requests import (
    delete_contact,
    fetch_contact_values,
    fetch_profile,
    post_contact,
    put_contact,
)
from codetrail.students.tests.factories import ContactFactory
from tests.concurrency import run_concurrently
from tests.corruption import corrupt_row
from tests.database import select_visible_ids


@pytest.fixture
def contact(student):
    return ContactFactory(student=student)


def test_number_is_shown_in_the_national_format(teacher_client, student):
    post_contact(teacher_client, student, phone_number="+82 10 1234 5678")

    assert fetch_contact_values(teacher_client, student, "phone_number") == ["010-1234-5678"]


def test_number_is_dialled_with_its_country_code(teacher_client, student):
    post_contact(teacher_client, student, phone_number="010-1234-5678")

    assert fetch_contact_values(teacher_client, student, "call_url") == ["tel:+821012345678"]


def test_local_number_with_other_separators_is_a_duplicate(teacher_client, academy, student):
    academy.timezone = "UTC"
    academy.save()
    post_contact(teacher_client, student, phone_number="010-1234-5678")

    response = post_contact(teacher_client, student, phone_number="010 1234 5678")

    assert response.json()["code"] == "duplicate_contact"


def test_invalid_number_is_refused_with_an_example(teacher_client, student):
    response = post_contact(teacher_client, student, phone_number="1234")

    assert response.json()["fields"]["phone_number"].startswith("Enter a number like 010-")


def test_contact_needs_a_name_or_a_relation(teacher_client, student):
    response = post_contact(teacher_client, student, name="", relation="")

    assert response.json()["fields"] == {"name": "Enter a name or a relation."}


def test_fifth_contact_is_refused(teacher_client, student):
    ContactFactory.create_batch(4, student=student)

    response = post_contact(teacher_client, student)

    assert (response.json()["code"], student.contacts.count()) == ("too_many_contacts", 4)


def test_profile_reports_a_full_list(teacher_client, student):
    ContactFactory.create_batch(4, student=student)

    assert fetch_profile(teacher_client, student)["can_add_contact"] is False


def test_retry_of_the_fourth_contact_succeeds(teacher_client, student):
    ContactFactory.create_batch(3, student=student)
    contact_id = uuid4()
    post_contact(teacher_client, student, id=contact_id)

    response = post_contact(teacher_client, student, id=contact_id)

    assert (response.status_code, student.contacts.count()) == (201, 4)


@pytest.mark.usefixtures("transactional_db")
def test_simultaneous_additions_stay_within_the_limit(admin_client, teacher_client, student):
    ContactFactory.create_batch(3, student=student)

    run_concurrently(
        [
            lambda: post_contact(admin_client, student, phone_number="010-1234-5678"),
            lambda: post_contact(teacher_client, student, phone_number="010-2345-6789"),
        ]
    )

    assert student.contacts.count() == 4


def test_second_contact_with_the_same_number_is_refused(teacher_client, student):
    post_contact(teacher_client, student, phone_number="010-1234-5678")

    response = post_contact(teacher_client, student, phone_number="01012345678")

    assert (response.json()["code"], student.contacts.count()) == ("duplicate_contact", 1)


def test_edit_to_the_number_of_another_contact_is_refused(teacher_client, student, contact):
    post_contact(teacher_client, student, phone_number="010-1234-5678")

    response = put_contact(teacher_client, contact, phone_number="010-1234-5678")

    assert response.json()["code"] == "duplicate_contact"


def test_edit_of_a_removed_contact_names_the_cause(teacher_client, contact):
    delete_contact(teacher_client, contact)

    response = put_contact(teacher_client, contact)

    assert response.json()["message"] == "This contact has been removed."


def test_older_screen_does_not_remove_an_edited_contact(admin_client, teacher_client, contact):
    put_contact(admin_client, contact, name="Joon Park")

    assert delete_contact(teacher_client, contact).json()["code"] == "edit_conflict"


def test_contact_with_the_name_of_a_guardian_has_the_app(teacher_client, student, parent):
    ContactFactory(student=student, name=parent.display_name.upper())

    assert fetch_contact_values(teacher_client, student, "has_app") == [True]


def test_unreadable_number_cannot_be_called(teacher_client, student, contact):
    corrupt_row(contact, "phone_number")

    assert fetch_contact_values(teacher_client, student, "call_url") == [None]


def test_contacts_do_not_prevent_deleting_an_unused_student(admin_client, student, contact):
    put_contact(admin_client, contact, phone_number="010-2345-6789")

    assert admin_client.post(f"/students/{student.id}/deletion").status_code == 204


def test_row_security_hides_contacts_from_a_guardian(parent, contact):
    assert select_visible_ids(parent, Contact) == set()


@pytest.mark.usefixtures("parent_client")
def test_new_contact_is_emitted_only_to_staff(teacher_client, teacher, student, emitted_events):
    post_contact(teacher_client, student)

    assert [event.user_ids for event in emitted_events] == [{teacher.id}]
