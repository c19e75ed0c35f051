from email import message_from_bytes, policy

import pytest

from codetrail.accounts.tests.sign_in_requests import (
    EMAIL,
    extract_code,
    post_code,
    post_code_request,
)
from dev.processes import get_free_port


def get_first_code(smtp_server):
    message = message_from_bytes(smtp_server.envelopes[0].content, policy=policy.default)
    return extract_code(message.get_content())


def test_code_is_sent_only_to_the_requested_address(anonymous_client, smtp_server):
    post_code_request(anonymous_client)

    assert [envelope.rcpt_tos for envelope in smtp_server.envelopes] == [[EMAIL]]


def test_code_received_over_smtp_signs_in(anonymous_client, smtp_server):
    post_code_request(anonymous_client)

    assert post_code(anonymous_client, get_first_code(smtp_server)).status_code == 200


def test_delivered_code_stays_valid_after_a_failed_request(anonymous_client, smtp_server):
    post_code_request(anonymous_client)
    smtp_server.data_reply = "451 4.3.0 Try again later"

    post_code_request(anonymous_client)

    assert post_code(anonymous_client, get_first_code(smtp_server)).status_code == 200


def test_unreachable_smtp_server_is_reported(anonymous_client, smtp_server, settings):
    settings.EMAIL_PORT = get_free_port()

    response = post_code_request(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "email_delivery_failed")


def test_undelivered_codes_do_not_count_toward_the_limit(anonymous_client, smtp_server):
    smtp_server.data_reply = "451 4.3.0 Try again later"

    assert [post_code_request(anonymous_client).status_code for _ in range(6)] == [503] * 6


@pytest.mark.parametrize(
    ("reply_name", "reply"),
    [
        ("recipient_reply", "550 5.1.1 User unknown"),
        ("recipient_reply", "550 5.2.1 Mailbox disabled"),
        ("recipient_reply", "556 5.1.10 Domain accepts no mail"),
        ("recipient_reply", "550 No such user"),
        ("data_reply", "550 5.1.1 User unknown"),
    ],
)
def test_refused_recipient_is_a_bad_address(anonymous_client, smtp_server, reply_name, reply):
    setattr(smtp_server, reply_name, reply)

    response = post_code_request(anonymous_client)

    assert response.json()["fields"] == {"email": "We can’t deliver e-mail to this address."}


@pytest.mark.parametrize(
    ("reply_name", "reply"),
    [
        ("recipient_reply", "550 5.4.5 Daily sending quota exceeded"),
        ("recipient_reply", "554 5.7.1 Relay access denied"),
        ("recipient_reply", "553 5.1.8 Sender domain not found"),
        ("recipient_reply", "530 Authentication required"),
        ("data_reply", "550 5.4.5 Daily sending quota exceeded"),
        ("data_reply", "550 Sender is not verified"),
    ],
)
def test_refused_sender_is_a_delivery_failure(anonymous_client, smtp_server, reply_name, reply):
    setattr(smtp_server, reply_name, reply)

    assert post_code_request(anonymous_client).json()["code"] == "email_delivery_failed"


def test_refusal_is_logged_with_its_codes_only(anonymous_client, smtp_server, caplog):
    smtp_server.recipient_reply = f"554 5.7.1 <{EMAIL}>: Relay access denied"

    post_code_request(anonymous_client)

    assert caplog.messages[0] == (
        "SMTP delivery failed with SMTPRecipientsRefused:"
        " reply=SmtpReply(code=554, enhanced_code='5.7.1')."
    )
