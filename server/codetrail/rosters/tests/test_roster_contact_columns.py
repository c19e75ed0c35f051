import pytest

from codetrail.rosters.tests.roster_requests import build_workbook, list_row_values, post_preview

FIRST = "010-1234-5678"
SECOND = "010-2345-6789"


def build_roster(titles, cells):
    return f"Name,DOB,{titles}\nAva Chen,2016-05-02,{cells}"


def list_contacts(client, roster, **options):
    [contacts] = list_row_values(client, roster, "added_contacts", **options)
    return [(item["name"], item["relation"], item["phone_number"]) for item in contacts]


@pytest.mark.parametrize(
    ("title", "expected_relation"),
    [
        ("Parent phone", "Parent"),
        ("Parent/Guardian Phone #", "Parent"),
        ("Mother's mobile no.", "Mother"),
        ("Phone (father)", "Father"),
        ("Parent phone (required)", "Parent"),
        ("Emergency contact", "Emergency"),
        ("guardian_contact_number", "Guardian"),
        ("Home phone", ""),
        ("Tel.", ""),
        ("학부모전화번호", "학부모"),
        ("어머니 휴대폰", "어머니"),
        ("보호자 연락처(모)", "모"),
        ("부모님 H.P", "부모님"),
        ("연락처", ""),
    ],
)
def test_title_gives_the_relation(admin_client, title, expected_relation):
    contacts = list_contacts(admin_client, build_roster(title, FIRST))

    assert contacts == [("", expected_relation, FIRST)]


@pytest.mark.parametrize(
    "title", ["Student phone", "Phone (child)", "학생 연락처", "Teacher phone", "Number"]
)
def test_other_numbers_are_not_contacts(admin_client, title):
    assert list_contacts(admin_client, build_roster(title, FIRST)) == []


def test_unqualified_column_before_a_parent_column_is_the_students(admin_client):
    roster = build_roster("연락처,학부모 연락처", f"{FIRST},{SECOND}")

    assert list_contacts(admin_client, roster) == [("", "학부모", SECOND)]


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("Mother,Father,Mom phone,Dad phone", f"Lan Wu,Wei Chen,{FIRST},{SECOND}"),
        ("Mother,Phone,Father,Phone", f"Lan Wu,{FIRST},Wei Chen,{SECOND}"),
        (
            "Parent 1,Relation,Phone,Emergency contact,Emergency phone,Relationship to child",
            f'"Wu, Lan",Mother,{FIRST},Wei Chen,{SECOND},Father',
        ),
        (
            "보호자1 성명,보호자2 성명,관계1,관계2,연락처1,연락처2",
            f"Lan Wu,Wei Chen,Mother,Father,{FIRST},{SECOND}",
        ),
        ("Parent phone", f"Mother Lan Wu: {FIRST} / Father Wei Chen: {SECOND}"),
        ("Parent phone", f"{FIRST} Lan Wu (mother); {SECOND} Wei Chen (father)"),
    ],
)
def test_each_number_gets_its_own_name_and_relation(admin_client, titles, cells):
    assert list_contacts(admin_client, build_roster(titles, cells)) == [
        ("Lan Wu", "Mother", FIRST),
        ("Wei Chen", "Father", SECOND),
    ]


def test_name_is_not_given_to_the_number_of_another_person(admin_client):
    roster = build_roster("Parent name,Parent phone,Emergency phone", f"Lan Wu,{FIRST},{SECOND}")

    assert list_contacts(admin_client, roster)[1] == ("", "Emergency", SECOND)


def test_labelled_number_in_a_further_column_is_another_persons(admin_client):
    roster = build_roster("Mother,Mother phone,Other phone", f"Lan Wu,{FIRST},Dad {SECOND}")

    assert list_contacts(admin_client, roster)[1] == ("", "Dad", SECOND)


def test_label_of_an_invalid_number_is_not_given_to_another(admin_client):
    roster = build_roster("Parent phone", f"Dad {FIRST} / grandma 123456")

    assert list_contacts(admin_client, roster) == [("", "Dad", FIRST)]


def test_first_and_last_name_are_joined(admin_client):
    roster = build_roster("Parent last name,Parent first name,Mobile", f"Wu,Lan,{FIRST}")

    assert list_contacts(admin_client, roster) == [("Lan Wu", "Parent", FIRST)]


def test_merged_cells_say_whose_numbers_are_below(admin_client):
    line = f"Ava Chen,2016-05-02,{FIRST},Lan Wu,{SECOND}"
    roster = f"Student,,,Mother\nName,DOB,Phone,Name,Phone\n{line}"

    assert list_contacts(admin_client, roster) == [("Lan Wu", "Mother", SECOND)]


def test_assigned_columns_are_paired_by_position(admin_client):
    roster = build_roster("Móvil,Tutora,Fijo,Abuelo", f"{FIRST},Lan Wu,{SECOND},Wei Chen")
    fields = ["name", "birth_date", *["contact_phone", "contact_name"] * 2]

    contacts = list_contacts(admin_client, roster, column_fields=fields)

    assert contacts == [("Lan Wu", "", FIRST), ("Wei Chen", "", SECOND)]


@pytest.mark.parametrize("cell", ["Lan Wu", "lan12345678@example.com"])
def test_contact_column_without_numbers_is_not_imported(admin_client, cell):
    preview = post_preview(admin_client, build_roster("Parent contact", cell)).json()

    assert preview["columns"][2]["field"] == "ignored"


def test_numeric_cell_gets_its_leading_zero_back(admin_client):
    rows = [["학생이름", "생년월일", "학부모전화번호"], ["박서준", "2016-05-02", 1012345678]]

    assert list_contacts(admin_client, build_workbook(Students=rows)) == [("", "학부모", FIRST)]


@pytest.mark.parametrize(
    ("cell", "expected_warning"),
    [
        ("010-1234-56", "“010-1234-56” isn’t a phone number."),
        (f"{FIRST} / 010-2345-67", "“010-2345-67” isn’t a phone number."),
        ("1.01E+09", "“1.01E+09” has lost digits. Format the column as text and enter it again."),
    ],
)
def test_unusable_number_is_named(admin_client, cell, expected_warning):
    warnings = list_row_values(admin_client, build_roster("Parent phone", cell), "warnings")

    assert warnings == [[expected_warning]]
