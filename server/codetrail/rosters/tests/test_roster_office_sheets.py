import pytest

from codetrail.rosters.tests.roster_requests import (
    build_workbook,
    list_row_values,
    post_import,
    post_preview,
)
from codetrail.scheduling.tests.factories import CourseClassFactory
from codetrail.students.models import Student

OFFICE_SHEET = """#,Student,DOB,Class,Parent e-mail
,Afternoon classes,,,
1,Ava Chen,2016-05-02,"Scratch, UI/UX Club",wei@example.com/lan@example.com
2,Leo Kim,2014-10-30,Scratch,no e-mail
3,Noa Levi,2015-02-17,Scratch,tal@example.com (aunt)
4,Ian Roe,,Scratch,roe@example.com
5,,,,
,Total: 4 students,,,
"""


@pytest.fixture(autouse=True)
def _create_classes(course):
    for name in ["Scratch", "UI/UX Club"]:
        CourseClassFactory(course=course, name=name)


def test_rows_that_are_not_students_are_listed(admin_client):
    rows = post_preview(admin_client, OFFICE_SHEET).json()["rows"]

    assert [(row["status"], row["name"]) for row in rows if row["status"] != "new"] == [
        ("skipped", "Afternoon classes"),
        ("invalid", "Ian Roe"),
        ("skipped", "5"),
        ("skipped", "Total: 4 students"),
    ]


def test_valid_rows_are_imported(admin_client):
    post_import(admin_client, OFFICE_SHEET)

    assert {
        student.name: (student.enrollments.count(), student.invitations.count())
        for student in Student.objects.all()
    } == {"Ava Chen": (2, 2), "Leo Kim": (1, 0), "Noa Levi": (1, 1)}


def test_column_sample_is_not_a_heading(admin_client):
    assert post_preview(admin_client, OFFICE_SHEET).json()["columns"][1]["sample"] == "Ava Chen"


@pytest.mark.parametrize("line", ["합계,1명,", "Total,1,", ",총 1명,", ",Subtotal,1"])
def test_total_is_skipped(admin_client, line):
    roster = f"번호,성명,생년월일\n1,박서준,2016.05.02.\n{line}"

    assert list_row_values(admin_client, roster, "status") == ["new", "skipped"]


def test_null_cells_of_a_database_export_are_blank(admin_client):
    roster = "Name,DOB,Class,Parent email\nAva,2016-05-02,NULL,NULL\nLeo,2014-10-30,\\N,\\N"

    assert list_row_values(admin_client, roster, "warnings") == [[], []]


@pytest.mark.parametrize(
    "header",
    [
        "Name (parent),Name (child),DOB,Email (student),Email (parent),Mom Email",
        "Name [guardian],Name,DOB,Student e-mail,Parent/Guardian email (work),E-mail of mother",
        "이름(보호자),이름(학생),생년월일,이메일(학생),이메일(보호자),어머니 이메일",
    ],
)
def test_qualified_titles_separate_the_child_from_the_guardians(admin_client, header):
    line = "Wei Chen,Ava Chen,2016-05-02,ava@example.com,wei@example.com,lan@example.com"

    [row] = post_preview(admin_client, f"{header}\n{line}").json()["rows"]

    assert (row["name"], row["added_emails"]) == (
        "Ava Chen",
        ["wei@example.com", "lan@example.com"],
    )


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("First name,Last name,Child name,DOB", "Wei,Lin,Ava Chen"),
        ("Name,Child,DOB", "Wei Lin,Ava Chen"),
        ("First,Last,Student first name,Student last name,DOB", "Wei,Lin,Ava,Chen"),
        ("Child's first name,Last name,DOB", "Ava,Chen"),
        ("Name (emergency contact),Name,DOB", "Wei Lin,Ava Chen"),
        ("Student #,Student,DOB", "1001,Ava Chen"),
        ("Name - child,DOB,Date of birth - child", "Ava Chen,1985-01-20"),
    ],
)
def test_columns_of_the_student_take_precedence(admin_client, titles, cells):
    [row] = post_preview(admin_client, f"{titles}\n{cells},2016-05-02").json()["rows"]

    assert (row["name"], row["birth_date"]) == ("Ava Chen", "2016-05-02")


@pytest.mark.parametrize("group_titles", ["Parent/Guardian,,Student details", "보호자,,학생"])
def test_merged_cells_above_the_header_qualify_its_titles(admin_client, group_titles):
    line = "Wei Chen,wei@example.com,Ava Chen,2016-05-02,ava@example.com"
    roster = f"{group_titles}\nName,Email,Name,DOB,Email\n{line}"

    [row] = post_preview(admin_client, roster).json()["rows"]

    assert (row["name"], row["added_emails"]) == ("Ava Chen", ["wei@example.com"])


def test_sheet_title_does_not_qualify_column_titles(admin_client):
    roster = "Parents\nName,DOB,Email\nAva Chen,2016-05-02,ava@example.com"

    assert list_row_values(admin_client, roster, "added_emails") == [[]]


def test_names_that_differ_in_punctuation_are_one_student(admin_client):
    post_import(admin_client, "Name,DOB\nSeo-jun Park,2016-05-02\nSeojun Park,2016-05-02")

    assert Student.objects.get().name == "Seo-jun Park"


@pytest.mark.parametrize("title", ["Email", "Contact e-mail", "Email (student or parent)", ""])
def test_addresses_of_an_unnamed_owner_need_confirmation(admin_client, title):
    roster = f"Name,DOB,{title}\nAva Chen,2016-05-02,ava@example.com"

    column = post_preview(admin_client, roster).json()["columns"][2]

    assert (column["field"], column["has_unattributed_emails"]) == ("ignored", True)


def test_confirmed_addresses_are_guardians(admin_client):
    roster = "Name,DOB,Email\nAva Chen,2016-05-02,wei@example.com"
    fields = ["name", "birth_date", "guardian_email"]

    emails = list_row_values(admin_client, roster, "added_emails", column_fields=fields)

    assert emails == [["wei@example.com"]]


def test_korean_template_has_numbered_classes_and_grades(admin_client):
    roster = build_workbook(
        Students=[
            ["학생이름", "학급1", "학급2", "학부모E_mail", "학년", "생년월일"],
            ["박서준", "Scratch", "UI/UX Club", "park@example.com", "초6", "2013-02-01"],
            ["김하은", "Scratch", None, None, "중1", "2013-12-01"],
        ]
    )

    rows = post_preview(admin_client, roster).json()["rows"]

    assert [
        (row["added_class_names"], row["school_level"], row["added_emails"]) for row in rows
    ] == [
        (["Scratch", "UI/UX Club"], "elementary", ["park@example.com"]),
        (["Scratch"], "middle", []),
    ]


@pytest.mark.parametrize("header", ["First name,Last name,DOB", "이름,성,생년월일"])
def test_hangul_family_name_comes_first(admin_client, header):
    assert list_row_values(admin_client, f"{header}\n서준,박,2016-05-02", "name") == ["박서준"]


@pytest.mark.parametrize(
    ("name", "swapped_name"),
    [("Ava Chen", "CHEN Ava"), ("Seo-jun Park", "Park Seo Jun"), ("박서준", "서준 박")],
)
def test_swapped_name_in_a_later_row_is_a_likely_duplicate(admin_client, name, swapped_name):
    roster = f"Name,DOB\n{name},2016-05-02\n{swapped_name},2016-05-02"

    rows = post_preview(admin_client, roster).json()["rows"]

    assert [(row["status"], row["warnings"]) for row in rows] == [
        ("new", []),
        ("doubtful", [f"Row 2 has {name}, born on the same day."]),
    ]


def test_swapped_name_above_the_stored_one_is_a_likely_duplicate(admin_client, student):
    roster = "Name,DOB\nPark Mina,2016-03-14\nMina Park,2016-03-14"

    assert list_row_values(admin_client, roster, "status") == ["doubtful", "existing"]


def test_twins_whose_names_are_anagrams_are_both_new(admin_client):
    roster = "Name,DOB\n김민서,2016-05-02\n김서민,2016-05-02"

    assert list_row_values(admin_client, roster, "status") == ["new", "new"]


def test_name_of_only_an_apostrophe_letter_is_previewed(admin_client):
    assert post_preview(admin_client, "Name,DOB\n\u02bb,2016-05-02").status_code == 200
