from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple

ONE_DAY = timedelta(days=1)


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


def calculate_study_summary(records: Sequence[SessionRecord], *, today: date) -> StudySummary:
    return StudySummary(
        session_count=len(records),
        minutes=sum(record.minutes or 0 for record in records),
        xp=sum(record.xp or 0 for record in records),
        streak=calculate_streak(records, today=today),
    )


def calculate_streak(records: Sequence[SessionRecord], *, today: date) -> int:
    """Count the consecutive dates with at least one minute that end today or yesterday."""
    study_dates = {record.date for record in records if record.minutes}
    current_date = today if today in study_dates else today - ONE_DAY
    day_count = 0
    while current_date in study_dates:
        day_count += 1
        current_date -= ONE_DAY
    return day_count
