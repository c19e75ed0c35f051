"""Builds an Excel workbook as an HTTP response."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from io import BytesIO
from unicodedata import east_asian_width

from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from openpyxl import Workbook
from openpyxl.cell.cell import TYPE_STRING, Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

WORKBOOK_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# The `responses` argument of extend_schema for a view that returns a workbook.
WORKBOOK_RESPONSES = {(200, WORKBOOK_CONTENT_TYPE): OpenApiTypes.BINARY}

COLUMN_PADDING = 3
MAX_COLUMN_WIDTH = 60
NUMBER_FORMATS: dict[type, str] = {date: "yyyy-mm-dd", time: "hh:mm", datetime: "yyyy-mm-dd hh:mm"}
INVALID_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

CellValue = str | int | float | date | time | datetime | None


@dataclass(frozen=True)
class Sheet:
    # Excel allows 31 characters and none of \ / ? * [ ] :
    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def build_workbook(sheets: Sequence[Sheet]) -> bytes:
    """Timestamps are written in the active time zone."""
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    for sheet in sheets:
        _write_sheet(workbook.create_sheet(sheet.title), sheet)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def build_workbook_response(*, file_name: str, sheets: Sequence[Sheet]) -> HttpResponse:
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        build_workbook(sheets),
        content_type=WORKBOOK_CONTENT_TYPE,
        headers={"Content-Disposition": disposition},
    )


def get_local_time(timestamp: datetime | None) -> time | None:
    """Return the time of day of `timestamp` in the active time zone, as a cell value."""
    return timezone.localtime(timestamp).time().replace(microsecond=0) if timestamp else None


def _write_sheet(worksheet: Worksheet, sheet: Sheet) -> None:
    for row in [sheet.headers, *sheet.rows]:
        worksheet.append([_build_cell(worksheet, value) for value in row])
    for header_cell in worksheet[1]:
        header_cell.font = Font(bold=True)
    worksheet.freeze_panes = "A2"
    for column_number, values in enumerate(worksheet.iter_cols(values_only=True), start=1):
        width = min(max(map(_measure_width, values)), MAX_COLUMN_WIDTH) + COLUMN_PADDING
        worksheet.column_dimensions[get_column_letter(column_number)].width = width


def _build_cell(worksheet: Worksheet, value: CellValue) -> Cell:
    if isinstance(value, str):
        return _build_text_cell(worksheet, value)
    if isinstance(value, datetime):
        value = timezone.make_naive(value)
    cell = WriteOnlyCell(worksheet)
    cell.value = value
    cell.number_format = NUMBER_FORMATS.get(type(value), "General")
    return cell


def _build_text_cell(worksheet: Worksheet, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, INVALID_XML_CHARACTERS.sub("\ufffd", text))
    # openpyxl infers a formula from "=1+1" and an error from "#N/A".
    cell.data_type = TYPE_STRING
    if _measure_width(text) > MAX_COLUMN_WIDTH or "\n" in text:
        cell.alignment = Alignment(wrap_text=True)
    return cell


def _measure_width(value: object) -> int:
    """Return the width of `value` in characters, of which East Asian ones count twice."""
    return sum(2 if east_asian_width(character) == "W" else 1 for character in str(value))
