"""Finds students' names in free text, without assuming which part is the given name."""

import re

from codetrail.students.name_search import normalize_name

ASCII_WORD = re.compile(r"[a-z]+")


def split_name(name: str) -> set[str]:
    """Return the normalized parts of `name` by which a text can refer to its student."""
    words = name.split()
    if len(words) == 1 and not normalize_name(name).isascii():
        # A Korean, Chinese or Japanese name has no space between its parts.
        words += [name[1:], name[-2:]]
    return {_normalize_text(word) for word in words if len(word.strip("-.")) > 1}


def contains_name(text: str, name_parts: set[str]) -> bool:
    """A part in ASCII letters must be a whole word. In other scripts, a suffix can follow it."""
    normalized_text = _normalize_text(text)
    words = set(ASCII_WORD.findall(normalized_text))
    return any(
        part in (words if ASCII_WORD.fullmatch(part) else normalized_text) for part in name_parts
    )


def _normalize_text(text: str) -> str:
    return normalize_name(text).replace("-", "")
