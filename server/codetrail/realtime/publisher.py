import json
from functools import cache

import socketio
from django.conf import settings
from redis import Redis

from codetrail.realtime.rooms import get_redis_channel


class RedisPublisher(socketio.PubSubManager):
    """Raises for the circuit breaker if Redis fails; `socketio.RedisManager` only logs."""

    def __init__(self) -> None:
        super().__init__(channel=get_redis_channel(), write_only=True)
        self._redis = Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS)

    def _publish(self, data: dict[str, object]) -> None:
        self._redis.publish(self.channel, json.dumps(data))


@cache
def get_publisher() -> RedisPublisher:
    return RedisPublisher()
