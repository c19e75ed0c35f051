from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

from celery import Task
from django.core.mail.backends.locmem import EmailBackend

from tests.format_recording.attendance import record_arrival
from tests.format_recording.families import send_invitation
from tests.format_recording.notices import post_notice


def create_pending_messages(scenario):
    """Write while SMTP refuses a recipient, while SMTP is down, and while the worker is down."""
    refusal = SMTPRecipientsRefused({"refused_invitation@example.com": (550, b"Unknown user")})
    with patch.object(EmailBackend, "send_messages", side_effect=refusal):
        send_invitation(scenario, "refused_invitation@example.com")
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        record_arrival(scenario, "mina")
        send_invitation(scenario, "queued_invitation@example.com")
        scenario.send_request(
            "admin", "POST /deletion-requests/{rejected_request}/reject", reason="Still enrolled."
        )
    with patch.object(Task, "apply_async"):
        post_notice(scenario, "unpushed_notice", type="general", title="Bring a laptop")
