"""Finds the contact columns of a table, and pairs each phone column with its name and relation."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from codetrail.rosters.parsing.contact_titles import (
    is_last_name_title,
    is_unqualified_phone_title,
    parse_title_owner,
    recognize_contact_field,
)
from codetrail.rosters.parsing.headers import RosterField
from codetrail.rosters.parsing.tables import Table

DETAIL_FIELDS = {RosterField.CONTACT_NAME, RosterField.CONTACT_RELATION}
CONTACT_FIELDS = {RosterField.CONTACT_PHONE, *DETAIL_FIELDS}
PARENT_KINDS = {"guardian", "mother", "father"}
SAMPLE_CELL_COUNT = 20
DIGIT_SEQUENCE = re.compile(r"(\d\D{0,3}){7}")


@dataclass(frozen=True)
class ContactColumns:
    phone_index: int
    name_index: int | None
    last_name_index: int | None
    relation_index: int | None
    # The person whom the titles name, such as "Mother".
    title_relation: str


def assign_contact_fields(table: Table, fields: Sequence[RosterField]) -> list[RosterField]:
    """Return `fields` with a contact field for each ignored column that has a contact's title."""
    new_fields = [
        _recognize_column(table, index) if field == RosterField.IGNORED else field
        for index, field in enumerate(fields)
    ]
    for index in _list_student_phone_indexes(table.titles, new_fields):
        new_fields[index] = RosterField.IGNORED
    # Without a phone column, the name and relation columns stay ignored.
    return new_fields if RosterField.CONTACT_PHONE in new_fields else list(fields)


def group_contact_columns(
    titles: Sequence[str], fields: Sequence[RosterField]
) -> list[ContactColumns]:
    """Return one item for each phone column."""
    return [
        columns
        for indexes in _group_by_person(titles, fields)
        for columns in _pair_columns(indexes, titles, fields)
    ]


def _recognize_column(table: Table, index: int) -> RosterField:
    cells = [row.get_cell(index) for row in table.rows if row.get_cell(index)][:SAMPLE_CELL_COUNT]
    if cells and all("@" in cell for cell in cells):
        return RosterField.IGNORED
    has_numbers = any(DIGIT_SEQUENCE.search(cell) for cell in cells)
    return recognize_contact_field(table.titles[index], has_numbers=has_numbers)


def _list_student_phone_indexes(titles: Sequence[str], fields: Sequence[RosterField]) -> list[int]:
    """In "Name, Phone, Parent phone", the unqualified column has the student's own number."""
    indexes = [index for index, field in enumerate(fields) if field in CONTACT_FIELDS]
    phone_titles = [titles[index] for index in indexes if fields[index] not in DETAIL_FIELDS]
    if not any(parse_title_owner(title).kind in PARENT_KINDS for title in phone_titles):
        return []
    leading_indexes = takewhile(lambda index: is_unqualified_phone_title(titles[index]), indexes)
    return [index for index in leading_indexes if fields[index] == RosterField.CONTACT_PHONE]


def _group_by_person(titles: Sequence[str], fields: Sequence[RosterField]) -> list[list[int]]:
    """A title that names nobody, such as "Relation", continues the contact column before it."""
    if RosterField.CONTACT_PHONE not in fields:
        return []
    kind = parse_title_owner(titles[fields.index(RosterField.CONTACT_PHONE)]).kind
    ordinal = "1"
    groups = defaultdict(list)
    for index, field in enumerate(fields):
        if field not in CONTACT_FIELDS:
            continue
        owner = parse_title_owner(titles[index])
        if owner.kind:
            kind, ordinal = owner.kind, "1"
        ordinal = owner.ordinal or ordinal
        groups[kind, ordinal].append(index)
    return list(groups.values())


def _pair_columns(
    indexes: list[int], titles: Sequence[str], fields: Sequence[RosterField]
) -> list[ContactColumns]:
    phones = [index for index in indexes if fields[index] == RosterField.CONTACT_PHONE]
    relations = [index for index in indexes if fields[index] == RosterField.CONTACT_RELATION]
    all_names = [index for index in indexes if fields[index] == RosterField.CONTACT_NAME]
    last_names = [index for index in all_names if is_last_name_title(titles[index])]
    names = [index for index in all_names if index not in last_names]
    words = (parse_title_owner(titles[index]).word for index in indexes)
    title_relation = next(filter(None, words), "")
    return [
        ContactColumns(
            phone_index=phone_index,
            name_index=_find_paired_index(names, phone_index, phones),
            last_name_index=_find_paired_index(last_names, phone_index, phones),
            relation_index=_find_paired_index(relations, phone_index, phones),
            title_relation=title_relation,
        )
        for phone_index in phones
    ]


def _find_paired_index(
    indexes: list[int], phone_index: int, phone_indexes: list[int]
) -> int | None:
    """Pair equally many columns by position, and others with the nearest one on the left."""
    if len(indexes) == len(phone_indexes):
        return indexes[phone_indexes.index(phone_index)]
    return max((index for index in indexes if index < phone_index), default=None)
