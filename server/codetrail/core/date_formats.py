from datetime import date

from django.utils import dateformat, timezone


def format_day(day: date) -> str:
    """Return, for example, "Mon 1 June", or "Mon 1 June 2026" in another year."""
    return dateformat.format(day, "D j F" if _is_in_current_year(day) else "D j F Y")


def format_full_date(day: date) -> str:
    """Return, for example, "14 March 2016"."""
    return dateformat.format(day, "j F Y")


def format_month(month: date) -> str:
    """Return, for example, "June", or "June 2026" in another year."""
    return dateformat.format(month, "F" if _is_in_current_year(month) else "F Y")


def _is_in_current_year(day: date) -> bool:
    return day.year == timezone.localdate().year
