import re
import unicodedata

CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")
# Soft hyphen, zero-width space, direction marks and byte order mark.
INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]")
APOSTROPHES = re.compile(r"[\u2018\u2019\u02bc]")
DASHES = re.compile(r"[\u2010-\u2015]")
MAX_EXCERPT_LENGTH = 60
# What people and database exports write in a cell instead of leaving it blank.
PLACEHOLDER = re.compile(
    r"[-.?_]*|#?n/a|n\.a\.|\\n|[(<]?(null|none)[)>]?|\(blank\)|unknown|tb[acd]|noe?-?mail"
    r"|없음|모름"
)


def clean_text(text: str) -> str:
    """Normalize `text` to one line in NFC with single spaces."""
    visible_text = INVISIBLE_CHARACTERS.sub("", CONTROL_CHARACTERS.sub(" ", text))
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def build_match_key(text: str) -> str:
    """Return a key that ignores letter case, character width, spaces and typographic marks."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().replace(" ", "")
    return DASHES.sub("-", APOSTROPHES.sub("'", folded_text))


def is_placeholder(text: str) -> bool:
    return PLACEHOLDER.fullmatch(build_match_key(text)) is not None


def truncate_text(text: str, *, max_length: int = MAX_EXCERPT_LENGTH) -> str:
    return text if len(text) <= max_length else f"{text[:max_length]}…"


def quote_text(text: str) -> str:
    return f"“{truncate_text(text)}”"
