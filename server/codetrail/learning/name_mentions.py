"""Finds students' names in free text, without assuming which part is the given name."""

import re
from collections.abc import Iterable
from itertools import pairwise

from codetrail.students.name_search import build_sort_key, normalize_name

ASCII_WORD = re.compile(r"[a-z]{2,}")
# A shorter piece of a name with a hyphen or an apostrophe, as in Do-yun, is often an ordinary word.
ASCII_PIECE = re.compile(r"[a-z]{4,}")
ASCII_LETTERS = re.compile(r"[a-z]+")
NON_WORD_CHARACTER = re.compile(r"\W")
CJK_WORD = re.compile(r"[\u2e80-\U0003ffff]+")


class NameFinder:
    def __init__(self, names: Iterable[str]) -> None:
        # One call for all names is several times faster than one for each.
        all_names = " ".join(names)
        other_words = " ".join(set(CJK_WORD.sub(" ", all_names).split()))
        plain_words = build_sort_key(other_words)
        self._ascii_parts = {
            *ASCII_WORD.findall(plain_words),
            *ASCII_PIECE.findall(normalize_name(other_words)),
        }
        self._other_parts = [
            *normalize_name("\n".join(_get_cjk_parts(all_names))).splitlines(),
            *(word for word in plain_words.split() if not word.isascii() and len(word) > 1),
        ]

    def contains_name(self, text: str) -> bool:
        """A part in ASCII letters must be a whole word. In other scripts, a suffix can follow."""
        normalized_text = normalize_name(text)
        if self._ascii_parts.intersection(_get_ascii_spellings(normalized_text)):
            return True
        spellings = f" {build_sort_key(text)} {NON_WORD_CHARACTER.sub(' ', normalized_text)}"
        return any(part in spellings for part in self._other_parts)


def _get_ascii_spellings(text: str) -> set[str]:
    """Include Ava for "Ava-led", Doyun for "Do-yun's", and Darcy for "D'Arcy"."""
    spellings: set[str] = set()
    for word in text.split():
        pieces = ASCII_LETTERS.findall(word)
        spellings.update(pieces, map("".join, pairwise(pieces)), ["".join(pieces)])
    return spellings


def _get_cjk_parts(names: str) -> set[str]:
    """A Korean, Chinese or Japanese name has no space before its given name."""
    words = CJK_WORD.findall(names)
    # These are in both the full name and a given name of two characters.
    endings = {word[-2:] for word in words if len(word) > 1}
    # A given name of one syllable starts a word and takes a suffix: 김솔 is called 솔이.
    return endings | {f" {word[-1]}이" for word in words if len(word) == 2}
