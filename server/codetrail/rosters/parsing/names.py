"""Builds a full name, in the order in which it is spoken, from a roster's name cells."""

import re

# Hangul, kana and Han names have the family name first, and no space.
EAST_ASIAN_NAME = re.compile(r"[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]+")
GENERATION_SUFFIX = re.compile(r"(jr|sr|ii|iii|iv)\.?", re.IGNORECASE)


def build_full_name(*, name: str, first_name: str, last_name: str) -> str:
    if first_name and last_name:
        return _join_name(first_name=first_name, last_name=last_name)
    full_name = reorder_name(name or first_name)
    if last_name and not _includes_last_name(full_name, last_name):
        return _join_name(first_name=full_name, last_name=last_name)
    return full_name


def reorder_name(name: str) -> str:
    """Convert "Quill, Tessa" to "Tessa Quill". "Sam Quill, Jr." is unchanged."""
    match [part.strip() for part in name.split(",")]:
        case [last_name, first_name] if not GENERATION_SUFFIX.fullmatch(first_name):
            return _join_name(first_name=first_name, last_name=last_name)
        case [last_name, first_name, suffix] if GENERATION_SUFFIX.fullmatch(suffix):
            return f"{first_name} {last_name}, {suffix}"
        case _:
            return name


def _join_name(*, first_name: str, last_name: str) -> str:
    if EAST_ASIAN_NAME.fullmatch(last_name + first_name):
        return last_name + first_name
    return f"{first_name} {last_name}".strip()


def _includes_last_name(name: str, last_name: str) -> bool:
    if EAST_ASIAN_NAME.fullmatch(name):
        # A two-syllable given name can start with the syllable of the family name.
        return name.startswith(last_name) and len(name) > 2
    return f" {last_name} " in f" {name} "
