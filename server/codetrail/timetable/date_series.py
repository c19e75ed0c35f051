"""Describes sorted lists of lesson dates in a few words. Equal values have equal descriptions."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.utils.dates import WEEKDAYS
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from codetrail.core.date_formats import format_day
from codetrail.core.translation import format_list

MAX_LISTED_DATE_COUNT = 3


@dataclass(frozen=True)
class ListedDates:
    dates: tuple[date, ...]

    def format_text(self) -> str:
        return format_list([format_day(day) for day in self.dates])


@dataclass(frozen=True)
class CountedDates:
    first_date: date
    later_count: int

    def format_text(self) -> str:
        """Return, for example, "Mon 8 June and 12 later days"."""
        text = ngettext(
            "%(day)s and %(count)s later day", "%(day)s and %(count)s later days", self.later_count
        )
        return text % {"day": format_day(self.first_date), "count": self.later_count}


@dataclass(frozen=True, kw_only=True)
class WeeklyDates:
    # Monday is 0.
    weekdays: tuple[int, ...]
    first_date: date
    last_date: date | None
    exceptions: tuple[date, ...]

    def format_text(self) -> str:
        """Return, for example, "Every Monday from Mon 8 June, except Mon 15 June"."""
        if not self.exceptions:
            return self._format_recurrence()
        # Translators: `recurrence` is "Every Monday from Mon 8 June", with or without a last day.
        return _("%(recurrence)s, except %(days)s") % {
            "recurrence": self._format_recurrence(),
            "days": ListedDates(self.exceptions).format_text(),
        }

    def _format_recurrence(self) -> str:
        values = {
            "weekdays": format_list([str(WEEKDAYS[weekday]) for weekday in self.weekdays]),
            "first_day": format_day(self.first_date),
        }
        if self.last_date is None:
            return _("Every %(weekdays)s from %(first_day)s") % values
        values["last_day"] = format_day(self.last_date)
        return _("Every %(weekdays)s from %(first_day)s to %(last_day)s") % values


DateSeries = ListedDates | CountedDates | WeeklyDates


def list_gaps(dates: list[date]) -> list[date]:
    """Return the dates that a weekly series from the first to the last of `dates` also has."""
    weekdays = {day.weekday() for day in dates}
    day_count = (dates[-1] - dates[0]).days
    spanned_dates = (dates[0] + timedelta(days=offset) for offset in range(day_count))
    return [day for day in spanned_dates if day.weekday() in weekdays and day not in dates]


def build_weekly_series(
    dates: list[date], *, exceptions: list[date], is_open_ended: bool
) -> DateSeries:
    if len(dates) <= max(MAX_LISTED_DATE_COUNT, len(exceptions)):
        return ListedDates(tuple(dates))
    return WeeklyDates(
        weekdays=tuple(sorted({day.weekday() for day in dates})),
        first_date=dates[0],
        last_date=None if is_open_ended else dates[-1],
        exceptions=tuple(exceptions),
    )


def build_counted_series(dates: list[date]) -> DateSeries:
    if len(dates) <= MAX_LISTED_DATE_COUNT:
        return ListedDates(tuple(dates))
    return CountedDates(first_date=dates[0], later_count=len(dates) - 1)
