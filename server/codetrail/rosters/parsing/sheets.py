"""Reads a workbook, a delimited text file or pasted text into rows of text cells."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from datetime import datetime

import chardet
from openpyxl.reader.excel import ExcelReader

from codetrail.core.errors import ApiError
from codetrail.files.uploads import BYTES_PER_MEGABYTE
from codetrail.rosters.parsing.dates import parse_date
from codetrail.rosters.parsing.errors import (
    MalformedRowError,
    RosterTooLargeError,
    TooManyCellsError,
    TooManyColumnsError,
    TooManyRowsError,
    TooManySheetsError,
    UnreadableFileError,
)
from codetrail.rosters.parsing.text import clean_text, truncate_text
from codetrail.rosters.parsing.workbook_archive import WorkbookArchive

MAX_ROSTER_MEGABYTES = 5
MAX_ROSTER_SIZE = MAX_ROSTER_MEGABYTES * BYTES_PER_MEGABYTE
# A workbook's XML is larger than the text of its cells.
MAX_UNCOMPRESSED_SIZE = 2 * MAX_ROSTER_SIZE
MAX_STUDENT_ROW_COUNT = 5000
# The header and the title rows above it.
MAX_LEADING_ROW_COUNT = 20
MAX_SHEET_COUNT = 50
MAX_COLUMN_COUNT = 100
# Includes blank cells: formatting alone can extend a sheet to a million rows.
MAX_CELL_COUNT = 10_000_000

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = ["\t", ";", ","]
DELIMITER_SAMPLE_LINE_COUNT = 100


@dataclass(frozen=True)
class Row:
    # As a spreadsheet shows it: from 1, counting blank rows.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    name: str
    # Without blank rows.
    rows: list[Row]


@dataclass(frozen=True)
class Roster:
    sheets: list[Sheet]
    # True for text that is not Unicode, whose code page can only be estimated.
    is_encoding_uncertain: bool = False


def read_file(content: bytes) -> Roster:
    if content.startswith(ZIP_SIGNATURE):
        return Roster(_read_workbook(content))
    # The default `max_bytes` reports ASCII if the first other character comes after 200 KB.
    encoding = chardet.detect(content, max_bytes=MAX_ROSTER_SIZE)["encoding"]
    if encoding is None:
        raise UnreadableFileError
    try:
        text = content.decode(encoding)
    except UnicodeDecodeError as error:
        raise UnreadableFileError from error
    is_unicode = text.isascii() or encoding.lower().startswith("utf")
    return Roster(read_text(text).sheets, is_encoding_uncertain=not is_unicode)


def read_text(text: str) -> Roster:
    return Roster(_build_sheets({"": _split_records(text)}))


def _split_records(text: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline=None).readlines()
    # Without `strict`, an unclosed quotation mark silently merges all later rows into one cell.
    reader = csv.reader(lines, delimiter=_find_delimiter(lines), skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for record in reader:
            yield record
            row_number += 1
    except csv.Error as error:
        raise MalformedRowError(row_number=row_number) from error


def _find_delimiter(lines: list[str]) -> str:
    """Return the delimiter that isolates a date in the most lines, or else occurs in the most.

    Commas also occur inside the cells of a semicolon file, and csv.Sniffer fails on title rows.
    """

    def count_lines(delimiter: str) -> tuple[int, int]:
        sample = [line for line in lines[:DELIMITER_SAMPLE_LINE_COUNT] if delimiter in line]
        return sum(_has_date_cell(line, delimiter) for line in sample), len(sample)

    return max(DELIMITERS, key=count_lines)


def _has_date_cell(line: str, delimiter: str) -> bool:
    cells = line.split(delimiter, maxsplit=MAX_COLUMN_COUNT)
    return any(parse_date(truncate_text(cell.strip(' "\n'))) for cell in cells)


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        return _read_visible_sheets(content)
    except ApiError:
        raise
    except Exception as error:
        # zipfile, the XML parser and openpyxl share no exception type for a damaged file.
        raise UnreadableFileError from error


def _read_visible_sheets(content: bytes) -> list[Sheet]:
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.archive = WorkbookArchive(content, max_uncompressed_size=MAX_UNCOMPRESSED_SIZE)
    reader.read()
    with closing(reader.wb) as workbook:
        if len(workbook.worksheets) > MAX_SHEET_COUNT:
            raise TooManySheetsError
        records_by_name: dict[str, Iterable[Sequence[object]]] = {}
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # openpyxl otherwise stops at the declared dimensions, which can be too small.
                worksheet.reset_dimensions()
                records_by_name[worksheet.title] = worksheet.iter_rows(values_only=True)
        return _build_sheets(records_by_name)


def _build_sheets(records_by_name: dict[str, Iterable[Sequence[object]]]) -> list[Sheet]:
    """Consume the records lazily, so that reading stops at the first exceeded limit."""
    sheets = []
    cell_count = 0
    # A workbook stores a repeated string once, so its size does not bound the text's.
    character_count = 0
    for name, records in records_by_name.items():
        rows = []
        for number, record in enumerate(records, start=1):
            cell_count += len(record) or 1
            if cell_count > MAX_CELL_COUNT:
                raise TooManyCellsError
            cells = _format_cells(record)
            if not cells:
                continue
            rows.append(Row(number=number, cells=cells))
            character_count += sum(map(len, cells))
            if character_count > MAX_ROSTER_SIZE:
                raise RosterTooLargeError
            if len(rows) > MAX_LEADING_ROW_COUNT + MAX_STUDENT_ROW_COUNT:
                raise TooManyRowsError
        sheets.append(Sheet(name=name, rows=rows))
    return sheets


def _format_cells(record: Sequence[object]) -> list[str]:
    """Return the text of each value of `record`, without trailing blank cells."""
    if not any(record):
        return []
    if any(_format_cell(value) for value in record[MAX_COLUMN_COUNT:] if value):
        raise TooManyColumnsError
    cells = [_format_cell(value) for value in record[:MAX_COLUMN_COUNT]]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date().isoformat()
    return clean_text(str(value))
