from datetime import date, datetime
from io import BytesIO

import pytest
from django.utils import timezone
from openpyxl import load_workbook

from codetrail.core.workbooks import Sheet, build_workbook_response


def build_worksheet(value):
    sheet = Sheet(title="Days", headers=["Value"], rows=[[value]])
    response = build_workbook_response(file_name="days.xlsx", sheets=[sheet])
    return load_workbook(BytesIO(response.content))["Days"]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=1+1}", "#N/A", "<r>a & b</r>", "https://example.com", "007", "홍길동"]
)
def test_text_stays_text(text):
    cell = build_worksheet(text)["A2"]

    assert (cell.value, cell.data_type) == (text, "s")


def test_characters_that_xml_forbids_are_replaced():
    assert build_worksheet("a\x07b\uffff")["A2"].value == "a\ufffdb\ufffd"


def test_date_is_a_date_cell():
    assert build_worksheet(date(2026, 6, 1))["A2"].value.date() == date(2026, 6, 1)


def test_timestamp_is_in_the_active_time_zone():
    with timezone.override("Asia/Seoul"):
        worksheet = build_worksheet(datetime.fromisoformat("2026-07-31T23:55Z"))

    assert worksheet["A2"].value.isoformat() == "2026-08-01T08:55:00"


def test_header_row_is_bold():
    assert build_worksheet(1)["A1"].font.bold


def test_header_row_is_frozen():
    assert build_worksheet(1).freeze_panes == "A2"


@pytest.mark.parametrize(
    ("text", "expected_width"), [("x" * 20, 23), ("홍길동", 9), ("x" * 500, 63)]
)
def test_column_fits_its_text(text, expected_width):
    assert int(build_worksheet(text).column_dimensions["A"].width) == expected_width
