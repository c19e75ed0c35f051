"""Parses English and Korean lists of weekdays, such as "Mon/Wed", "MWF", "Mon-Fri" and "월수"."""

import re

from codetrail.rosters.parsing.text import build_match_key

# In ISO order. A single "t" is Tuesday only before a Wednesday or a Thursday.
DAY_PATTERNS = [
    "monday|mon?|m|월",
    r"tuesday|tues(?!at|un)|tue?|t(?=\W*(?:w|th))|화",
    "wednesday|wed?|w|수",
    "thursday|thurs(?!at|un)|thur?|th|목",
    "friday|fri?|f|금",
    "saturday|sat?|토",
    "sunday|sun?|일",
]
DAY = re.compile("|".join(f"({pattern})" for pattern in DAY_PATTERNS))
# A plural, a conjunction, a weekly frequency or a clock time.
FILLER = re.compile(
    r"(?<=day)s\b|\b(?:and|every|only)\b|요일|매주|주 ?\d ?회"
    r"|(?:\d\d? ?[-–~] ?)?\d\d?(?::\d\d|시| ?[ap]m)+",
    re.IGNORECASE,
)
# Three days joined by dashes, as in "Mon-Wed-Fri", are a list.
DAY_RANGE = re.compile(r"(?<!-)([1-7])\.?(?:-|~|to)([1-7])(?!\.?-[1-7])")


def parse_weekdays(text: str) -> set[int]:
    """Return the ISO weekdays in `text`, or none if it has any other word or number."""
    key = build_match_key(FILLER.sub("", text))
    digits = DAY.sub(lambda match: str(match.lastindex), key)
    if re.search(r"\d", key) or re.search(r"[^\W\d]", digits):
        return set()
    return {int(digit) for digit in re.findall(r"\d", DAY_RANGE.sub(_expand_range, digits))}


def _expand_range(day_range: re.Match[str]) -> str:
    """Return the digit of each day. A range such as "Sun-Thu" continues in the next ISO week."""
    two_weeks = "1234567" * 2
    start = two_weeks.index(day_range[1])
    return two_weeks[start : two_weeks.index(day_range[2], start) + 1]
