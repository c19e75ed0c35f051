"""Converts the cells of a row to a student's values. Error messages are user-facing."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.serializers import MIN_YEAR
from codetrail.rosters.parsing.dates import DateOrder, list_date_candidates, parse_date
from codetrail.rosters.parsing.headers import RosterField
from codetrail.rosters.parsing.sheets import Row
from codetrail.rosters.parsing.text import build_match_key, truncate_text
from codetrail.students.ages import calculate_age
from codetrail.students.models import SchoolLevel

MIDDLE_SCHOOL_AGE = 13
MAX_EMAIL_COUNT = 4
LEVEL_PATTERNS = {
    SchoolLevel.ELEMENTARY: r"(elem(entary)?|primary|초등?)(school|학교|학생)?\.?",
    SchoolLevel.MIDDLE: r"(mid(dle)?|juniorhigh|중등?)(school|학교|학생)?\.?",
}
# What people type in an optional cell instead of leaving it blank.
PLACEHOLDERS = {"", "-", "n/a", "none", "없음"}
# An address as mail programs copy it, `Grace Park <grace@example.com>`.
NAMED_EMAIL = re.compile(r"(?:^|[,;])[^<>@,;]*<([^<>]*)>")
EMAIL_SEPARATORS = re.compile(r"[\s,;]+(?:/ )?")


class InvalidRowError(Exception):
    def __init__(self, message: str) -> None:
        # The exception's own text stays empty, because `message` quotes the roster.
        super().__init__()
        self.message = message


@dataclass(frozen=True)
class RowValues:
    """The text of a row, by field."""

    name: str
    birth_date: str
    school_level: str
    classes: list[str]
    guardian_emails: list[str]


@dataclass(frozen=True)
class Entry:
    name: str
    birth_date: date
    school_level: SchoolLevel
    guardian_emails: list[str]


def extract_values(row: Row, *, fields: Sequence[RosterField]) -> RowValues:
    cells: defaultdict[RosterField, list[str]] = defaultdict(list)
    for field, cell in zip(fields, row.cells, strict=False):
        if field != RosterField.IGNORED and build_match_key(cell) not in PLACEHOLDERS:
            cells[field].append(cell)
    return RowValues(
        name=" ".join(_select_name_parts(cells)),
        birth_date="".join(cells[RosterField.BIRTH_DATE]),
        school_level="".join(cells[RosterField.SCHOOL_LEVEL]),
        classes=cells[RosterField.CLASS],
        guardian_emails=cells[RosterField.GUARDIAN_EMAIL],
    )


def parse_entry(values: RowValues, *, date_orders: Sequence[DateOrder], today: date) -> Entry:
    _validate_name(values.name)
    birth_date = _parse_birth_date(values.birth_date, date_orders=date_orders, today=today)
    age = calculate_age(birth_date=birth_date, today=today)
    return Entry(
        name=values.name,
        birth_date=birth_date,
        school_level=_parse_school_level(values.school_level, age=age),
        guardian_emails=_parse_emails(",".join(values.guardian_emails)),
    )


def _select_name_parts(cells: dict[RosterField, list[str]]) -> list[str]:
    first_name = cells[RosterField.FIRST_NAME]
    last_name = cells[RosterField.LAST_NAME]
    if last_name:
        return (first_name or cells[RosterField.NAME]) + last_name
    return cells[RosterField.NAME] or first_name


def _validate_name(name: str) -> None:
    if not name:
        raise InvalidRowError("The name is missing.")
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(f"The name is longer than {MAX_NAME_LENGTH} characters.")
    # Spreadsheet errors, such as #REF!, start with a number sign.
    if name.startswith("#") or not any(character.isalpha() for character in name):
        raise InvalidRowError(f"“{name}” isn’t a name.")


def _parse_birth_date(text: str, *, date_orders: Sequence[DateOrder], today: date) -> date:
    if not text:
        raise InvalidRowError("The birth date is missing.")
    candidates = list_date_candidates(text, orders=date_orders)
    if not candidates and parse_date(text):
        raise InvalidRowError(f"“{text}” isn’t in the same order as the other dates.")
    if not candidates:
        raise InvalidRowError(f"“{truncate_text(text)}” isn’t a date. Write it like 14 March 2016.")
    birth_date = candidates[0].date
    if birth_date > today:
        raise InvalidRowError(f"The birth date “{text}” is in the future.")
    if birth_date.year <= MIN_YEAR:
        raise InvalidRowError(f"The birth date “{text}” is too long ago.")
    return birth_date


def _parse_school_level(text: str, *, age: int) -> SchoolLevel:
    if not text:
        return SchoolLevel.ELEMENTARY if age < MIDDLE_SCHOOL_AGE else SchoolLevel.MIDDLE
    for school_level, pattern in LEVEL_PATTERNS.items():
        if re.fullmatch(pattern, build_match_key(text)):
            return school_level
    raise InvalidRowError(
        f"“{truncate_text(text)}” isn’t a school level. Use Elementary or Middle."
    )


def _parse_emails(text: str) -> list[str]:
    parts = EMAIL_SEPARATORS.split(NAMED_EMAIL.sub(r" \1 ", text).lower())
    emails = list(dict.fromkeys(part for part in parts if part))
    for email in emails:
        try:
            validate_email(email)
        except ValidationError as error:
            raise InvalidRowError(f"“{truncate_text(email)}” isn’t an e-mail address.") from error
    if len(emails) > MAX_EMAIL_COUNT:
        raise InvalidRowError(f"A row can have up to {MAX_EMAIL_COUNT} e-mail addresses.")
    return emails
