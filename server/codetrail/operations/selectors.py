import redis
from django import db
from django.conf import settings

from codetrail.attendance.selectors.cutoff import is_cutoff_running


def check_dependencies() -> dict[str, bool]:
    """Return whether each dependency works, by name."""
    is_redis_reachable = _ping_redis()
    try:
        return {"database": True, "redis": is_redis_reachable, "cutoff_job": is_cutoff_running()}
    except db.Error:
        return {"database": False, "redis": is_redis_reachable, "cutoff_job": False}


def _ping_redis() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
