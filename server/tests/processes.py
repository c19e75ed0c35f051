"""Starts real server processes on the test database."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate, *, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"predicate was still false after timeout_seconds={timeout_seconds}."
            )
        time.sleep(0.05)


def build_process_environment():
    url = urlsplit(os.environ["DATABASE_URL"])
    database_url = f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"
    return {**os.environ, "DJANGO_SETTINGS_MODULE": "dev.settings", "DATABASE_URL": database_url}


@contextmanager
def run_web_process():
    """Yield the base URL of a web process."""
    port = get_free_port()
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", str(port)]
    environment = build_process_environment()
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            wait_until(lambda: is_port_open(port))
            yield f"http://127.0.0.1:{port}"
        finally:
            process.kill()
