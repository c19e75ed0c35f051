"""A local SMTP server for tests and benchmarks."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.processes import get_free_port

ACCEPTING_REPLY = "250 OK"


class SmtpHandler:
    def __init__(self) -> None:
        self.port = get_free_port()
        self.envelopes: list[Envelope] = []
        self.recipient_reply = ACCEPTING_REPLY
        self.data_reply = ACCEPTING_REPLY
        self.is_hanging = False
        # The messages that got no reply to DATA, or a refusal.
        self.failure_count = 0

    async def handle_RCPT(
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        if self.is_hanging or self.data_reply != ACCEPTING_REPLY:
            self.failure_count += 1
        while self.is_hanging:
            await asyncio.sleep(0.05)
        if self.data_reply == ACCEPTING_REPLY:
            self.envelopes.append(envelope)
        return self.data_reply


@contextmanager
def run_smtp_server() -> Iterator[SmtpHandler]:
    handler = SmtpHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port, ready_timeout=60)
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
