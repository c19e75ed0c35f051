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
    COURSE = "course"
    WEEKDAYS = "weekdays"
    GUARDIAN_EMAIL = "guardian_email"
    CONTACT_PHONE = "contact_phone"
    CONTACT_NAME = "contact_name"
    CONTACT_RELATION = "contact_relation"
    IGNORED = "ignored"


REPEATABLE_FIELDS = {
    RosterField.CLASS,
    RosterField.COURSE,
    RosterField.WEEKDAYS,
    RosterField.GUARDIAN_EMAIL,
    RosterField.CONTACT_PHONE,
    RosterField.CONTACT_NAME,
    RosterField.CONTACT_RELATION,
    RosterField.IGNORED,
}

STUDENT = "((student|child|pupil|learner)s?|학생|원생|수강생|자녀|아동)"
GUARDIAN = (
    "((guardian|parent|mother|father|mom|mum|dad|carer|caregiver|family)s?"
    "|보호자|학부모님?|부모님?|어머니|아버지|엄마|아빠)"
)
PERSON = re.compile(f"{STUDENT}|{GUARDIAN}|teacher|tutor|instructor|emergency|담임|강사|교사|비상")
PERSON_GROUP = re.compile(f"({PERSON.pattern})+(contact|details|info(rmation)?|정보|연락처)?")
NAME = "((full)?names?|이름|성명)"
FIRST_NAME = "((first|given|fore)(name)?)"
LAST_NAME = "(last(name)?|familyname|surname|성)"
ANY_NAME = f"({NAME}|{FIRST_NAME}|{LAST_NAME})"
BIRTH_DATE = "(birth(date|day)?|dateofbirth|dob|born|생년월일|생일)"
EMAIL = "(e?mails?(address(es)?)?|이?메일(주소)?)"
PHONE = (
    "((tel(ephone)?|phones?|mobile|cell|contacts?|hp|numbers?){1,3}(no)?"
    "|(휴대)?(전화|연락처|연락망|핸드폰|폰){1,2}(번호)?)"
)
RELATION = f"(relation(ship)?(to(the)?{STUDENT})?|({STUDENT}[과와]의?)?관계)"
STUDENT_NAME = f"{STUDENT}({NAME}|명)|{NAME}(of)?{STUDENT}"
STUDENT_FIRST_NAME = f"{STUDENT}{FIRST_NAME}|{FIRST_NAME}(of)?{STUDENT}"
PERSONAL_TITLE = re.compile(f"{ANY_NAME}|{EMAIL}|{PHONE}|{RELATION}")

# A field takes the unassigned columns of its first matching pattern. So "Course" names the class
# in a roster without a class column.
TITLE_PATTERNS = {
    RosterField.NAME: [STUDENT_NAME, STUDENT, NAME],
    RosterField.FIRST_NAME: [STUDENT_FIRST_NAME, FIRST_NAME],
    RosterField.LAST_NAME: [f"{STUDENT}{LAST_NAME}|{LAST_NAME}(of)?{STUDENT}", LAST_NAME],
    RosterField.BIRTH_DATE: [f"{STUDENT}{BIRTH_DATE}|{BIRTH_DATE}(of)?{STUDENT}", BIRTH_DATE],
    RosterField.SCHOOL_LEVEL: ["school(level|type)|학교급", "(school)?grade(level)?|학년", "level"],
    RosterField.CLASS: [
        "class(es|name)?|(반|학급)(명|이름)?|수강반|수업|클래스",
        "groups?",
        "courses?",
    ],
    RosterField.COURSE: ["course(s|name|title)?|(수강)?(과정|과목)명?|코스", "subjects?"],
    RosterField.WEEKDAYS: ["(class|lesson|week)?days?|(수업|수강|등원)?요일"],
    RosterField.GUARDIAN_EMAIL: [
        f"{GUARDIAN}((or)?{GUARDIAN})?(contact)?{EMAIL}|{EMAIL}(of)?{GUARDIAN}+"
    ],
}
REMARK = re.compile(r"[(\[].*[)\]]")
NON_LETTERS = re.compile(r"[\W\d_]")


def recognize_fields(titles: Sequence[str]) -> list[RosterField]:
    """Return the field of each column title, except those of contact_columns.py."""
    unassigned_keys = _exclude_other_names(dict(enumerate(map(build_title_key, titles))))
    fields = [RosterField.IGNORED] * len(titles)
    for field, patterns in TITLE_PATTERNS.items():
        indexes = _find_matching_indexes(unassigned_keys, patterns)
        for index in indexes if field in REPEATABLE_FIELDS else indexes[:1]:
            fields[index] = field
            del unassigned_keys[index]
    return fields


def qualify_titles(titles: Sequence[str], *, group_titles: Sequence[str]) -> list[str]:
    """Convert "Name" to "Name (Parent)" if the merged cell above it names that person."""
    # A single cell above the header is the sheet's title.
    if sum(map(bool, group_titles)) < 2:
        return list(titles)
    qualified_titles = []
    for index, title in enumerate(titles):
        group_title = next(filter(None, reversed(group_titles[: index + 1])), "")
        is_person = PERSON_GROUP.fullmatch(build_title_key(group_title))
        is_personal = PERSONAL_TITLE.fullmatch(build_title_key(title))
        qualified_titles.append(f"{title} ({group_title})" if is_person and is_personal else title)
    return qualified_titles


def is_email_owner_known(title: str) -> bool:
    """Return whether `title` says that its addresses are guardians', or that they are not."""
    key = build_title_key(title)
    if re.search(GUARDIAN, key):
        return recognize_fields([title]) == [RosterField.GUARDIAN_EMAIL]
    return PERSON.search(key) is not None


def has_required_fields(fields: Sequence[RosterField]) -> bool:
    has_name = RosterField.NAME in fields or RosterField.FIRST_NAME in fields
    return has_name and RosterField.BIRTH_DATE in fields


def build_title_key(title: str) -> str:
    """Drop a remark, except for the persons in it: "Name (child)" becomes "childname"."""
    key = build_match_key(truncate_text(title))
    # "Student #" is a column of numbers, unlike "Student #1".
    key = re.sub("#$", "number", key)
    persons = [match[0] for match in PERSON.finditer("".join(REMARK.findall(key)))]
    main_key = NON_LETTERS.sub("", REMARK.sub("", key))
    return main_key if PERSON.match(main_key) else "".join([*persons, main_key])


def _exclude_other_names(keys_by_index: dict[int, str]) -> dict[int, str]:
    """Beside "Child name", an unqualified "First name" is that of whoever filled in the form."""
    student_patterns = [STUDENT_NAME, STUDENT_FIRST_NAME, STUDENT]
    has_student_name = _find_matching_indexes(keys_by_index, student_patterns)
    has_other_name = _find_matching_indexes(keys_by_index, [NAME, FIRST_NAME])
    if not (has_student_name and has_other_name):
        return keys_by_index
    return {index: key for index, key in keys_by_index.items() if not re.fullmatch(ANY_NAME, key)}


def _find_matching_indexes(keys_by_index: dict[int, str], patterns: list[str]) -> list[int]:
    for pattern in patterns:
        if indexes := [index for index, key in keys_by_index.items() if re.fullmatch(pattern, key)]:
            return indexes
    return []
