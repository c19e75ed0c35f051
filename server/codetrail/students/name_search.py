"""Name search and ordering. Names are encrypted, so both run in Python over an academy's roster."""

import re
import unicodedata

COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def normalize_name(name: str) -> str:
    """Return `name` without case and accents. The result is also the sort key of a name."""
    decomposed_name = unicodedata.normalize("NFKD", name)
    # The iOS keyboard types a curly apostrophe.
    return COMBINING_MARKS.sub("", decomposed_name).replace("’", "'").casefold()


def matches_search(*, name: str, search_text: str) -> bool:
    """Return whether `name` contains each word of `search_text`."""
    normalized_name = normalize_name(name)
    return all(word in normalized_name for word in normalize_name(search_text).split())
