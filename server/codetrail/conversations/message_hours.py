from datetime import datetime, time, timedelta

from codetrail.accounts.models import Academy


def get_next_opening_time(academy: Academy) -> datetime | None:
    """Return when the message hours of `academy` next start, or None during them."""
    now = academy.get_local_now()
    start, end = academy.message_hours_start, academy.message_hours_end
    if _is_in_range(now.time(), start=start, end=end):
        return None
    opening_date = now.date() if now.time() < start else now.date() + timedelta(days=1)
    return datetime.combine(opening_date, start, academy.get_zone())


def _is_in_range(value: time, *, start: time, end: time) -> bool:
    """Unless `end` is after `start`, the range passes midnight. Equal times cover the whole day."""
    if start < end:
        return start <= value < end
    return value >= start or value < end
