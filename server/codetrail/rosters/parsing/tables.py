"""Locates the header and the student rows of a sheet."""

from dataclasses import dataclass, replace

from codetrail.rosters.parsing.dates import parse_date
from codetrail.rosters.parsing.errors import EmptyRosterError, NotARosterError, TooManyRowsError
from codetrail.rosters.parsing.headers import has_required_fields, qualify_titles, recognize_fields
from codetrail.rosters.parsing.sheets import (
    MAX_LEADING_ROW_COUNT,
    MAX_STUDENT_ROW_COUNT,
    Row,
    Sheet,
)


@dataclass(frozen=True)
class Table:
    sheet_name: str
    # One per column; blank for a column without a title.
    titles: list[str]
    rows: list[Row]


def find_tables(sheets: list[Sheet]) -> list[Table]:
    """Return the table of each sheet that can be a roster, those with known titles first."""
    if not any(sheet.rows for sheet in sheets):
        raise EmptyRosterError
    found_tables = [_find_table_by_titles(sheet) or _find_table_by_dates(sheet) for sheet in sheets]
    if not any(found_tables):
        raise NotARosterError
    tables = [table for table in found_tables if table and table.rows]
    if not tables:
        raise EmptyRosterError
    if any(len(table.rows) > MAX_STUDENT_ROW_COUNT for table in tables):
        raise TooManyRowsError
    return sorted(tables, key=lambda table: not _has_known_titles(table.titles))


def _has_known_titles(cells: list[str]) -> bool:
    return has_required_fields(recognize_fields(cells))


def _find_table_by_titles(sheet: Sheet) -> Table | None:
    for index, row in enumerate(sheet.rows[:MAX_LEADING_ROW_COUNT]):
        if _has_known_titles(row.cells):
            table = _build_table(sheet, titles=row.cells, first_row_index=index + 1)
            group_titles = sheet.rows[index - 1].cells if index > 0 else []
            return replace(table, titles=qualify_titles(table.titles, group_titles=group_titles))
    return None


def _find_table_by_dates(sheet: Sheet) -> Table | None:
    """Find a table with unknown titles, or with none, by its first date."""
    for row_index, row in enumerate(sheet.rows[:MAX_LEADING_ROW_COUNT]):
        date_indexes = [index for index, cell in enumerate(row.cells) if parse_date(cell)]
        if not date_indexes or len(row.cells) < 2:
            continue
        if row_index > 0 and _is_title(sheet.rows[row_index - 1].get_cell(date_indexes[0])):
            titles = sheet.rows[row_index - 1].cells
            return _build_table(sheet, titles=titles, first_row_index=row_index)
        return _build_table(sheet, titles=[], first_row_index=0)
    return None


def _is_title(cell: str) -> bool:
    """Distinguish a title from a missing or mistyped date, whose row must be reported."""
    return bool(cell) and not any(character.isdigit() for character in cell)


def _build_table(sheet: Sheet, *, titles: list[str], first_row_index: int) -> Table:
    # A printed roster repeats its header on each page.
    rows = [row for row in sheet.rows[first_row_index:] if row.cells != titles]
    column_count = max((len(row.cells) for row in rows), default=0)
    blank_titles = [""] * (column_count - len(titles))
    return Table(sheet_name=sheet.name, titles=titles + blank_titles, rows=rows)
