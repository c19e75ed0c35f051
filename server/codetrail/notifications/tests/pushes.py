"""Helpers for the tests of any app that assert pushes."""

from uuid import uuid4

from django.test import TestCase

from codetrail.notifications.drafts import MessageText, NotificationDraft
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians
from codetrail.notifications.tasks import deliver_emails, deliver_pushes
from dev.outbox import PUSH_OUTBOX
from tests.clients import create_client


def register_device(user, *, token=None, platform="ios"):
    """Return the client of a new session of `user` that has a push device."""
    client = create_client(user)
    response = client.put("/me/push-device", {"token": token or uuid4().hex, "platform": platform})
    assert response.status_code == 204
    return client


def list_pushes(user):
    """Return the pushes that the fake gateway sent to `user`, newest first."""
    return [push for push in PUSH_OUTBOX.list_messages() if push["to"] == user.email]


def list_push_titles(user):
    return [push["title"] for push in list_pushes(user)]


def run_delivery_tasks():
    """Deliver what is due, as Celery beat does. A request's own notifications need no call."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        deliver_pushes.delay()
        deliver_emails.delay()


def store_alert(
    student,
    *,
    title="Mina Park arrived late",
    body="Arrived 16:15 for the 16:00 class.",
    **overrides,
):
    """Store a late alert for the guardians of `student` without delivering it."""
    fields = {
        "type": "late",
        "build_text": lambda: MessageText(title, body),
        "target": "2026-06-01",
        "idempotency_key": uuid4().hex,
    }
    notify_guardians([GuardianMessage(student_id=student.id, **(fields | overrides))])


def build_notice(recipient, **overrides):
    fields = {
        "type": "general",
        "build_text": lambda: MessageText("Open day", ""),
        "idempotency_key": "notice",
    }
    return NotificationDraft(recipient_id=recipient.id, **(fields | overrides))
