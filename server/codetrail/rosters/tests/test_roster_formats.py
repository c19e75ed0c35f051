import unicodedata
from datetime import date

import pytest

from codetrail.rosters.tests.roster_requests import build_workbook, list_row_values, post_preview

CSV = (
    "Name,Birth date,School level,Class,Guardian e-mail\n"
    "Zoë Müller,2016-03-14,Elementary,Python Beginner A,anna@example.com\n"
    "Léo O'Brien,2013-07-02,Middle,,\n"
)
HEADER = ["Name", "Birth date", "School level", "Class", "Guardian e-mail"]
WORKBOOK_ROWS = [
    HEADER,
    ["Zoë Müller", date(2016, 3, 14), "Elementary", "Python Beginner A", "anna@example.com"],
    ["Léo O'Brien", date(2013, 7, 2), "Middle"],
]
EXPECTED_ROWS = [
    ("Zoë Müller", "2016-03-14", "elementary", ["Python Beginner A"], ["anna@example.com"]),
    ("Léo O'Brien", "2013-07-02", "middle", [], []),
]
VARIANTS = {
    "clean": CSV.encode(),
    "byte order mark": CSV.encode("utf-8-sig"),
    "Windows-1252": CSV.encode("cp1252"),
    "UTF-16 with tabs": CSV.replace(",", "\t").encode("utf-16"),
    "decomposed accents": unicodedata.normalize("NFD", CSV).encode(),
    "CRLF": CSV.replace("\n", "\r\n").encode(),
    "CR": CSV.replace("\n", "\r").encode(),
    "semicolons": CSV.replace(",", ";").encode(),
    "title and blank rows": f"Spring roster\n,,,,\nExported,2026-05-01\n{CSV},,,,\n\n".encode(),
    "spaces around cells": CSV.replace(",", " , ").encode(),
    "no-break spaces": CSV.replace(" ", "\u00a0").encode(),
    "repeated header": CSV.replace("Léo", ",".join(HEADER) + "\nLéo").encode(),
    "other letter case": CSV.replace("Python", "PYTHON").replace("anna@", "Anna@").encode(),
    "pasted cells": CSV.replace(",", "\t"),
    "workbook": build_workbook(Students=WORKBOOK_ROWS),
    "workbook with an offset": build_workbook(
        Students=[[], *([None, *row] for row in WORKBOOK_ROWS)]
    ),
    "workbook with notes first": build_workbook(Notes=[["Read me"]], Students=WORKBOOK_ROWS),
}


@pytest.mark.parametrize("variant_name", VARIANTS)
def test_variant_gives_the_rows_of_the_clean_file(admin_client, course_class, variant_name):
    rows = post_preview(admin_client, VARIANTS[variant_name]).json()["rows"]

    keys = ["name", "birth_date", "school_level", "added_class_names", "added_emails"]
    assert [tuple(row[key] for key in keys) for row in rows] == EXPECTED_ROWS


def test_korean_excel_file_is_decoded(admin_client):
    roster = "이름,생년월일\r\n박서준,2016. 3. 14.\r\n".encode("cp949")

    assert list_row_values(admin_client, roster, "name") == ["박서준"]


def test_row_numbers_count_title_and_blank_rows(admin_client):
    roster = "Spring roster\n\nName,DOB\nAva Chen,2016-03-14"

    assert list_row_values(admin_client, roster, "number") == [4]


def test_first_and_last_name_columns_are_joined(admin_client):
    roster = "Surname,First name,DOB\nChen,Ava,2016-03-14"

    assert list_row_values(admin_client, roster, "name") == ["Ava Chen"]


@pytest.mark.parametrize(
    "cells",
    [
        "a@example.com,b@example.com",
        '"a@example.com, b@example.com",',
        "a@example.com / b@example.com,n/a",
        "Ann Lee <a@example.com>; Bo <b@example.com>,a@example.com",
    ],
)
def test_row_can_have_several_guardian_emails(admin_client, cells):
    roster = f"Name,DOB,Mother's e-mail,Parent 2 email\nAva Chen,2016-03-14,{cells}"

    assert list_row_values(admin_client, roster, "added_emails") == [
        ["a@example.com", "b@example.com"]
    ]


def test_plain_email_column_is_ignored_beside_a_guardian_column(admin_client):
    roster = "Name,DOB,Email,Parent email\nAva Chen,2016-03-14,ava@example.com,wei@example.com"

    assert list_row_values(admin_client, roster, "added_emails") == [["wei@example.com"]]


def test_unknown_titles_are_returned_for_assignment(admin_client):
    preview = post_preview(admin_client, "Nombre,Nacimiento\nAva Chen,2016-03-14").json()

    assert [
        (column["title"], column["sample"], column["field"]) for column in preview["columns"]
    ] == [
        ("Nombre", "Ava Chen", "ignored"),
        ("Nacimiento", "2016-03-14", "ignored"),
    ]


def test_assigned_fields_replace_the_recognized_ones(admin_client):
    roster = "Name,Kid,DOB\nWei Chen,Ava Chen,2016-03-14"

    names = list_row_values(
        admin_client, roster, "name", column_fields=["ignored", "name", "birth_date"]
    )

    assert names == ["Ava Chen"]


def test_first_row_without_a_header_is_reported_even_if_its_date_is_missing(admin_client):
    roster = "Ava Chen\t\nLeo Kim\t2016-03-14"

    statuses = list_row_values(admin_client, roster, "status", column_fields=["name", "birth_date"])

    assert statuses == ["invalid", "new"]


def test_every_roster_sheet_is_offered(admin_client):
    roster = build_workbook(Monday=WORKBOOK_ROWS, Notes=[["Read me"]], Friday=WORKBOOK_ROWS)

    assert post_preview(admin_client, roster).json()["sheet_names"] == ["Monday", "Friday"]


def test_chosen_sheet_is_read(admin_client):
    roster = build_workbook(Monday=WORKBOOK_ROWS, Friday=[HEADER, ["Ava Chen", "2016-03-14"]])

    assert list_row_values(admin_client, roster, "name", sheet_name="Friday") == ["Ava Chen"]


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_commas_on_more_lines_are_not_the_delimiter(admin_client, delimiter):
    roster = "Maple Academy, Seoul\nName (last, first);DOB\nChen, Ava;14.03.2016"

    names = list_row_values(admin_client, roster.replace(";", delimiter), "name")

    assert names == ["Ava Chen"]
