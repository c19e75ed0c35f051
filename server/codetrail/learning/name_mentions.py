"""Finds students' names in free text, without assuming which part is the given name."""

import re
from collections.abc import Iterable

from codetrail.students.name_search import normalize_name

ASCII_WORD = re.compile(r"[a-z]{2,}")
CJK_CHARACTER = r"[\u2e80-\U0003ffff]"
# A Korean, Chinese or Japanese name has no space between its parts. Its last two characters occur
# in both the full and the given name, so the characters before them are not searched for.
CJK_NAME_PREFIX = re.compile(rf"{CJK_CHARACTER}+(?={CJK_CHARACTER}{{2}})")


class NameFinder:
    def __init__(self, names: Iterable[str]) -> None:
        # One call for all names is several times faster than one for each.
        words = set(CJK_NAME_PREFIX.sub("", " ".join(names)).split())
        parts = _normalize_text(" ".join(word for word in words if len(word.strip("-.")) > 1))
        self._ascii_parts = set(ASCII_WORD.findall(parts))
        self._other_parts = [part for part in parts.split() if not part.isascii()]

    def contains_name(self, text: str) -> bool:
        """A part in ASCII letters must be a whole word. In other scripts, a suffix can follow."""
        normalized_text = _normalize_text(text)
        if self._ascii_parts.intersection(ASCII_WORD.findall(normalized_text)):
            return True
        return any(part in normalized_text for part in self._other_parts)


def _normalize_text(text: str) -> str:
    return normalize_name(text).replace("-", "")
