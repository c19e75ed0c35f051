"""Describes sorted lists of lesson dates in a few words."""

from datetime import date, timedelta

from django.utils.dates import WEEKDAYS
from django.utils.text import get_text_list

from codetrail.core.date_formats import format_day

MAX_LISTED_DATE_COUNT = 3


def list_gaps(dates: list[date]) -> list[date]:
    """Return the dates that a weekly series from the first to the last of `dates` also has."""
    weekdays = {day.weekday() for day in dates}
    day_count = (dates[-1] - dates[0]).days
    spanned_dates = (dates[0] + timedelta(days=offset) for offset in range(day_count))
    return [day for day in spanned_dates if day.weekday() in weekdays and day not in dates]


def format_date_series(dates: list[date], *, exceptions: list[date], is_open_ended: bool) -> str:
    """Return, for example, "Every Monday from Mon 8 June, except Mon 15 June"."""
    if len(dates) <= max(MAX_LISTED_DATE_COUNT, len(exceptions)):
        return _format_dates(dates)
    weekday_names = [str(WEEKDAYS[weekday]) for weekday in sorted({day.weekday() for day in dates})]
    text = f"Every {get_text_list(weekday_names, 'and')} from {format_day(dates[0])}"
    if not is_open_ended:
        text += f" to {format_day(dates[-1])}"
    if exceptions:
        text += f", except {_format_dates(exceptions)}"
    return text


def format_first_dates(dates: list[date]) -> str:
    """Return, for example, "Mon 8 June and 12 later days"."""
    if len(dates) <= MAX_LISTED_DATE_COUNT:
        return _format_dates(dates)
    return f"{format_day(dates[0])} and {len(dates) - 1} later days"


def _format_dates(dates: list[date]) -> str:
    return get_text_list([format_day(day) for day in dates], "and")
