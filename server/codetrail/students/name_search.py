"""Name search and ordering. Names are encrypted, so both run in Python over an academy's roster.

The app's src/utils/search.ts has the same rule. tests/search_cases.json tests both.
"""

import re
import unicodedata
from functools import lru_cache

# Combining marks, and the dots with which ten-key Korean keyboards compose a vowel.
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f\u119e\u11a2]")
PUNCTUATION = re.compile(r"[-\u2010-\u2015'\u2018\u2019\u02bb\u02bc.,]")
# Latin letters that Unicode does not decompose.
BASE_LETTERS = str.maketrans(
    {
        "ø": "o",
        "ł": "l",
        "đ": "d",
        "ð": "d",
        "ħ": "h",
        "\u0131": "i",
        "þ": "th",
        "æ": "ae",
        "œ": "oe",
    }
)
# The keys that type the final consonants, from U+11A8 on.
FINAL_KEYS = (
    "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ "
    "ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ"
)
JAMO_KEYS = {
    **{chr(code): keys for code, keys in enumerate(FINAL_KEYS.split(), start=0x11A8)},
    "ㅀ": "ㄹㅎ",
    "ㅄ": "ㅂㅅ",
    "ㅘ": "ㅗㅏ",
    "ㅙ": "ㅗㅐ",
    "ㅚ": "ㅗㅣ",
    "ㅝ": "ㅜㅓ",
    "ㅞ": "ㅜㅔ",
    "ㅟ": "ㅜㅣ",
    "ㅢ": "ㅡㅣ",
}
KEYSTROKES = {
    ord(unicodedata.normalize("NFKD", jamo)): unicodedata.normalize("NFKD", keys)
    for jamo, keys in JAMO_KEYS.items()
}
LONE_CONSONANT = re.compile("[ㄱ-ㅎ]")
# Makes a syllable of a lone consonant in a name, as in the class ㄱ반.
VOWEL_FILLER = "\u1160"
SYLLABLE_REST = "[\u1160-\u1175]+[\u1100-\u1112]{0,2}"


def normalize_name(name: str) -> str:
    """Return `name` without case and diacritics."""
    if name.isascii():
        return name.lower()
    decomposed_name = unicodedata.normalize("NFKD", name).casefold()
    return IGNORED_CHARACTERS.sub("", decomposed_name).translate(BASE_LETTERS)


def build_sort_key(name: str) -> str:
    return PUNCTUATION.sub("", normalize_name(name))


def matches_search(*, name: str, search_text: str) -> bool:
    """Return whether `name`, without its spaces, contains each word of `search_text`."""
    if not search_text:
        return True
    keystrokes = _convert_to_keystrokes(LONE_CONSONANT.sub(rf"\g<0>{VOWEL_FILLER}", name))
    return all(_compile_word(word).search(keystrokes) for word in search_text.split())


def _convert_to_keystrokes(text: str) -> str:
    """While 한도윤 is typed, the field shows 한동, whose keystrokes are a prefix of the name's."""
    return build_sort_key(text).replace(" ", "").translate(KEYSTROKES)


@lru_cache
def _compile_word(word: str) -> re.Pattern[str]:
    return re.compile("".join(map(_build_character_pattern, word)))


def _build_character_pattern(character: str) -> str:
    """A lone Hangul consonant matches each syllable that starts with it."""
    keystrokes = _convert_to_keystrokes(character)
    if LONE_CONSONANT.match(character):
        return "".join(key + SYLLABLE_REST for key in keystrokes)
    return re.escape(keystrokes)
