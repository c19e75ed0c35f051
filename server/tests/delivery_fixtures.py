"""Fixtures that pause deliveries, or send them with the production backend to a local server."""

import pytest

from codetrail.notifications.tasks import deliver_pushes
from dev.fake_relay import run_fake_relay
from dev.smtp_server import run_smtp_server


@pytest.fixture
def stopped_worker(monkeypatch):
    """Discards each enqueued push task. Calling `deliver_pushes()` directly still delivers."""
    monkeypatch.setattr(deliver_pushes, "apply_async", lambda *args, **kwargs: None)


@pytest.fixture
def relay(settings):
    with run_fake_relay() as server:
        settings.PUSH_GATEWAY = "codetrail.notifications.push.relay.RelayPushGateway"
        settings.PUSH_RELAY_URL = server.url
        yield server


@pytest.fixture
def smtp_server(settings):
    with run_smtp_server() as server:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = "127.0.0.1"
        settings.EMAIL_PORT = server.port
        yield server
