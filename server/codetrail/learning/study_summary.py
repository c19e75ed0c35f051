from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


class SessionRecord(NamedTuple):
    date: date
    minutes: int | None
    xp: int | None


@dataclass(frozen=True)
class StudySummary:
    session_count: int
    minutes: int
    xp: int
    streak: int
    week_streak: int


def calculate_study_summary(records: Sequence[SessionRecord], *, today: date) -> StudySummary:
    return StudySummary(
        session_count=len(records),
        minutes=sum(record.minutes or 0 for record in records),
        xp=sum(record.xp or 0 for record in records),
        streak=calculate_streak(records, today=today),
        week_streak=calculate_week_streak(records, today=today),
    )


def calculate_streak(records: Sequence[SessionRecord], *, today: date) -> int:
    """Count the consecutive dates with at least one minute that end today or yesterday."""
    study_dates = {record.date for record in records if record.minutes}
    return _count_consecutive_dates(study_dates, last_date=today, interval=ONE_DAY)


def calculate_week_streak(records: Sequence[SessionRecord], *, today: date) -> int:
    """Count the consecutive weeks with at least one minute that end this week or last week."""
    mondays = {_get_monday(record.date) for record in records if record.minutes}
    return _count_consecutive_dates(mondays, last_date=_get_monday(today), interval=ONE_WEEK)


def _count_consecutive_dates(dates: set[date], *, last_date: date, interval: timedelta) -> int:
    """The period of `last_date` is not over, so its absence from `dates` is no gap."""
    current_date = last_date if last_date in dates else last_date - interval
    date_count = 0
    while current_date in dates:
        date_count += 1
        current_date -= interval
    return date_count


def _get_monday(day: date) -> date:
    return day - timedelta(days=day.weekday())
