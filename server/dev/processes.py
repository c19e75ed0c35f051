"""Starts real server processes on this process's database, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=config", "--quiet"]

# Variables that are added to those of this process.
Environment = Mapping[str, str] | None


@dataclass(frozen=True)
class ServerInstallation:
    directory: Path
    python_path: Path


OWN_INSTALLATION = ServerInstallation(settings.BASE_DIR, Path(sys.executable))


@dataclass(frozen=True)
class WebProcess:
    url: str
    process: subprocess.Popen[bytes]


def get_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], *, timeout_seconds: float = 180) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"predicate was still false after timeout_seconds={timeout_seconds}."
            )
        time.sleep(0.05)


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL with `database_name`, by default the one that this process uses."""
    url = urlsplit(os.environ["DATABASE_URL"])
    database_name = database_name or connection.settings_dict["NAME"]
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


def kill_process_group(process: subprocess.Popen[bytes]) -> None:
    """Kill a process that `run_process` started, with its children."""
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_process(
    command: Sequence[str],
    *,
    environment: Environment = None,
    stdout: int | None = None,
    directory: Path = settings.BASE_DIR,
) -> Iterator[subprocess.Popen[bytes]]:
    variables = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": get_database_url(),
        **(environment or {}),
    }
    process = subprocess.Popen(
        command, cwd=directory, env=variables, stdout=stdout, process_group=0
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@contextmanager
def run_web_process(
    *,
    port: int | None = None,
    worker_count: int = 1,
    environment: Environment = None,
    installation: ServerInstallation = OWN_INSTALLATION,
) -> Iterator[WebProcess]:
    port = port or get_free_port()
    command = [str(installation.python_path), "-m", "uvicorn", "config.asgi:application"]
    options = [
        "--no-access-log",
        f"--port={port}",
        f"--workers={worker_count}",
        "--log-level=warning",
        "--ws-per-message-deflate=false",
    ]
    environment = {"MALLOC_ARENA_MAX": "1", **(environment or {})}
    with run_process(
        [*command, *options], environment=environment, directory=installation.directory
    ) as process:
        wait_until(lambda: is_port_open(port))
        yield WebProcess(url=f"http://127.0.0.1:{port}", process=process)


@contextmanager
def run_worker_process(*, environment: Environment = None) -> Iterator[subprocess.Popen[bytes]]:
    """Start a Celery worker. It is not yet ready when this yields."""
    command = [*CELERY_COMMAND, "worker", "--concurrency=3"]
    with run_process(command, environment=environment) as process:
        yield process


@contextmanager
def run_beat_process(*, environment: Environment = None) -> Iterator[subprocess.Popen[bytes]]:
    with TemporaryDirectory() as state_directory:
        command = [*CELERY_COMMAND, "beat", f"--schedule={state_directory}/schedule"]
        with run_process(command, environment=environment) as process:
            yield process


def send_task(task_name: str, *, environment: Environment = None) -> None:
    """Enqueue a task for the worker that `run_worker_process` starts."""
    command = [*CELERY_COMMAND, "call", task_name]
    with run_process(command, environment=environment, stdout=subprocess.DEVNULL) as process:
        process.wait()
