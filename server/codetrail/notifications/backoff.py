from datetime import datetime, timedelta

from django.utils import timezone

MIN_RETRY_DELAY = timedelta(seconds=3)
MAX_RETRY_DELAY = timedelta(minutes=5)


def calculate_retry_time(*, failing_since: datetime) -> datetime:
    """Delay the next attempt by a tenth of the time that has elapsed since `failing_since`."""
    now = timezone.now()
    return now + min(max((now - failing_since) / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
