"""Network clients that behave as the app does."""

from contextlib import contextmanager

import httpx
import socketio

from codetrail.accounts.services.sessions import create_session
from dev.app_headers import APP_HEADERS
from dev.processes import wait_until

# REQUEST_TIMEOUT_MS in src/services/httpClient.ts.
APP_TIMEOUT_SECONDS = 15


def create_http_client(url, user):
    headers = {
        **APP_HEADERS,
        "Authorization": f"Bearer {create_session(user=user)}",
        "X-Forwarded-Proto": "https",
    }
    return httpx.Client(base_url=url, headers=headers, timeout=APP_TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def record_attendance_events(url, user):
    """Yield the list to which a reconnecting socket of `user` appends each payload."""
    payloads = []
    join_results = []
    client = socketio.Client(handle_sigint=False, reconnection_delay_max=1, request_timeout=60)

    def join_room():
        client.emit("join", f"user:{user.id}", callback=join_results.append)

    client.on("connect", join_room)
    client.on("attendance.changed", payloads.append)
    auth = {"token": create_session(user=user)}
    try:
        client.connect(url, auth=auth, transports=["websocket"], wait_timeout=60)
        wait_until(lambda: any(join_results))
        yield payloads
    finally:
        client.shutdown()
