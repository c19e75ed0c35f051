from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend
from kombu.exceptions import OperationalError

from codetrail.notifications.tasks import deliver_emails
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.rosters.tests.invitation_requests import (
    invite_group,
    invite_guardian,
    list_recipients,
    list_statuses,
)
from dev.smtp_server import ACCEPTING_REPLY
from tests.concurrency import run_concurrently
from tests.corruption import corrupt_row


def fail_smtp(error):
    return patch.object(EmailBackend, "send_messages", side_effect=error)


def fail_broker():
    return patch.object(deliver_emails, "apply_async", side_effect=OperationalError)


@pytest.mark.parametrize(
    "error", [ConnectionRefusedError(), SMTPRecipientsRefused({"grace@example.com": (450, b"")})]
)
def test_invitation_is_sent_after_a_temporary_smtp_failure(
    admin_client, student, time_machine, error
):
    with fail_smtp(error):
        invite_guardian(admin_client, student)
    time_machine.shift(timedelta(minutes=1))

    deliver_emails()

    assert list_recipients() == ["grace@example.com"]


def test_invitation_is_sent_after_a_broker_outage(admin_client, student):
    with fail_broker():
        invite_guardian(admin_client, student)
    assert list_statuses(admin_client) == ["sending"]

    deliver_emails()

    assert list_recipients() == ["grace@example.com"]


@pytest.fixture
def refused_invitation(admin_client, student, smtp_server):
    smtp_server.recipient_reply = "550 5.1.1 User unknown"
    invite_guardian(admin_client, student, "refused@example.com")
    smtp_server.recipient_reply = ACCEPTING_REPLY


def test_refused_address_is_undeliverable(admin_client, refused_invitation):
    assert list_statuses(admin_client) == ["undeliverable"]


def test_refused_address_is_not_counted_as_invited(admin_client, refused_invitation):
    counts = admin_client.get("/guardian-invitations").json()["guardian_counts"]

    assert counts == {"not_delivered": 1, "not_invited": 0, "waiting": 0, "invited": 0, "joined": 0}


def test_student_of_a_refused_address_is_not_listed_as_invited(admin_client, refused_invitation):
    assert admin_client.get("/students").json()["results"][0]["is_invited"] is False


def test_filter_lists_only_refused_addresses(admin_client, student, refused_invitation):
    invite_guardian(admin_client, student)

    rows = admin_client.get("/guardian-invitations?group=not_delivered").json()["results"]

    assert [row["email"] for row in rows] == ["refused@example.com"]


def test_refused_addresses_can_be_invited_again(admin_client, refused_invitation):
    invite_group(admin_client, "not_delivered")

    assert list_statuses(admin_client) == ["invited"]


@pytest.mark.parametrize(
    ("elapsed_days", "expected_status"), [(2, "sending"), (3, "undeliverable")]
)
def test_refusal_of_the_sender_is_retried_for_three_days(
    admin_client, student, smtp_server, time_machine, elapsed_days, expected_status
):
    smtp_server.data_reply = "550 5.4.5 Daily sending quota exceeded"
    invite_guardian(admin_client, student)
    time_machine.shift(timedelta(days=elapsed_days))

    deliver_emails()

    assert list_statuses(admin_client) == [expected_status]


def test_unreadable_address_does_not_block_the_others(admin_client, student):
    corrupt_row(GuardianInvitationFactory(student=student, email="david@example.com"))
    GuardianInvitationFactory(student=student)

    invite_group(admin_client)

    assert list_recipients() == ["grace@example.com"]


def test_queue_longer_than_a_batch_is_sent_completely(admin_client, student):
    for index in range(45):
        GuardianInvitationFactory(student=student, email=f"guardian{index}@example.com")

    invite_group(admin_client)

    assert len(list_recipients()) == 45


def test_concurrent_workers_send_an_invitation_once(transactional_db, admin_client, student):
    with fail_broker():
        invite_guardian(admin_client, student)

    run_concurrently([deliver_emails, deliver_emails])

    assert list_recipients() == ["grace@example.com"]
