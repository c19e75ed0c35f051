"""Extracts e-mail addresses from cells that also hold names, labels and remarks."""

import re
import unicodedata

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.translation import gettext as _

from codetrail.rosters.parsing.headers import STUDENT
from codetrail.rosters.parsing.text import is_placeholder, quote_text

MAX_EMAIL_COUNT = 4
SEPARATORS = re.compile(r"[,;/|]| (?:and|or|&) ")
# `Vale, Ines <ines@example.com>`, as mail programs copy it.
NAMED_EMAIL = re.compile(r"(?:^|(?<=[,;/|> ]))[^<>@]*<([^<>]*)>")
MAILTO_LINK = re.compile(r"mailto:([^\s?>]*)(?:\?[^\s>]*)?")
# `(grandma)`, `[work]` or `Mom:`.
REMARK = re.compile(r"\([^()@]*\)|\[[^\[\]@]*\]|(?<![^\s,;/|])[^\s@,;/|:]+(?: \d)? ?:")
ADDRESS = r"[^\s,;/|:@]+@[^\s,;/|(\[]+"
STUDENT_LABEL = rf"\b{STUDENT}(\Ws)?( e-?mail)?"
# `Student: tessa@example.com` or `tessa@example.com (student)`.
STUDENT_EMAIL = re.compile(
    rf"{STUDENT_LABEL} ?[:<(] ?{ADDRESS}|{ADDRESS} ?[(\[]{STUDENT_LABEL}[)\]]"
)
BRACKETS = str.maketrans("([)]", "<<>>")


def parse_emails(cells: list[str], *, warnings: list[str]) -> list[str]:
    """Return the distinct addresses, and append to `warnings` what is not one."""
    emails = []
    for item in (item for cell in cells for item in _split_items(cell, warnings)):
        words = [word.removesuffix(".").strip("'\"") for word in item.split()]
        # The valid part of `ines vale@example.com` would be a stranger's address.
        if all(map(_is_email, words)):
            emails += words
        else:
            warnings.append(_("%(text)s isn’t an e-mail address.") % {"text": quote_text(item)})
    distinct_emails = list(dict.fromkeys(emails))
    if len(distinct_emails) > MAX_EMAIL_COUNT:
        warnings.append(
            _("Only the first %(limit)s e-mail addresses are imported.")
            % {"limit": MAX_EMAIL_COUNT}
        )
    return distinct_emails[:MAX_EMAIL_COUNT]


def _split_items(cell: str, warnings: list[str]) -> list[str]:
    text = MAILTO_LINK.sub(r"\1", unicodedata.normalize("NFKC", cell).lower())
    for match in STUDENT_EMAIL.finditer(text):
        warnings.append(_("%(text)s isn’t a guardian’s address.") % {"text": quote_text(match[0])})
    text = REMARK.sub(" ", STUDENT_EMAIL.sub(",", text)).translate(BRACKETS)
    items = SEPARATORS.split(NAMED_EMAIL.sub(r",\1,", text))
    return [item.strip() for item in items if not is_placeholder(item)]


def _is_email(text: str) -> bool:
    try:
        validate_email(text)
    except ValidationError:
        return False
    return True
