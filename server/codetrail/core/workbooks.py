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
from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

WORKBOOK_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# The `responses` argument of extend_schema for a view that returns a workbook.
WORKBOOK_RESPONSES = {(200, WORKBOOK_CONTENT_TYPE): OpenApiTypes.BINARY}

COLUMN_PADDING = 3
MAX_COLUMN_WIDTH = 60
CELL_STYLES: dict[type, dict[str, object]] = {
    date: {"num_format": "yyyy-mm-dd"},
    time: {"num_format": "hh:mm"},
    datetime: {"num_format": "yyyy-mm-dd hh:mm"},
    str: {"text_wrap": True},
}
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
    content = BytesIO()
    # Without `in_memory`, each sheet passes through an unencrypted temporary file.
    with Workbook(content, {"in_memory": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet)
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


def _write_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.add_worksheet(sheet.title)
    worksheet.freeze_panes(1, 0)
    header_format = workbook.add_format({"bold": True})
    formats = {value_type: workbook.add_format(style) for value_type, style in CELL_STYLES.items()}
    for column_index, header in enumerate(sheet.headers):
        values = [_convert_value(row[column_index]) for row in sheet.rows]
        worksheet.write_string(0, column_index, header, header_format)
        _write_column(worksheet, column_index, values, formats)
        width = min(max(map(_measure_width, {header, *values})), MAX_COLUMN_WIDTH)
        worksheet.set_column(column_index, column_index, width + COLUMN_PADDING)


def _write_column(
    worksheet: Worksheet, column_index: int, values: list[CellValue], formats: dict[type, Format]
) -> None:
    texts = {value for value in values if isinstance(value, str)}
    text_formats = {text: formats[str] for text in texts if _needs_wrapping(text)}
    for row_index, value in enumerate(values, start=1):
        if isinstance(value, str):
            # `write` would infer a formula from "=1+1", and a link from a URL.
            worksheet.write_string(row_index, column_index, value, text_formats.get(value))
        elif value is not None:
            worksheet.write(row_index, column_index, value, formats.get(type(value)))


def _convert_value(value: CellValue) -> CellValue:
    if isinstance(value, str):
        return INVALID_XML_CHARACTERS.sub("\ufffd", value) or None
    return timezone.make_naive(value) if isinstance(value, datetime) else value


def _needs_wrapping(text: str) -> bool:
    return _measure_width(text) > MAX_COLUMN_WIDTH or "\n" in text


def _measure_width(value: object) -> int:
    """Return the width of `value` in characters, of which East Asian ones count twice."""
    text = str(value)
    if text.isascii():
        return len(text)
    return sum(2 if east_asian_width(character) == "W" else 1 for character in text)
