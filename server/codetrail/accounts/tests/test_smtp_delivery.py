from email import message_from_bytes, policy

import pytest

from codetrail.accounts.tests.sign_in_requests import (
    EMAIL,
    extract_code,
    post_code,
    post_code_request,
)
from dev.processes import get_free_port
from tests.smtp_server import run_smtp_server


@pytest.fixture
def smtp_port(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = get_free_port()
    return settings.EMAIL_PORT


@pytest.fixture
def smtp_envelopes(smtp_port):
    with run_smtp_server(smtp_port) as smtp_server:
        yield smtp_server.envelopes


def test_code_is_sent_only_to_the_requested_address(anonymous_client, smtp_envelopes):
    post_code_request(anonymous_client)

    assert [envelope.rcpt_tos for envelope in smtp_envelopes] == [[EMAIL]]


def test_code_received_over_smtp_signs_in(anonymous_client, smtp_envelopes):
    post_code_request(anonymous_client)
    message = message_from_bytes(smtp_envelopes[0].content, policy=policy.default)

    assert post_code(anonymous_client, extract_code(message.get_content())).status_code == 200


def test_unreachable_smtp_server_is_reported(anonymous_client, smtp_port):
    response = post_code_request(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "email_delivery_failed")


def test_undelivered_codes_do_not_count_toward_the_limit(anonymous_client, smtp_port):
    assert [post_code_request(anonymous_client).status_code for _ in range(6)] == [503] * 6
