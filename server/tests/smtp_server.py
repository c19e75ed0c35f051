from contextlib import contextmanager

from aiosmtpd.controller import Controller


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.is_failing = False
        self.failure_count = 0

    async def handle_DATA(self, server, session, envelope):
        if self.is_failing:
            self.failure_count += 1
            return "451 Try again later"
        self.envelopes.append(envelope)
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=60)
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
