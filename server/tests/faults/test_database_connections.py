from threading import Event

import pytest
import socketio

from codetrail.accounts.services.sessions import create_session
from tests.faults.blocking import (
    TIMEOUT_SECONDS,
    block_authentication,
    occupy_request_threads,
    wait_for_blocked_queries,
)
from tests.faults.faults import terminate_database_connections

pytestmark = pytest.mark.real_processes


@pytest.fixture
def socket_client(deployment):
    client = socketio.Client(
        handle_sigint=False, reconnection=False, request_timeout=TIMEOUT_SECONDS
    )
    yield client
    client.disconnect()


@pytest.fixture
def socket_options(deployment, teacher):
    auth = {"token": create_session(user=teacher)}
    return {"url": deployment.web_process.url, "auth": auth, "transports": ["websocket"]}


def test_request_succeeds_after_every_thread_loses_its_connection(http_client):
    # Each thread opens its connection in its first request.
    with occupy_request_threads(http_client):
        pass

    terminate_database_connections()

    assert http_client.get("/me").status_code == 200


def test_handshake_that_loses_its_connection_is_refused(socket_client, socket_options):
    refusal = Event()
    socket_client.on("connect_error", lambda error: refusal.set())

    with block_authentication():
        socket_client.connect(**socket_options, wait=False)
        wait_for_blocked_queries(1)
        terminate_database_connections()

    assert refusal.wait(TIMEOUT_SECONDS)
