"""Parses a column of dates. The order of day, month and year is derived or asked, never guessed."""

import calendar
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from django.db import models

MONTH_NUMBERS = {
    **{name.lower(): number for number, name in enumerate(calendar.month_name) if name},
    **{name.lower(): number for number, name in enumerate(calendar.month_abbr) if name},
    "sept": 9,
}
SPREADSHEET_EPOCH = date(1899, 12, 30)
MAX_DATE_LENGTH = 40
TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d\d.*")
# The weekday, the ordinal suffix and the preposition in "Monday 14th of March".
FILLER = re.compile(
    rf"(?<=\d)(st|nd|rd|th)\b|\b(of|{'|'.join([*calendar.day_name, *calendar.day_abbr])})\b",
    re.IGNORECASE,
)
# YYYYMMDD, or three two-digit numbers.
COMPACT_DATE = re.compile(r"([0-9]{4}|[0-9]{2})([0-9]{2})([0-9]{2})")
SERIAL_NUMBER = re.compile(r"[0-9]{5}")
DATE_PART = re.compile(r"[0-9]+|[a-z]+")


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"
    YEAR_FIRST = "year_first"


@dataclass(frozen=True)
class DateCandidate:
    order: DateOrder
    date: date


@dataclass(frozen=True)
class AmbiguousDate:
    text: str
    candidates: list[DateCandidate]


def parse_date(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` denotes in each order in which it is valid."""
    match _split_date(text):
        case [month, day, year] if month in MONTH_NUMBERS:
            dates = dict.fromkeys(DateOrder, _build_date(year=year, month=month, day=day))
        case [year, month, day] if len(year) == 4:
            dates = dict.fromkeys(DateOrder, _build_date(year=year, month=month, day=day))
        case [day, month, year] if month in MONTH_NUMBERS:
            dates = dict.fromkeys(DateOrder, _build_date(year=year, month=month, day=day))
        case [first, second, third]:
            dates = {
                DateOrder.DAY_FIRST: _build_date(day=first, month=second, year=third),
                DateOrder.MONTH_FIRST: _build_date(month=first, day=second, year=third),
                DateOrder.YEAR_FIRST: _build_date(year=first, month=second, day=third),
            }
        case _:
            dates = {}
    return {order: value for order, value in dates.items() if value is not None}


def list_possible_orders(texts: Sequence[str]) -> list[DateOrder]:
    """Return the orders in which all dates of `texts` are valid, or every order if none is."""
    parsed_dates = [dates for dates in map(parse_date, texts) if dates]
    orders = [order for order in DateOrder if all(order in dates for dates in parsed_dates)]
    return orders or list(DateOrder)


def list_date_candidates(text: str, *, orders: Sequence[DateOrder]) -> list[DateCandidate]:
    dates = parse_date(text)
    return [DateCandidate(order=order, date=dates[order]) for order in orders if order in dates]


def find_ambiguous_date(
    texts: Sequence[str], *, orders: Sequence[DateOrder]
) -> AmbiguousDate | None:
    """Return the text with the most distinct candidates, or None if no text has two."""

    def count_distinct_dates(text: str) -> int:
        return len({candidate.date for candidate in list_date_candidates(text, orders=orders)})

    text = max(texts, key=count_distinct_dates, default="")
    if count_distinct_dates(text) < 2:
        return None
    return AmbiguousDate(text=text, candidates=list_date_candidates(text, orders=orders))


def _split_date(text: str) -> list[str]:
    if len(text) > MAX_DATE_LENGTH:
        return []
    date_text = TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", text).lower())
    if SERIAL_NUMBER.fullmatch(date_text):
        date_text = (SPREADSHEET_EPOCH + timedelta(days=int(date_text))).isoformat()
    if compact_date := COMPACT_DATE.fullmatch(date_text):
        return list(compact_date.groups())
    return DATE_PART.findall(FILLER.sub("", date_text))


def _build_date(*, year: str, month: str, day: str) -> date | None:
    # Every student was born in this century.
    full_year = f"20{year}" if len(year) == 2 else year
    if len(full_year) != 4:
        return None
    try:
        return date(int(full_year), MONTH_NUMBERS.get(month) or int(month), int(day))
    except (ValueError, OverflowError):
        return None
