from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
import socketio
from django.conf import settings
from django.db import transaction

from codetrail.accounts.services.sessions import create_session
from dev.processes import wait_until
from tests.database import execute_sql
from tests.faults.faults import terminate_database_connections

pytestmark = pytest.mark.real_processes

TIMEOUT_SECONDS = 60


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


@contextmanager
def block_authentication():
    with transaction.atomic():
        execute_sql("LOCK TABLE accounts_sessiontoken")
        yield


def wait_for_blocked_queries(query_count):
    statement = (
        "SELECT pid FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    wait_until(lambda: len(execute_sql(statement)) >= query_count)


def test_request_succeeds_after_every_thread_loses_its_connection(http_client):
    with ThreadPoolExecutor(settings.WEB_THREAD_COUNT) as executor, block_authentication():
        for _ in range(settings.WEB_THREAD_COUNT):
            executor.submit(http_client.get, "/me", timeout=TIMEOUT_SECONDS)
        wait_for_blocked_queries(settings.WEB_THREAD_COUNT)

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


def test_join_that_loses_its_connection_disconnects(socket_client, socket_options, teacher):
    disconnection = Event()
    socket_client.on("disconnect", lambda reason: disconnection.set())
    socket_client.connect(**socket_options, wait_timeout=TIMEOUT_SECONDS)

    with block_authentication():
        socket_client.emit("join", f"user:{teacher.id}")
        wait_for_blocked_queries(1)
        terminate_database_connections()

    assert disconnection.wait(TIMEOUT_SECONDS)
