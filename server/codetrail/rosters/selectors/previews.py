from dataclasses import dataclass

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.rosters.import_plan import ImportPlanner, PlannedRow, RowStatus
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.parsing.dates import (
    AmbiguousDate,
    DateOrder,
    find_ambiguous_date,
    list_possible_orders,
)
from codetrail.rosters.parsing.entries import (
    InvalidRowError,
    RowValues,
    extract_values,
    parse_entry,
)
from codetrail.rosters.parsing.headers import RosterField, has_required_fields, recognize_fields
from codetrail.rosters.parsing.sheets import Sheet
from codetrail.rosters.parsing.tables import Table, find_tables
from codetrail.rosters.parsing.text import truncate_text
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import GuardianLink


@dataclass(frozen=True)
class RosterOptions:
    """The admin's choices. None selects what the roster itself indicates."""

    sheet_name: str | None = None
    column_fields: list[RosterField] | None = None
    date_order: DateOrder | None = None


@dataclass(frozen=True)
class Column:
    title: str
    sample: str
    field: RosterField


@dataclass(frozen=True)
class RosterPreview:
    sheet_name: str
    sheet_names: list[str]
    columns: list[Column]
    has_required_columns: bool
    ambiguous_date: AmbiguousDate | None
    # Empty while a required column is unassigned or the date order is still to be chosen.
    rows: list[PlannedRow]


def get_roster_preview(
    *, academy: Academy, sheets: list[Sheet], options: RosterOptions
) -> RosterPreview:
    tables = {table.sheet_name: table for table in find_tables(sheets)}
    table = tables.get(options.sheet_name or next(iter(tables)))
    if table is None:
        raise InvalidInputError("This file has no such sheet.")
    fields = options.column_fields or recognize_fields(table.titles)
    if len(fields) != len(table.titles):
        raise InvalidInputError("The roster’s columns have changed. Choose the file again.")

    values = {row.number: extract_values(row, fields=fields) for row in table.rows}
    date_texts = [row_values.birth_date for row_values in values.values()]
    possible_orders = list_possible_orders(date_texts)
    ambiguous_date = find_ambiguous_date(date_texts, orders=possible_orders)
    rows = []
    if has_required_fields(fields) and ambiguous_date is None:
        rows = _plan_rows(academy, values, date_orders=possible_orders)
    elif has_required_fields(fields) and options.date_order:
        rows = _plan_rows(academy, values, date_orders=[options.date_order])

    return RosterPreview(
        sheet_name=table.sheet_name,
        sheet_names=list(tables),
        columns=[_build_column(table, index, field) for index, field in enumerate(fields)],
        has_required_columns=has_required_fields(fields),
        ambiguous_date=ambiguous_date,
        rows=rows,
    )


def _build_column(table: Table, index: int, field: RosterField) -> Column:
    sample = next((row.get_cell(index) for row in table.rows if row.get_cell(index)), "")
    return Column(
        title=truncate_text(table.titles[index]), sample=truncate_text(sample), field=field
    )


def _plan_rows(
    academy: Academy, values_by_row_number: dict[int, RowValues], *, date_orders: list[DateOrder]
) -> list[PlannedRow]:
    planner = _create_planner(academy)
    today = academy.get_local_date()
    rows = []
    for number, values in values_by_row_number.items():
        try:
            entry = parse_entry(values, date_orders=date_orders, today=today)
            row = planner.plan_row(number=number, entry=entry, class_cells=values.classes)
        except InvalidRowError as error:
            row = PlannedRow(
                number=number,
                status=RowStatus.INVALID,
                name=truncate_text(values.name),
                error_message=error.message,
            )
        rows.append(row)
    return rows


def _create_planner(academy: Academy) -> ImportPlanner:
    today = academy.get_local_date()
    # Of two students with one name and birth date, the planner matches the last in this order.
    students = academy.students.order_by("-archived", "-created_at").in_bulk()
    # These queries avoid a join with the students. After a large import, PostgreSQL's table
    # statistics are stale, and it would plan the join as a nested loop.
    enrollments = Enrollment.objects.filter(student_id__in=students).filter_unfinished(today)
    invitations = GuardianInvitation.objects.filter(student_id__in=students)
    links = GuardianLink.objects.filter(parent__academy=academy)
    return ImportPlanner(
        academy_id=academy.id,
        students=students.values(),
        classes=academy.classes.filter(archived=False),
        student_and_class_ids=enrollments.values_list("student_id", "course_class_id"),
        student_ids_and_emails=[
            *invitations.values_list("student_id", "email"),
            *links.values_list("student_id", "parent__email"),
        ],
    )
