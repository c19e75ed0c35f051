from dataclasses import dataclass

from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.rosters.contact_plan import ContactPlanner
from codetrail.rosters.enrollment_plan import EnrollmentPlanner
from codetrail.rosters.import_plan import ImportPlanner, PlannedRow, RowStatus
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.parsing.contact_columns import assign_contact_fields, group_contact_columns
from codetrail.rosters.parsing.dates import (
    AmbiguousDate,
    DateOrder,
    find_ambiguous_date,
    list_possible_orders,
)
from codetrail.rosters.parsing.entries import Entry, InvalidRowError, parse_entry
from codetrail.rosters.parsing.headers import (
    RosterField,
    has_required_fields,
    is_email_owner_known,
    recognize_fields,
)
from codetrail.rosters.parsing.row_values import RowValues, extract_values
from codetrail.rosters.parsing.sheets import Roster
from codetrail.rosters.parsing.tables import Table, find_tables
from codetrail.rosters.parsing.text import truncate_text
from codetrail.rosters.selectors.removed_guardians import get_removed_email_digests
from codetrail.scheduling.models import Enrollment
from codetrail.students.models import Contact, GuardianLink, RemovedContact
from codetrail.students.phone_regions import get_phone_region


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
    has_unattributed_emails: bool


@dataclass(frozen=True)
class RosterPreview:
    sheet_name: str
    sheet_names: list[str]
    columns: list[Column]
    has_required_columns: bool
    is_encoding_uncertain: bool
    ambiguous_date: AmbiguousDate | None
    # Empty while a required column is unassigned or the date order is still to be chosen.
    rows: list[PlannedRow]


def get_roster_preview(
    *, academy: Academy, roster: Roster, options: RosterOptions
) -> RosterPreview:
    tables = {table.sheet_name: table for table in find_tables(roster.sheets)}
    table = tables.get(options.sheet_name or next(iter(tables)))
    if table is None:
        raise InvalidInputError(_("This file has no such sheet."))
    fields = options.column_fields or assign_contact_fields(table, recognize_fields(table.titles))
    if len(fields) != len(table.titles):
        raise InvalidInputError(_("The roster’s columns have changed. Choose the file again."))

    contact_columns = group_contact_columns(table.titles, fields)
    values = [
        extract_values(row, fields=fields, contact_columns=contact_columns) for row in table.rows
    ]
    date_texts = [row_values.birth_date for row_values in values]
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
        is_encoding_uncertain=roster.is_encoding_uncertain,
        ambiguous_date=ambiguous_date,
        rows=rows,
    )


def _build_column(table: Table, index: int, field: RosterField) -> Column:
    title = table.titles[index]
    rows = [row for row in table.rows if row.get_cell(index)]
    # The only cell of a row is usually a heading.
    sample_row = next((row for row in rows if sum(map(bool, row.cells)) > 1), None)
    has_emails = any("@" in row.get_cell(index) for row in rows)
    return Column(
        title=truncate_text(title),
        sample=truncate_text(sample_row.get_cell(index)) if sample_row else "",
        field=field,
        has_unattributed_emails=has_emails and not is_email_owner_known(title),
    )


def _plan_rows(
    academy: Academy, row_values: list[RowValues], *, date_orders: list[DateOrder]
) -> list[PlannedRow]:
    today = academy.get_local_date()
    region = get_phone_region(academy.timezone)
    entries = []
    rows = []
    for values in row_values:
        if not values.is_student:
            rows.append(
                PlannedRow(number=values.number, status=RowStatus.SKIPPED, name=values.excerpt)
            )
            continue
        try:
            entries.append(
                parse_entry(values, date_orders=date_orders, today=today, phone_region=region)
            )
        except InvalidRowError as error:
            rows.append(_build_invalid_row(values, error))
    rows += map(_create_planner(academy, entries).plan_row, entries)
    return sorted(rows, key=lambda row: row.number)


def _build_invalid_row(values: RowValues, error: InvalidRowError) -> PlannedRow:
    return PlannedRow(
        number=values.number,
        status=RowStatus.INVALID,
        name=truncate_text(values.name),
        error_message=error.message,
    )


def _create_planner(academy: Academy, entries: list[Entry]) -> ImportPlanner:
    today = academy.get_local_date()
    # Of two students with one name and birth date, the planner matches the last in this order.
    students = academy.students.order_by("-archived", "-created_at").in_bulk()
    # These queries avoid a join with the students. After a large import, PostgreSQL's table
    # statistics are stale, and it would plan the join as a nested loop.
    enrollments = Enrollment.objects.filter(student_id__in=students).filter_unfinished(today)
    invitations = GuardianInvitation.objects.filter(student_id__in=students)
    links = GuardianLink.objects.filter(parent__academy=academy)
    contacts = Contact.objects.filter(student_id__in=students)
    removed_contacts = RemovedContact.objects.filter(student_id__in=students)
    return ImportPlanner(
        academy=academy,
        entries=entries,
        students=students.values(),
        removed_email_digests=get_removed_email_digests(academy=academy),
        enrollment_planner=EnrollmentPlanner(
            classes=academy.classes.filter(archived=False).select_related("course"),
            courses=academy.courses.filter(archived=False),
            enrollments=enrollments,
            today=today,
        ),
        contact_planner=ContactPlanner(
            student_ids_and_numbers=contacts.values_list("student_id", "phone_number"),
            removed_ids_and_digests=removed_contacts.values_list("student_id", "phone_digest"),
            region=get_phone_region(academy.timezone),
        ),
        student_ids_and_emails=[
            *invitations.values_list("student_id", "email"),
            *links.values_list("student_id", "parent__email"),
        ],
    )
