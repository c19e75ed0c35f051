from unittest.mock import Mock

import redis

from codetrail.core.circuit_breaker import RedisCircuitBreaker


def call_after_failure(function):
    breaker = RedisCircuitBreaker()
    breaker.call_function(Mock(side_effect=redis.TimeoutError))
    breaker.call_function(function)


def test_call_within_the_open_period_is_skipped(settings):
    settings.REDIS_CIRCUIT_OPEN_SECONDS = 3600
    function = Mock()

    call_after_failure(function)

    function.assert_not_called()


def test_call_after_the_open_period_is_made(settings):
    settings.REDIS_CIRCUIT_OPEN_SECONDS = 0
    function = Mock()

    call_after_failure(function)

    function.assert_called_once()
