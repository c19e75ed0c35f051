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
from tests.concurrency import run_concurrently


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


def test_permanently_refused_address_is_undeliverable(admin_client, student):
    with fail_smtp(SMTPRecipientsRefused({"grace@example.com": (550, b"")})):
        invite_guardian(admin_client, student)

    assert list_statuses(admin_client) == ["undeliverable"]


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
