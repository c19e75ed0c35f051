"""Extracts contacts from phone cells, which can hold several numbers with names and remarks."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from django.utils.translation import gettext as _

from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.rosters.parsing.contact_titles import CONTACT_PERSON, QUALIFIER
from codetrail.rosters.parsing.headers import PHONE
from codetrail.rosters.parsing.row_values import ContactCells
from codetrail.rosters.parsing.text import quote_text
from codetrail.students.phone_numbers import (
    NUMERIC_CELL,
    PhoneMatch,
    find_phone_numbers,
    normalize_phone_number,
)

# Bounds the work per row: a number takes far longer to parse than any other cell.
MAX_PHONE_CELL_COUNT = 8
LABEL_WORD = re.compile(r"\w+(?:['’.-]\w+)*")
FILLER_WORD = re.compile(f"{PHONE}|{QUALIFIER}|and|or|또는")
# Digits beside a valid number that are too many for a remark such as "after 18:00".
OTHER_NUMBER = re.compile(r"\d(?:[ ().-]*\d){4,}")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)


@dataclass(frozen=True)
class ContactValues:
    name: str
    relation: str
    phone_number: str


def parse_contacts(
    cell_groups: Sequence[ContactCells], *, region: str | None, warnings: list[str]
) -> list[ContactValues]:
    """Return a contact for each distinct number, and append to `warnings` what is not one."""
    filled_groups = [cells for cells in cell_groups if cells.phone]
    if len(filled_groups) > MAX_PHONE_CELL_COUNT:
        warnings.append(
            _("Only the first %(limit)s phone columns are read.") % {"limit": MAX_PHONE_CELL_COUNT}
        )
    contacts: dict[str, ContactValues] = {}
    for cells in filled_groups[:MAX_PHONE_CELL_COUNT]:
        # Several phone columns can share one name column.
        is_name_used = cells.name in {contact.name for contact in contacts.values() if contact.name}
        for contact in _parse_cells(cells, region, warnings, is_name_used=is_name_used):
            contacts.setdefault(normalize_phone_number(contact.phone_number), contact)
    return list(contacts.values())


def _parse_cells(
    cells: ContactCells, region: str | None, warnings: list[str], *, is_name_used: bool
) -> list[ContactValues]:
    matches = find_phone_numbers(cells.phone, region=region)
    if not matches or _is_ambiguous(cells.phone, region):
        warnings.append(_describe_invalid_number(cells.phone, region))
        return []
    contacts: list[ContactValues] = []
    for match, label in zip(matches, _list_labels(cells.phone, matches), strict=True):
        warnings += [_describe_invalid_number(text, region) for text in OTHER_NUMBER.findall(label)]
        label_name, label_relation = _parse_label(_remove_invalid_entries(label))
        # The name and relation columns describe a further number only if it has no label.
        if (contacts or is_name_used) and (label_name or label_relation):
            name, relation = label_name, label_relation
        else:
            name, relation = cells.name or label_name, label_relation or cells.relation
        contact = ContactValues(
            name=name[:MAX_NAME_LENGTH],
            relation=relation[:MAX_NAME_LENGTH] or cells.title_relation,
            phone_number=match.phone_number,
        )
        contacts.append(contact)
    return contacts


def _list_labels(text: str, matches: list[PhoneMatch]) -> list[str]:
    """Return the text before each number, or after each if `text` starts with a number."""
    start_indexes = [0, *(match.end_index for match in matches)]
    end_indexes = [*(match.start_index for match in matches), len(text)]
    gaps = [text[start:end] for start, end in zip(start_indexes, end_indexes, strict=True)]
    if LABEL_WORD.search(gaps[0]):
        return [*gaps[:-2], " ".join(gaps[-2:])]
    return gaps[1:]


def _remove_invalid_entries(label: str) -> str:
    """Remove each invalid number from `label`, together with the words that describe it."""
    return " ".join(part for part in re.split(r"[/,;\n]", label) if not OTHER_NUMBER.search(part))


def _parse_label(label: str) -> tuple[str, str]:
    """Return the name and the relation in a text such as "Sunja Lee (grandma), mobile"."""
    words = [word for word in LABEL_WORD.findall(label) if not FILLER_WORD.fullmatch(word.lower())]
    relation_words = [word for word in words if CONTACT_PERSON.fullmatch(word.lower())]
    name_words = [word for word in words if word not in relation_words]
    return " ".join(name_words), " ".join(relation_words).capitalize()


def _is_ambiguous(text: str, region: str | None) -> bool:
    """Only a country's numbering plan shows whether a spreadsheet dropped a leading zero."""
    return region is None and NUMERIC_CELL.fullmatch(text) is not None


def _describe_invalid_number(text: str, region: str | None) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return _("%(text)s has lost digits. Format the column as text and enter it again.") % {
            "text": quote_text(text)
        }
    if _is_ambiguous(text, region):
        return _("%(text)s may have lost a leading zero. Write it with hyphens.") % {
            "text": quote_text(text)
        }
    return _("%(text)s isn’t a phone number.") % {"text": quote_text(text)}
