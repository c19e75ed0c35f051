"""Recognizes the usual spellings of column titles."""

import re
from collections.abc import Sequence

from django.db import models

from codetrail.rosters.parsing.text import build_match_key, truncate_text


class RosterField(models.TextChoices):
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    BIRTH_DATE = "birth_date"
    SCHOOL_LEVEL = "school_level"
    CLASS = "class"
    GUARDIAN_EMAIL = "guardian_email"
    IGNORED = "ignored"


REPEATABLE_FIELDS = {RosterField.CLASS, RosterField.GUARDIAN_EMAIL, RosterField.IGNORED}

STUDENT = "((student|child|pupil)s?|학생|원생)"
GUARDIAN = "((guardian|parent|mother|father|family|contact)s?|보호자|학부모|부모)"
EMAIL = "(e?mails?(address(es)?)?|이?메일(주소)?)"

# A field takes the columns of its first matching pattern. So "E-mail", which may be the student's
# own address, is ignored beside "Parent e-mail".
TITLE_PATTERNS = {
    RosterField.NAME: [
        f"{STUDENT}((full)?name|이름|성명|명)|nameof{STUDENT}",
        "(full)?names?|이름|성명",
        STUDENT,
    ],
    RosterField.FIRST_NAME: [f"{STUDENT}?(first|given|fore)(name)?"],
    RosterField.LAST_NAME: [f"{STUDENT}?(last(name)?|familyname|surname)"],
    RosterField.BIRTH_DATE: [f"{STUDENT}?(birth(date|day)?|dateofbirth|dob|born|생년월일|생일)"],
    RosterField.SCHOOL_LEVEL: ["school(level|type)|학교급", "level"],
    RosterField.CLASS: ["class(es|name)?|반|반명|반이름|수강반|수업", "group|courses?"],
    RosterField.GUARDIAN_EMAIL: [f"{GUARDIAN}+{EMAIL}|{EMAIL}(of)?{GUARDIAN}", EMAIL],
}
# A remark in parentheses, or any character that is not a letter.
IGNORED_TITLE_PARTS = re.compile(r"\(.*\)|[\W\d_]")


def recognize_fields(titles: Sequence[str]) -> list[RosterField]:
    """Return the field of each column title."""
    keys = [IGNORED_TITLE_PARTS.sub("", build_match_key(truncate_text(title))) for title in titles]
    fields = [RosterField.IGNORED] * len(titles)
    for field, patterns in TITLE_PATTERNS.items():
        indexes = _find_matching_indexes(keys, patterns)
        for index in indexes if field in REPEATABLE_FIELDS else indexes[:1]:
            fields[index] = field
    return fields


def has_required_fields(fields: Sequence[RosterField]) -> bool:
    has_name = RosterField.NAME in fields or RosterField.FIRST_NAME in fields
    return has_name and RosterField.BIRTH_DATE in fields


def _find_matching_indexes(keys: list[str], patterns: list[str]) -> list[int]:
    for pattern in patterns:
        if indexes := [index for index, key in enumerate(keys) if re.fullmatch(pattern, key)]:
            return indexes
    return []
