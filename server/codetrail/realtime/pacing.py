"""Spreads the refetches of many apps over time, so that they do not delay other requests."""

import time

# The app refetches its visible screen at this interval even without an event.
MAX_REFETCH_WINDOW_MS = 60_000
MIN_BROADCAST_SESSION_COUNT = 10
BROADCAST_SPACING_MS = 50
# Per web process. A reconnected app refetches both its account and its screen.
RECONNECTION_SPACING_MS = 120


def get_broadcast_fields(*, session_count: int) -> dict[str, int]:
    """Return the payload fields that make each app refetch at a random time within a window."""
    if session_count < MIN_BROADCAST_SESSION_COUNT:
        return {}
    return {"refetch_window_ms": min(session_count * BROADCAST_SPACING_MS, MAX_REFETCH_WINDOW_MS)}


class RefetchQueue:
    """Assigns evenly spaced refetch times to the apps that reconnect to one web process."""

    def __init__(self) -> None:
        self._due_times_ms: dict[str, int] = {}

    def reserve_refetch(self, *, token: str) -> int:
        """Return the delay in milliseconds. A session holds one reservation at a time."""
        now_ms = round(time.monotonic() * 1000)
        self._due_times_ms = {key: due for key, due in self._due_times_ms.items() if due > now_ms}
        next_due_ms = max(self._due_times_ms.values(), default=now_ms) + RECONNECTION_SPACING_MS
        return self._due_times_ms.setdefault(token, next_due_ms) - now_ms
