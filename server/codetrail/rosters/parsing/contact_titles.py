"""Recognizes the titles of contact columns, and the person whom each one names."""

import re
from dataclasses import dataclass

from codetrail.rosters.parsing.headers import (
    ANY_NAME,
    LAST_NAME,
    NON_LETTERS,
    PHONE,
    RELATION,
    REMARK,
    RosterField,
    build_title_key,
)
from codetrail.rosters.parsing.text import build_match_key, truncate_text

# The synonyms of each kind of person. 부모 (parents) must be tried before 부 and 모.
PERSON_PATTERNS = {
    "guardian": "guardian|parent|carer|caregiver|family(?!name)|보호자|학부모님?|부모님?",
    "mother": "mother|mom|mum|어머니|엄마|모",
    "father": "father|dad|아버지|아빠|부",
    "grandmother": "grandmother|grandma|외?할머니|조모",
    "grandfather": "grandfather|grandpa|외?할아버지|조부",
    "relative": "grandparent|aunt|uncle|이모|고모|삼촌",
    "emergency": "emergency|비상|긴급",
}
CONTACT_PERSON = re.compile("|".join(PERSON_PATTERNS.values()))
QUALIFIER = "(home|work|day(time)?|main|primary|second(ary)?|other|alt(ernate)?|자택|집|직장)"
OWNER = f"(of)?(({CONTACT_PERSON.pattern})s?(or)?|contact|{QUALIFIER}){{1,3}}"
PHONE_TITLE = re.compile(f"({OWNER})?{PHONE}({OWNER})?|{OWNER}번호")
RELATION_TITLE = re.compile(f"({OWNER})?(연락처)?{RELATION}")
PERSON_TITLE = re.compile(
    f"{OWNER}({ANY_NAME}|명|person|details|info)?|{ANY_NAME}{OWNER}|({OWNER})?연락처{ANY_NAME}"
)
LAST_NAME_TITLE = re.compile(f"({OWNER})?{LAST_NAME}({OWNER})?")
ORDINAL = re.compile(r"(?<!\d)\d(?!\d)")


@dataclass(frozen=True)
class TitleOwner:
    # A key of PERSON_PATTERNS. Each value is blank if the title has none.
    kind: str
    # The title's own word for the person, such as "Mom".
    word: str
    # "2" in "Parent 2 phone".
    ordinal: str


def recognize_contact_field(title: str, *, has_numbers: bool) -> RosterField:
    """A title such as "Emergency contact" is above names or numbers, so the cells decide."""
    key = _build_key(title)
    if RELATION_TITLE.fullmatch(key):
        return RosterField.CONTACT_RELATION
    if PERSON_TITLE.fullmatch(key):
        return RosterField.CONTACT_PHONE if has_numbers else RosterField.CONTACT_NAME
    # "Number" alone is above row numbers or student ids.
    if PHONE_TITLE.fullmatch(key) and key != "number":
        return RosterField.CONTACT_PHONE
    return RosterField.IGNORED


def parse_title_owner(title: str) -> TitleOwner:
    person_match = CONTACT_PERSON.search(_build_key(title))
    word = person_match[0] if person_match else ""
    kinds = (kind for kind, pattern in PERSON_PATTERNS.items() if re.fullmatch(pattern, word))
    ordinal_match = ORDINAL.search(title)
    return TitleOwner(
        kind=next(kinds, ""),
        word=word.capitalize(),
        ordinal=ordinal_match[0] if ordinal_match else "",
    )


def is_unqualified_phone_title(title: str) -> bool:
    return re.fullmatch(PHONE, _build_key(title)) is not None


def is_last_name_title(title: str) -> bool:
    return LAST_NAME_TITLE.fullmatch(_build_key(title)) is not None


def _build_key(title: str) -> str:
    """Drop a remark, unless it names a person: "Phone (mother)" becomes "motherphone"."""
    key = build_match_key(truncate_text(title))
    remark = NON_LETTERS.sub("", "".join(REMARK.findall(key)))
    main_key = NON_LETTERS.sub("", REMARK.sub("", key))
    # `build_title_key` knows fewer persons, because it finds them anywhere in a remark.
    return remark + main_key if re.fullmatch(OWNER, remark) else build_title_key(title)
