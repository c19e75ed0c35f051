"""Finds students' names in free text, without assuming which part is the given name."""

import re
from collections.abc import Iterable

from codetrail.students.name_search import normalize_name

ASCII_WORD = re.compile(r"[a-z]+")


class NameFinder:
    def __init__(self, names: Iterable[str]) -> None:
        # One call for all parts is several times faster than one for each.
        parts = _normalize_text(" ".join({part for name in names for part in _split_name(name)}))
        all_parts = set(parts.split())
        self._ascii_parts = {part for part in all_parts if ASCII_WORD.fullmatch(part)}
        self._other_parts = all_parts - self._ascii_parts

    def contains_name(self, text: str) -> bool:
        """A part in ASCII letters must be a whole word. In other scripts, a suffix can follow."""
        normalized_text = _normalize_text(text)
        if self._ascii_parts.intersection(ASCII_WORD.findall(normalized_text)):
            return True
        return any(part in normalized_text for part in self._other_parts)


def _split_name(name: str) -> list[str]:
    """Return the parts of `name` by which a text can refer to its student."""
    words = name.split()
    if len(words) == 1 and not normalize_name(name).isascii():
        # A Korean, Chinese or Japanese name has no space between its parts.
        words += [name[1:], name[-2:]]
    return [word for word in words if len(word.strip("-.")) > 1]


def _normalize_text(text: str) -> str:
    return normalize_name(text).replace("-", "")
