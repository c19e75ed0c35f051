"""Entry point of the web process: the HTTP API and Socket.IO on one port."""

import asyncio
import gc
import os
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import AsyncExitStack, contextmanager
from importlib import import_module
from typing import Any

import django
import socketio
from a2wsgi import WSGIMiddleware
from asgiref.sync import sync_to_async
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

from codetrail.core.prepared_statements import PREPARED_STATEMENT_OPTIONS
from codetrail.core.request_time import record_request_time
from codetrail.core.row_security import APPLICATION_ROLE
from codetrail.realtime.socket_server import create_socket_server

Send = Callable[[object], Awaitable[None]]

# A read that is about to start waits for the writes that are younger than this.
WRITE_PRIORITY_SECONDS = 0.25
# After each SQL statement, a request waits one switch interval for a thread that computes, such as
# an export. The default would delay a check-in by up to a second, and the short one costs
# concurrent reads a fifth of their throughput.
DEFAULT_SWITCH_INTERVAL_SECONDS = sys.getswitchinterval()
WRITE_SWITCH_INTERVAL_SECONDS = 0.0002


class HttpApplication:
    """Runs Django in two thread pools, so that an unresponsive SMTP server occupies only one."""

    def __init__(self) -> None:
        handler = WSGIHandler()
        self._default_pool = WSGIMiddleware(handler, workers=settings.WEB_THREAD_COUNT)
        self._email_pool = WSGIMiddleware(handler, workers=settings.EMAIL_THREAD_COUNT)
        # A write never queues behind reads, and shares the GIL with only a few of them.
        self._read_semaphore = asyncio.Semaphore(settings.READ_THREAD_COUNT)
        self._recent_writes: set[asyncio.Task[None]] = set()
        self._running_write_count = 0

    async def __call__(self, scope: dict[str, Any], receive: object, send: Send) -> None:
        record_request_time()
        if scope.get("path") in settings.EMAIL_SENDING_PATHS:
            await self._email_pool(scope, receive, send)
        elif scope.get("method") == "GET":
            await self._handle_read(scope, receive, send)
        else:
            await self._handle_write(scope, receive, send)

    def is_busy(self) -> bool:
        return self._read_semaphore.locked()

    async def _handle_read(self, scope: dict[str, Any], receive: object, send: Send) -> None:
        async with AsyncExitStack() as stack:
            await stack.enter_async_context(self._read_semaphore)
            if self._recent_writes:
                await asyncio.wait(self._recent_writes, timeout=WRITE_PRIORITY_SECONDS)

            # A download holds the semaphore only until its response starts.
            async def release_and_send(message: object) -> None:
                await stack.aclose()
                await send(message)

            await self._default_pool(scope, receive, release_and_send)

    async def _handle_write(self, scope: dict[str, Any], receive: object, send: Send) -> None:
        write = asyncio.create_task(self._default_pool(scope, receive, send))
        self._recent_writes.add(write)
        loop = asyncio.get_running_loop()
        loop.call_later(WRITE_PRIORITY_SECONDS, self._recent_writes.remove, write)
        with self._shorten_switch_interval():
            await write

    @contextmanager
    def _shorten_switch_interval(self) -> Iterator[None]:
        self._running_write_count += 1
        sys.setswitchinterval(WRITE_SWITCH_INTERVAL_SECONDS)
        try:
            yield
        finally:
            self._running_write_count -= 1
            if self._running_write_count == 0:
                sys.setswitchinterval(DEFAULT_SWITCH_INTERVAL_SECONDS)


def configure_web_database() -> None:
    """Keep one connection per thread, opened as the role to which row security applies."""
    database = settings.DATABASES["default"]
    # psycopg's pool backs off after each dropped connection, and times out if all were dropped.
    database["CONN_MAX_AGE"] = None
    database["OPTIONS"]["options"] = f"-c role={APPLICATION_ROLE} {settings.WEB_PLANNER_OPTIONS}"
    database["OPTIONS"].update(PREPARED_STATEMENT_OPTIONS)


def configure_garbage_collector() -> None:
    # A full garbage collection stops every thread, and need not traverse the loaded modules.
    gc.freeze()
    # Most requests then end before a collection. Full collections stay as frequent as by default.
    gc.set_threshold(10_000, 2, 2)


def create_application() -> socketio.ASGIApp:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    configure_web_database()
    django.setup(set_prefix=False)
    # Load the views now, because reconnecting apps send many requests right after a restart.
    import_module(settings.ROOT_URLCONF)
    # These modules import models, which requires django.setup().
    from codetrail.operations.startup import check_keys_or_exit
    from codetrail.students.socket_rooms import get_allowed_rooms

    async def check_keys() -> None:
        await sync_to_async(check_keys_or_exit)()

    configure_garbage_collector()
    http_application = HttpApplication()
    socket_server = create_socket_server(
        get_allowed_rooms=get_allowed_rooms, is_process_busy=http_application.is_busy
    )
    return socketio.ASGIApp(socket_server, http_application, on_startup=check_keys)


application = create_application()
