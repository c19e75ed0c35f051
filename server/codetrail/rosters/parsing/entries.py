"""Converts the cells of a row to a student's values. Error messages are user-facing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from django.utils.translation import gettext as _

from codetrail.core.limits import MAX_NAME_LENGTH
from codetrail.core.serializers import MIN_YEAR
from codetrail.rosters.parsing.contacts import ContactValues, parse_contacts
from codetrail.rosters.parsing.dates import DateOrder, list_date_candidates, parse_date
from codetrail.rosters.parsing.emails import parse_emails
from codetrail.rosters.parsing.row_values import EnrollmentCells, RowValues
from codetrail.rosters.parsing.school_levels import parse_school_level
from codetrail.rosters.parsing.text import quote_text
from codetrail.students.ages import calculate_age
from codetrail.students.models import SchoolLevel


class InvalidRowError(Exception):
    def __init__(self, message: str) -> None:
        # The exception's own text stays empty, because `message` quotes the roster.
        super().__init__()
        self.message = message


@dataclass(frozen=True)
class Entry:
    number: int
    name: str
    birth_date: date
    school_level: SchoolLevel
    enrollments: list[EnrollmentCells]
    guardian_emails: list[str]
    contacts: list[ContactValues]
    # One for each optional value that is left out.
    warnings: list[str]


def parse_entry(
    values: RowValues, *, date_orders: Sequence[DateOrder], today: date, phone_region: str | None
) -> Entry:
    """Raises InvalidRowError for the name or the birth date. No other cell invalidates a row."""
    _validate_name(values.name)
    birth_date = _parse_birth_date(values.birth_date, date_orders=date_orders, today=today)
    age = calculate_age(birth_date=birth_date, today=today)
    warnings: list[str] = []
    return Entry(
        number=values.number,
        name=values.name,
        birth_date=birth_date,
        school_level=parse_school_level(values.school_level, age=age, warnings=warnings),
        enrollments=values.enrollments,
        guardian_emails=parse_emails(values.guardian_emails, warnings=warnings),
        contacts=parse_contacts(values.contacts, region=phone_region, warnings=warnings),
        warnings=warnings,
    )


def _validate_name(name: str) -> None:
    if not name:
        raise InvalidRowError(_("The name is missing."))
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(
            _("The name is longer than %(limit)s characters.") % {"limit": MAX_NAME_LENGTH}
        )
    # Spreadsheet errors, such as #REF!, start with a number sign.
    if name.startswith("#") or not any(character.isalpha() for character in name):
        raise InvalidRowError(_("“%(name)s” isn’t a name.") % {"name": name})


def _parse_birth_date(text: str, *, date_orders: Sequence[DateOrder], today: date) -> date:
    if not text:
        raise InvalidRowError(_("The birth date is missing."))
    candidates = list_date_candidates(text, orders=date_orders)
    if not candidates and parse_date(text):
        raise InvalidRowError(
            _("“%(text)s” isn’t in the same order as the other dates.") % {"text": text}
        )
    if not candidates:
        raise InvalidRowError(
            _("%(text)s isn’t a date. Write it like 14 March 2016.") % {"text": quote_text(text)}
        )
    birth_date = candidates[0].date
    if birth_date > today:
        raise InvalidRowError(_("The birth date “%(text)s” is in the future.") % {"text": text})
    if birth_date.year <= MIN_YEAR:
        raise InvalidRowError(_("The birth date “%(text)s” is too long ago.") % {"text": text})
    return birth_date
