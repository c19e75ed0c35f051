"""Splits a cell that lists classes or courses, whose names can contain a separator."""

import re
from collections.abc import Container

from codetrail.rosters.parsing.text import build_match_key

LIST_SEPARATOR = re.compile(r"( ?[,;/|] ?)")
# A line break in a cell is read as a space.
WORD_SEPARATOR = re.compile(r"( and | ?& ?| \+ | )")
MAX_SPLIT_COUNT = 15


def split_names(cell: str, *, known_keys: Container[str]) -> list[str]:
    """Return the names in `cell`. `known_keys` has the match key of each existing name."""
    if cell and build_match_key(cell) in known_keys:
        return [cell]
    names = []
    for item in _split_longest_first(cell, LIST_SEPARATOR, known_keys):
        # "Python A Advanced" must not be read as "Python A" and an unknown rest.
        parts = _split_longest_first(item, WORD_SEPARATOR, known_keys)
        is_known = parts and all(build_match_key(part) in known_keys for part in parts)
        names += parts if is_known else [item]
    return names


def _split_longest_first(
    text: str, separator: re.Pattern[str], known_keys: Container[str]
) -> list[str]:
    # The separators are at the odd indexes.
    tokens = separator.split(text, maxsplit=MAX_SPLIT_COUNT)
    keys = [build_match_key(token) for token in tokens]
    names = []
    start = 0
    while start < len(tokens):
        ends = range(len(tokens), start, -2)
        end = next((end for end in ends if "".join(keys[start:end]) in known_keys), start + 1)
        names.append("".join(tokens[start:end]))
        start = end + 1
    return [name for name in names if name]
