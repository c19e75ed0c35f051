"""Reads and formats phone numbers. `region` is the country of a number without a country code.

A number is stored in E.164, followed by any extension: "+8225550134;ext=12". If neither the
text nor `region` gives its country, it is a local number, stored as it was typed: "02-555-0134".
"""

import hashlib
import re
import unicodedata
from dataclasses import dataclass

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberMatcher, PhoneNumberType

from codetrail.core.unreadable_values import is_readable

EXTENSION_PREFIX = ";ext="
# What a spreadsheet leaves of 01012345678 when it treats the cell as a number.
NUMERIC_CELL = re.compile(r"([1-9]\d+)(\.0+)?")
# Bounds the work for a text with many digits that are no phone number.
MAX_INVALID_CANDIDATE_COUNT = 10
# It takes a whole run of digits and separators, so that no part of a run is read as a number.
DIGIT_RUN = re.compile(
    r"(?P<number>[+ (]{0,3}\d(?:(?:[ ().\u2010-\u2015-]{1,3}|/|E\+?)?\d)*)"
    r"(?:[ ,]*ext\.? *(?P<extension>\d+))?",
    re.IGNORECASE | re.ASCII,
)
LOCAL_NUMBER = re.compile(r"\d{7,13}")
SEPARATOR = re.compile(r"[ ()./\u2010-\u2015-]")


@dataclass(frozen=True)
class PhoneMatch:
    phone_number: str
    start_index: int
    end_index: int


def find_phone_numbers(text: str, *, region: str | None) -> list[PhoneMatch]:
    """Return the valid numbers in `text`, which can also hold names and remarks."""
    if region is None:
        return _match_numbers(text, None) or _match_local_numbers(text)
    numeric_cell = NUMERIC_CELL.fullmatch(text)
    if numeric_cell is None:
        return _match_numbers(text, region)
    digits = numeric_cell[1]
    matches = _match_numbers(digits, region) or _match_numbers(f"0{digits}", region)
    return [PhoneMatch(match.phone_number, 0, len(text)) for match in matches]


def parse_phone_number(text: str, *, region: str | None) -> str | None:
    """Return the storage format of `text`, or None unless all its digits are one valid number."""
    text = unicodedata.normalize("NFKC", text)
    matches = find_phone_numbers(text, region=region)
    if not matches:
        return None
    other_text = text[: matches[0].start_index] + text[matches[0].end_index :]
    return None if re.search(r"\d", other_text) else matches[0].phone_number


def format_phone_number(phone_number: str, *, region: str | None) -> str:
    """Format a stored number as people in `region` write it."""
    if not is_readable(phone_number):
        return phone_number
    if _is_local(phone_number):
        return phone_number.replace(EXTENSION_PREFIX, " ext. ")
    number = phonenumbers.parse(phone_number)
    is_national = region in phonenumbers.region_codes_for_country_code(number.country_code or 0)
    number_format = PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, number_format)


def normalize_phone_number(phone_number: str) -> str:
    """Return the form in which stored numbers are compared."""
    return SEPARATOR.sub("", phone_number)


def get_equivalent_numbers(phone_number: str) -> set[str]:
    """Normalize `phone_number`, and add the local number that it was without a country."""
    numbers = [phone_number]
    if not _is_local(phone_number):
        number = phonenumbers.parse(phone_number)
        text = phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
        numbers += [match.phone_number for match in _match_local_numbers(text)]
    return set(map(normalize_phone_number, numbers))


def format_example_number(region: str | None) -> str | None:
    if region is None:
        return None
    number = phonenumbers.example_number_for_type(region, PhoneNumberType.MOBILE)
    return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL) if number else None


def build_call_url(phone_number: str) -> str:
    # A comma makes the dialer pause before it sends the extension.
    return f"tel:{normalize_phone_number(phone_number).replace(EXTENSION_PREFIX, ',')}"


def calculate_phone_digest(phone_number: str) -> str:
    """Return `RemovedContact.phone_digest`. It is unkeyed, so SECRET_KEY can be rotated."""
    return hashlib.sha256(normalize_phone_number(phone_number).encode()).hexdigest()


def _match_numbers(text: str, region: str | None) -> list[PhoneMatch]:
    # Unlike parse(), the matcher requires the trunk prefix. Without it, the last 8 digits of a
    # Korean mobile number would be read as a number in Seoul.
    matcher = PhoneNumberMatcher(text, region, max_tries=MAX_INVALID_CANDIDATE_COUNT)
    return [PhoneMatch(_serialize_number(item.number), item.start, item.end) for item in matcher]


def _match_local_numbers(text: str) -> list[PhoneMatch]:
    matches = []
    for run in DIGIT_RUN.finditer(text):
        # The run in "Mother (555-0134)" includes only the opening bracket.
        number = run["number"].lstrip(" " if ")" in run["number"] else " (")
        # The "+" of a country code and the "E" of an exponent remain, and exclude the run.
        if LOCAL_NUMBER.fullmatch(normalize_phone_number(number)):
            matches.append(PhoneMatch(_append_extension(number, run["extension"]), *run.span()))
    return matches


def _is_local(phone_number: str) -> bool:
    return not phone_number.startswith("+")


def _serialize_number(number: PhoneNumber) -> str:
    e164_number = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    return _append_extension(e164_number, number.extension)


def _append_extension(phone_number: str, extension: str | None) -> str:
    return f"{phone_number}{EXTENSION_PREFIX}{extension}" if extension else phone_number
