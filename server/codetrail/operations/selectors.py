from datetime import timedelta

import redis
from django import db
from django.conf import settings
from django.utils import timezone

from codetrail.attendance.selectors.cutoff import is_cutoff_running
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import DeliveryStatus, EmailStatus, Notification, OutgoingEmail

MAX_PENDING_PUSH_AGE = timedelta(minutes=2)
MAX_EMAIL_FAILURE_DURATION = timedelta(minutes=15)


def check_dependencies() -> dict[str, bool]:
    """Return whether each dependency works, by name."""
    is_redis_reachable = _ping_redis()
    checks = {
        "cutoff_job": is_cutoff_running,
        "push_delivery": _are_pushes_delivered,
        "email_delivery": _are_emails_delivered,
    }
    try:
        with bypass_row_security():
            results = {name: run_check() for name, run_check in checks.items()}
    except db.Error:
        return {"database": False, "redis": is_redis_reachable, **dict.fromkeys(checks, False)}
    return {"database": True, "redis": is_redis_reachable, **results}


def _are_pushes_delivered() -> bool:
    return not Notification.objects.filter(
        delivery_status=DeliveryStatus.PUSH_PENDING,
        created_at__lt=timezone.now() - MAX_PENDING_PUSH_AGE,
    ).exists()


def _are_emails_delivered() -> bool:
    # An invitation that waits for the daily limit has no recent attempt, and is no failure.
    now = timezone.now()
    return not OutgoingEmail.objects.filter(
        status=EmailStatus.PENDING,
        first_attempt_at__lt=now - MAX_EMAIL_FAILURE_DURATION,
        last_attempt_at__gt=now - MAX_EMAIL_FAILURE_DURATION,
    ).exists()


def _ping_redis() -> bool:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
