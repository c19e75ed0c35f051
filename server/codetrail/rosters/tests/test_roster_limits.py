import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from codetrail.rosters.tests.roster_requests import (
    build_numbered_roster,
    build_workbook,
    post_import,
)
from codetrail.students.models import Student

MEGABYTE = 1024 * 1024


def build_archive(member_name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, content)
    return output.getvalue()


def edit_workbook(workbook, old_xml, new_xml):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(workbook)) as source, ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).decode().replace(old_xml, new_xml))
    return output.getvalue()


def build_extended_workbook(tag, xml):
    """Return a workbook with `xml` at the end of its element `tag`."""
    return edit_workbook(build_workbook(Students=[["Name"]]), f"</{tag}>", f"{xml}</{tag}>")


REFUSED_FILES = {
    "over 5 MB": (b"a" * (5 * MEGABYTE + 1), "payload_too_large"),
    "expanding workbook": (
        build_archive("xl/sharedStrings.xml", "a" * 11 * MEGABYTE),
        "payload_too_large",
    ),
    "workbook with 6 MB of text": (
        build_workbook(Students=[["a" * 30_000]] * 200),
        "payload_too_large",
    ),
    "5,001 rows": (build_numbered_roster(range(5001)).encode(), "too_many_rows"),
    "text with 101 columns": (b"Name,DOB" + b"," * 99 + b"Class", "too_many_columns"),
    "workbook with 101 columns": (build_workbook(Students=[["a"] * 101]), "too_many_columns"),
    "11 million cells": (build_workbook(Students=[[None] * 16_000 + [0]] * 700), "too_many_cells"),
    "2.4 million empty cells in one row": (
        build_extended_workbook("row", "<c/>" * 2_400_000),
        "workbook_too_complex",
    ),
    "2.4 million empty cells in 150 rows": (
        build_extended_workbook("sheetData", f"<row>{'<c/>' * 16_000}</row>" * 150),
        "workbook_too_complex",
    ),
    "a million styles": (
        build_extended_workbook("cellXfs", "<xf/>" * 1_000_000),
        "workbook_too_complex",
    ),
    "1,000 sheets with one member": (
        build_extended_workbook("sheets", '<sheet name="Copy" sheetId="1" r:id="rId1"/>' * 1000),
        "workbook_too_complex",
    ),
    "51 sheets": (
        build_workbook(**{f"Sheet{index}": [] for index in range(51)}),
        "too_many_sheets",
    ),
    "image": (b"\x89PNG\r\n\x1a\n" + bytes(range(256)) * 8, "unreadable_file"),
    "Word document": (build_archive("word/document.xml", "<document/>"), "unreadable_file"),
    "truncated workbook": (build_workbook(Students=[["Name"]])[:500], "unreadable_file"),
    "letter": (b"Dear parents,\nthe new term starts soon.\n", "not_a_roster"),
    "price list": (b"Name,Price\nKeyboard,30\n", "not_a_roster"),
    "header only": (b"Name,Birth date\n", "empty_roster"),
    "blank lines": (b"\n\n", "empty_roster"),
}


@pytest.mark.parametrize("file_name", REFUSED_FILES)
def test_file_is_refused_with_its_cause(admin_client, file_name):
    content, expected_code = REFUSED_FILES[file_name]

    response = post_import(admin_client, content)

    assert (response.json()["code"], Student.objects.count()) == (expected_code, 0)


def test_roster_at_the_row_limit_is_imported(admin_client):
    post_import(admin_client, build_numbered_roster(range(5000)).encode())

    assert Student.objects.count() == 5000


def test_student_after_many_blank_rows_is_imported(admin_client):
    rows = [["Name", "DOB"], *[[]] * 30_000, ["Ava Chen", "2016-03-14"]]

    post_import(admin_client, build_workbook(Students=rows))

    assert Student.objects.get().name == "Ava Chen"


def test_trailing_blank_columns_do_not_count_toward_the_limit(admin_client):
    post_import(admin_client, "Name,DOB\nAva Chen,2016-03-14" + "," * 200)

    assert Student.objects.get().name == "Ava Chen"


def test_unclosed_quotation_mark_is_reported_with_its_row(admin_client):
    response = post_import(admin_client, 'Name,DOB,Note\nAva,2016-03-14,"shy\nLeo,2016-03-15,')

    assert response.json()["message"].startswith("We can’t split row 2 into cells.")


@pytest.mark.parametrize(
    "options",
    [
        {"column_fields": ["name"]},
        {"column_fields": ["name", "name"]},
        {"column_fields": ["name", "ignored"]},
        {"sheet_name": "Friday"},
    ],
)
def test_options_that_do_not_fit_the_roster_are_refused(admin_client, options):
    assert post_import(admin_client, "Name,DOB\nAva,2016-03-14", **options).status_code == 422
