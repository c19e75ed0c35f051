"""Spreads the refetches of many apps over time, so that they do not delay other requests."""

import asyncio
from collections.abc import Callable

MAX_REFETCH_WINDOW_MS = 120_000
MIN_BROADCAST_SESSION_COUNT = 10
BROADCAST_SPACING_MS = 50
# Per web process. A reconnected app refetches both its account and its screen.
RECONNECTION_SPACING_SECONDS = 0.08


def get_broadcast_fields(*, session_count: int) -> dict[str, int]:
    """Return the payload fields that make each app refetch at a random time within a window."""
    if session_count < MIN_BROADCAST_SESSION_COUNT:
        return {}
    return {"refetch_window_ms": min(session_count * BROADCAST_SPACING_MS, MAX_REFETCH_WINDOW_MS)}


class RefetchQueue:
    """Releases the apps that reconnect to one web process in order, and none while it is busy."""

    def __init__(self, *, is_process_busy: Callable[[], bool]) -> None:
        self._is_process_busy = is_process_busy
        self._lock = asyncio.Lock()
        self._reservations: dict[str, asyncio.Task[None]] = {}

    async def wait_for_release(self, *, token: str) -> None:
        """Concurrent calls for the session of `token` share one reservation."""
        if token not in self._reservations:
            self._reservations[token] = asyncio.create_task(self._hold_reservation(token))
        await self._reservations[token]

    async def _hold_reservation(self, token: str) -> None:
        async with self._lock:
            await asyncio.sleep(RECONNECTION_SPACING_SECONDS)
            while self._is_process_busy():
                await asyncio.sleep(RECONNECTION_SPACING_SECONDS)
        del self._reservations[token]
