"""A local HTTP server that responds as Gorush does with `core.sync: true`."""

import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any

# One item of a request's `notifications`.
Push = dict[str, Any]


class FakeRelayServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), FakeRelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests: list[list[Push]] = []
        # By `notif_id`, the POSIX timestamp of the push's first request.
        self.receipt_times: dict[str, float] = {}
        self.accepted_tokens: list[str] = []
        # The requests that got no response, or an error status.
        self.failure_count = 0
        self.status_code = 200
        self.errors_by_token: dict[str, str] = {}
        self.enabled_platforms = {1, 2}
        self.can_respond = Event()
        self.can_respond.set()

    def list_pushes(self) -> list[Push]:
        return [push for pushes in self.requests for push in pushes]

    def record_request(self, pushes: list[Push], *, status_code: int) -> None:
        for push in pushes:
            self.receipt_times.setdefault(push["notif_id"], time.time())
        self.requests.append(pushes)
        if status_code == 200:
            self.accepted_tokens.extend(push["tokens"][0] for push in pushes)
        else:
            self.failure_count += 1

    def build_body(self, pushes: list[Push]) -> dict[str, object]:
        accepted_pushes = [push for push in pushes if push["platform"] in self.enabled_platforms]
        logs = [
            {"notif_id": push["notif_id"], "type": "failed-push", "token": "*****", "error": error}
            for push in accepted_pushes
            if (error := self.errors_by_token.get(push["tokens"][0]))
        ]
        return {"success": "ok", "counts": len(accepted_pushes), "logs": logs}


class FakeRelayHandler(BaseHTTPRequestHandler):
    server: FakeRelayServer

    def do_POST(self) -> None:
        pushes = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        if not self.server.can_respond.is_set():
            self.server.failure_count += 1
            self.server.can_respond.wait()
            return
        status_code = self.server.status_code if self.path == "/api/push" else 404
        self.server.record_request(pushes, status_code=status_code)
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.build_body(pushes)).encode())

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Write no access log."""


@contextmanager
def run_fake_relay() -> Iterator[FakeRelayServer]:
    with FakeRelayServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.can_respond.set()
            server.shutdown()
