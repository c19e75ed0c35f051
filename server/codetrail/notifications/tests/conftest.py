import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest


class FakeRelayServer(ThreadingHTTPServer):
    """Responds as Gorush does with `core.sync: true`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeRelayHandler)
        self.requests = []
        self.status_code = 200
        self.errors_by_token = {}
        self.enabled_platforms = {1, 2}
        self.can_respond = Event()
        self.can_respond.set()

    def list_pushes(self):
        return [push for pushes in self.requests for push in pushes]

    def build_body(self, pushes):
        accepted_pushes = [push for push in pushes if push["platform"] in self.enabled_platforms]
        logs = [
            {"notif_id": push["notif_id"], "type": "failed-push", "token": "*****", "error": error}
            for push in accepted_pushes
            if (error := self.errors_by_token.get(push["tokens"][0]))
        ]
        return {"success": "ok", "counts": len(accepted_pushes), "logs": logs}


class FakeRelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        pushes = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        if not self.server.can_respond.is_set():
            self.server.can_respond.wait()
            return
        self.server.requests.append(pushes)
        self.send_response(self.server.status_code if self.path == "/api/push" else 404)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.build_body(pushes)).encode())


@pytest.fixture
def relay(settings):
    """Selects the production gateway and points it at a local HTTP server."""
    with FakeRelayServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.PUSH_GATEWAY = "codetrail.notifications.push.relay.RelayPushGateway"
        settings.PUSH_RELAY_URL = f"http://127.0.0.1:{server.server_port}"
        yield server
        server.can_respond.set()
        server.shutdown()
