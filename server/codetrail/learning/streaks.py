from collections.abc import Set
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


def calculate_streak(*, study_dates: Set[date], today: date) -> int:
    """Return the number of consecutive `study_dates` that end today or yesterday."""
    current_date = today if today in study_dates else today - ONE_DAY
    day_count = 0
    while current_date in study_dates:
        day_count += 1
        current_date -= ONE_DAY
    return day_count
