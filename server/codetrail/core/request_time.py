"""The time at which a request reached the web process, before it waited for a thread or a lock."""

from contextvars import ContextVar
from datetime import datetime

from django.utils import timezone

_request_time: ContextVar[datetime] = ContextVar("request_time")


def record_request_time() -> None:
    """Call this in the request's asyncio task, whose context a2wsgi copies to the thread."""
    _request_time.set(timezone.now())


def get_request_time() -> datetime:
    """Return the time of the current request, or the current time outside a request."""
    return _request_time.get(timezone.now())
