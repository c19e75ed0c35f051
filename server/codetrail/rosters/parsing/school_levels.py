import re

from django.utils.translation import gettext as _

from codetrail.rosters.parsing.text import build_match_key, quote_text
from codetrail.students.models import SchoolLevel

MIDDLE_SCHOOL_AGE = 13
GRADE_WORDS = re.compile(r"school|grade|학교|학생|학년|(?<=\d)(st|nd|rd|th)|^gr?(?=\.?\d)|\W")
LEVEL_PATTERNS = {
    SchoolLevel.ELEMENTARY: r"(elem(entary)?|primary|\w*초등?)[1-6]?|[k4-6]",
    SchoolLevel.MIDDLE: r"(mid(dle)?|juniorhigh|\w*중등?)[1-9]?|[7-9]",
}
# Korean schools have grades 1 to 3 at both levels.
AMBIGUOUS_GRADES = {"", "1", "2", "3"}


def parse_school_level(text: str, *, age: int, warnings: list[str]) -> SchoolLevel:
    """Return the level that `text` names as a level or a grade, or else the one for `age`."""
    key = GRADE_WORDS.sub("", build_match_key(text))
    for school_level, pattern in LEVEL_PATTERNS.items():
        if re.fullmatch(pattern, key):
            return school_level
    if key not in AMBIGUOUS_GRADES:
        warnings.append(
            _("%(text)s isn’t a school level, so the age decides.") % {"text": quote_text(text)}
        )
    return SchoolLevel.ELEMENTARY if age < MIDDLE_SCHOOL_AGE else SchoolLevel.MIDDLE
