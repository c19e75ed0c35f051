"""Groups a row's cells by field, and recognizes the rows that are not students."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from codetrail.rosters.parsing.contact_columns import ContactColumns
from codetrail.rosters.parsing.dates import parse_date
from codetrail.rosters.parsing.headers import RosterField
from codetrail.rosters.parsing.names import build_full_name
from codetrail.rosters.parsing.sheets import Row
from codetrail.rosters.parsing.text import is_placeholder, truncate_text

# Longer than any valid value. It bounds the work of the parsers' regular expressions.
MAX_CELL_LENGTH = 400
REQUIRED_COLUMN_COUNT = 2
TOTAL_LABEL = re.compile(
    r"((sub|grand )?totals?|sum|count|합 ?계|소 ?계|총 ?(계|원|인원)?|계)\s*(:|\d|$|students)"
    r"|\d+ ?(students|명)$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class EnrollmentCells:
    classes: str
    courses: str
    weekdays: str


@dataclass(frozen=True)
class ContactCells:
    phone: str
    name: str
    relation: str
    # The person whom the column's title names.
    title_relation: str


@dataclass(frozen=True)
class RowValues:
    number: int
    # The filled cells in one line, which identifies a row that is not a student.
    excerpt: str
    is_student: bool
    name: str
    birth_date: str
    school_level: str
    enrollments: list[EnrollmentCells]
    guardian_emails: list[str]
    contacts: list[ContactCells]


def extract_values(
    row: Row, *, fields: Sequence[RosterField], contact_columns: Sequence[ContactColumns]
) -> RowValues:
    cells: defaultdict[RosterField, list[str]] = defaultdict(list)
    for index, field in enumerate(fields):
        if field != RosterField.IGNORED:
            cells[field].append(_read_cell(row, index))
    birth_date = "".join(cells[RosterField.BIRTH_DATE])
    has_values = any(any(field_cells) for field_cells in cells.values())
    is_caption = _is_heading_or_total(row, column_count=len(fields)) and not parse_date(birth_date)
    return RowValues(
        number=row.number,
        excerpt=truncate_text(" ".join(filter(None, row.cells))),
        is_student=has_values and not is_caption,
        name=build_full_name(
            name="".join(cells[RosterField.NAME]),
            first_name="".join(cells[RosterField.FIRST_NAME]),
            last_name="".join(cells[RosterField.LAST_NAME]),
        ),
        birth_date=birth_date,
        school_level="".join(cells[RosterField.SCHOOL_LEVEL]),
        enrollments=_group_enrollment_cells(cells),
        guardian_emails=cells[RosterField.GUARDIAN_EMAIL],
        contacts=[_read_contact_cells(row, columns) for columns in contact_columns],
    )


def _read_cell(row: Row, index: int | None) -> str:
    if index is None:
        return ""
    cell = truncate_text(row.get_cell(index), max_length=MAX_CELL_LENGTH)
    return "" if is_placeholder(cell) else cell


def _read_contact_cells(row: Row, columns: ContactColumns) -> ContactCells:
    return ContactCells(
        phone=_read_cell(row, columns.phone_index),
        name=build_full_name(
            name=_read_cell(row, columns.name_index),
            first_name="",
            last_name=_read_cell(row, columns.last_name_index),
        ),
        relation=_read_cell(row, columns.relation_index),
        title_relation=columns.title_relation,
    )


def _is_heading_or_total(row: Row, *, column_count: int) -> bool:
    filled_cells = [cell for cell in row.cells if cell]
    is_heading = len(filled_cells) == 1 and column_count > REQUIRED_COLUMN_COUNT
    return is_heading or any(TOTAL_LABEL.match(cell) for cell in filled_cells)


def _group_enrollment_cells(cells: dict[RosterField, list[str]]) -> list[EnrollmentCells]:
    class_cells = cells[RosterField.CLASS] or [""]

    def get_cell(field: RosterField, index: int) -> str:
        """Pair numbered columns by position. Other columns apply to every class."""
        if len(cells[field]) == len(class_cells):
            return cells[field][index]
        return ", ".join(filter(None, cells[field]))

    return [
        EnrollmentCells(
            classes=cell,
            courses=get_cell(RosterField.COURSE, index),
            weekdays=get_cell(RosterField.WEEKDAYS, index),
        )
        for index, cell in enumerate(class_cells)
    ]
