import logging
import time
from collections.abc import Callable

from celery.exceptions import OperationalError
from django.conf import settings
from redis import RedisError

logger = logging.getLogger(__name__)


class RedisCircuitBreaker:
    """Skips calls for REDIS_CIRCUIT_OPEN_SECONDS after one fails.

    A write can publish hundreds of messages. If Redis hangs, it then waits for one timeout only.
    """

    def __init__(self) -> None:
        self._open_until = 0.0

    def call_function(self, function: Callable[[], object]) -> None:
        if time.monotonic() < self._open_until:
            return
        try:
            function()
        except (OperationalError, RedisError) as error:
            self._open_until = time.monotonic() + settings.REDIS_CIRCUIT_OPEN_SECONDS
            logger.error("Call to REDIS_URL failed: %s", error)


REDIS_CIRCUIT_BREAKER = RedisCircuitBreaker()
