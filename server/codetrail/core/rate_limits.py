from dataclasses import dataclass
from datetime import timedelta
from typing import ClassVar

from django.db.models import F
from django.utils import timezone

from codetrail.core.errors import TooManyAttemptsError, TooManyDailyAttemptsError
from codetrail.core.hashing import calculate_hmac
from codetrail.core.models import RateLimitCounter
from codetrail.core.row_security import bypass_row_security


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_attempt_count` attempts per key in the window that the first one starts."""

    window_duration: ClassVar[timedelta]
    error_class: ClassVar[type[TooManyAttemptsError]]

    name: str
    max_attempt_count: int

    def record_attempt(self, key: str) -> None:
        """Count one attempt for `key`, or raise `error_class` at the limit."""
        now = timezone.now()
        with bypass_row_security():
            # Lock the row so that concurrent requests read the updated count.
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key_hash=self._hash_key(key), defaults={"expires_at": now + self.window_duration}
            )
            if counter.expires_at <= now:
                counter.attempt_count = 0
                counter.expires_at = now + self.window_duration
            if counter.attempt_count >= self.max_attempt_count:
                raise self.error_class
            counter.attempt_count += 1
            counter.save()

    def remove_attempt(self, key: str) -> None:
        """Exclude a recorded attempt that succeeded from the count for `key`."""
        counters = RateLimitCounter.objects.filter(key_hash=self._hash_key(key))
        with bypass_row_security():
            counters.filter(attempt_count__gt=0).update(attempt_count=F("attempt_count") - 1)

    def _hash_key(self, key: str) -> str:
        return calculate_hmac(purpose=self.name, value=key)


class HourlyRateLimit(RateLimit):
    window_duration = timedelta(hours=1)
    error_class = TooManyAttemptsError


class DailyRateLimit(RateLimit):
    window_duration = timedelta(days=1)
    error_class = TooManyDailyAttemptsError
