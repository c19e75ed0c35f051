import pytest

from dev.fake_relay import run_fake_relay


@pytest.fixture
def relay(settings):
    """Selects the production gateway and points it at a local HTTP server."""
    with run_fake_relay() as server:
        settings.PUSH_GATEWAY = "codetrail.notifications.push.relay.RelayPushGateway"
        settings.PUSH_RELAY_URL = server.url
        yield server
