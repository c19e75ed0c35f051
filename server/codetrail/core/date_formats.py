from datetime import date

from django.utils import dateformat


def format_day(day: date) -> str:
    """Return, for example, "Mon 1 June"."""
    return dateformat.format(day, "D j F")
