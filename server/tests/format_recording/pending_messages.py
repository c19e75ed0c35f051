from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

from celery import Task
from django.core.mail.backends.locmem import EmailBackend

from codetrail.attendance.services import cutoff
from codetrail.notifications.push.gateway import PushResult
from dev.fake_push_gateway import FakePushGateway
from tests.format_recording.attendance import record_arrival, report_next_absence
from tests.format_recording.families import send_invitation
from tests.format_recording.notices import post_notice


def create_pending_messages(scenario):
    """Write while SMTP refuses a recipient, and while SMTP, the relay or the worker is down."""
    refusal = SMTPRecipientsRefused({"refused_invitation@example.com": (550, b"Unknown user")})
    with patch.object(EmailBackend, "send_messages", side_effect=refusal):
        send_invitation(scenario, "refused_invitation@example.com")
    with patch.object(EmailBackend, "send_messages", side_effect=ConnectionRefusedError):
        record_arrival(scenario, "mina")
        send_invitation(scenario, "queued_invitation@example.com")
        scenario.send_request(
            "admin", "POST /deletion-requests/{rejected_request}/reject", reason="Still enrolled."
        )
    with patch.object(FakePushGateway, "send", side_effect=_fail_pushes):
        post_notice(scenario, "retried_notice", type="general", title="New door code")
    with patch.object(Task, "apply_async"):
        post_notice(scenario, "unpushed_notice", type="general", title="Bring a laptop")
        report_next_absence(scenario, "Family trip")


def fail_cutoff(scenario):
    """Leave a lesson whose absences and alerts the cutoff job has failed to record."""
    post_notice(
        scenario,
        "morning_lesson",
        type="special",
        title="Morning lab",
        class_id=scenario.ids["lab"],
        event_date="2026-06-01",
        start_time="11:00",
        end_time="12:00",
    )
    scenario.move_clock("2026-06-01T16:19")
    with patch.object(cutoff, "save_attendance_changes", side_effect=RuntimeError):
        cutoff.process_ended_lessons()


def _fail_pushes(messages):
    return {message.id: PushResult.FAILED for message in messages}
