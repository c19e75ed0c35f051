"""Dates and times in the active language, whose catalog translates each format string."""

from datetime import date, datetime, time

from django.utils import dateformat, timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, pgettext

# Django's Korean catalog does not shorten the weekdays of the format "D". Listing them here adds
# them to this project's catalogs, which take precedence.
SHORT_WEEKDAYS = [
    gettext_lazy("Mon"),
    gettext_lazy("Tue"),
    gettext_lazy("Wed"),
    gettext_lazy("Thu"),
    gettext_lazy("Fri"),
    gettext_lazy("Sat"),
    gettext_lazy("Sun"),
]


def format_day(day: date) -> str:
    """Return, for example, "Mon 1 June", or "Mon 1 June 2026" in another year."""
    if _is_in_current_year(day):
        return dateformat.format(day, pgettext("Django date format", "D j F"))
    return dateformat.format(day, pgettext("Django date format", "D j F Y"))


def format_full_date(day: date) -> str:
    """Return, for example, "14 March 2016"."""
    return dateformat.format(day, pgettext("Django date format", "j F Y"))


def format_month(month: date) -> str:
    """Return, for example, "June", or "June 2026" in another year."""
    if _is_in_current_year(month):
        return dateformat.format(month, "F")
    return dateformat.format(month, pgettext("Django date format", "F Y"))


def format_time(local_time: datetime | time) -> str:
    """Return, for example, "16:05"."""
    return dateformat.time_format(local_time, pgettext("Django date format", "H:i"))


def format_time_range(local_start: datetime | time, local_end: datetime | time) -> str:
    """Return, for example, "16:00 – 18:00"."""
    start, end = format_time(local_start), format_time(local_end)
    if (local_start.hour < 12) == (local_end.hour < 12):
        short_format = pgettext("Django date format without AM or PM", "H:i")
        end = dateformat.time_format(local_end, short_format)
    return format_range(start, end)


def format_day_and_time(local_time: datetime) -> str:
    """Return, for example, "Mon 1 June, 16:05"."""
    return _("%(day)s, %(time)s") % {"day": format_day(local_time), "time": format_time(local_time)}


def format_range(start: str, end: str) -> str:
    """Join two formatted dates or times."""
    return _("%(start)s – %(end)s") % {"start": start, "end": end}


def _is_in_current_year(day: date) -> bool:
    return day.year == timezone.localdate().year
