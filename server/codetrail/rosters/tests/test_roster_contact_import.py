import pytest

from codetrail.rosters.tests.roster_requests import list_row_values, post_import
from codetrail.students.models import Contact
from codetrail.students.tests.contact_requests import delete_contact, put_contact
from codetrail.students.tests.factories import ContactFactory

HEADER = "Name,DOB,Mother,Mother phone\n"
ROSTER = f"{HEADER}Mina Park,2016-03-14,Grace Park,010-1234-5678"


def list_numbers():
    return list(Contact.objects.values_list("phone_number", flat=True))


def set_timezone(academy, timezone_name):
    academy.timezone = timezone_name
    academy.save()


@pytest.fixture
def imported_contact(admin_client):
    post_import(admin_client, ROSTER)
    return Contact.objects.get()


@pytest.fixture
def local_contact(admin_client, academy):
    set_timezone(academy, "UTC")
    post_import(admin_client, ROSTER)
    return Contact.objects.get()


def test_contact_of_a_new_student_is_stored(imported_contact):
    assert (imported_contact.name, imported_contact.relation, imported_contact.phone_number) == (
        "Grace Park",
        "Mother",
        "+821012345678",
    )


def test_new_number_of_a_stored_student_is_a_change(admin_client, student):
    assert list_row_values(admin_client, ROSTER, "status") == ["changed"]


def test_stored_number_in_another_format_is_no_change(admin_client, imported_contact):
    roster = ROSTER.replace("010-1234-5678", "+82 10 1234 5678")

    assert list_row_values(admin_client, roster, "status") == ["existing"]


def test_repeated_import_keeps_an_edited_name(admin_client, imported_contact):
    put_contact(admin_client, imported_contact, name="Eunhye Park")

    post_import(admin_client, ROSTER, row_numbers="2")

    assert Contact.objects.get().name == "Eunhye Park"


def test_repeated_import_does_not_restore_a_corrected_number(admin_client, imported_contact):
    put_contact(admin_client, imported_contact, phone_number="010-2345-6789")

    post_import(admin_client, ROSTER, row_numbers="2")

    assert list_numbers() == ["+821023456789"]


def test_removed_number_is_named_instead_of_added(admin_client, imported_contact):
    delete_contact(admin_client, imported_contact)

    assert list_row_values(admin_client, ROSTER, "warnings") == [
        ["010-1234-5678 was removed. You can add it on the student’s page."]
    ]


def test_number_in_two_rows_of_a_student_is_stored_once(admin_client):
    post_import(admin_client, f"{ROSTER}\nMina Park,2016-03-14,,01012345678")

    assert list_numbers() == ["+821012345678"]


def test_siblings_each_get_the_number(admin_client):
    post_import(admin_client, f"{ROSTER}\nJun Park,2018-07-02,Grace Park,010-1234-5678")

    assert list_numbers() == ["+821012345678"] * 2


def test_number_beyond_the_limit_is_named(admin_client, student):
    ContactFactory.create_batch(4, student=student)

    assert list_row_values(admin_client, ROSTER, "warnings") == [
        ["010-1234-5678 is left out: the limit is 4 contacts."]
    ]


def test_rows_of_a_student_share_the_limit(admin_client):
    lines = [f"Mina Park,2016-03-14,,010-1234-567{index}" for index in range(5)]

    post_import(admin_client, HEADER + "\n".join(lines))

    assert len(list_numbers()) == 4


def test_academy_without_a_country_imports_a_number_as_typed(local_contact):
    assert local_contact.phone_number == "010-1234-5678"


def test_local_number_with_other_separators_is_no_change(admin_client, local_contact):
    roster = ROSTER.replace("010-1234-5678", "(010) 1234 5678")

    assert list_row_values(admin_client, roster, "status") == ["existing"]


def test_removed_local_number_is_not_added_again(admin_client, local_contact):
    delete_contact(admin_client, local_contact)

    post_import(admin_client, ROSTER.replace("010-1234-5678", "010 1234 5678"), row_numbers="2")

    assert list_numbers() == []


def test_local_number_is_not_added_again_with_a_country(admin_client, academy, local_contact):
    set_timezone(academy, "Asia/Seoul")

    assert list_row_values(admin_client, ROSTER, "status") == ["existing"]


def test_numeric_cell_is_ambiguous_without_a_country(admin_client, academy):
    set_timezone(academy, "UTC")
    roster = ROSTER.replace("010-1234-5678", "1012345678")

    [[warning]] = list_row_values(admin_client, roster, "warnings")

    assert "may have lost a leading zero" in warning
