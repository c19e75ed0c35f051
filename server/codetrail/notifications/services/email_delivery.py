"""Sends the queued e-mails.

An e-mail is rendered at each attempt, so it is skipped if its reason has ceased while it waited.
"""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.core.mail import EmailMessage
from django.utils import timezone
from django.utils.module_loading import import_string

from codetrail.core.emails import EmailResult, send_emails
from codetrail.core.jobs import process_each_row
from codetrail.notifications.backoff import calculate_retry_time
from codetrail.notifications.email_scheduling import list_due_emails
from codetrail.notifications.models import (
    INVITATION_KINDS,
    DeliveryStatus,
    EmailStatus,
    Notification,
    OutgoingEmail,
)
from codetrail.students.events import emit_roster_changed

EmailRenderer = Callable[[OutgoingEmail], EmailMessage | None]

RETRY_TIMEOUT = timedelta(days=3)
STATUS_BY_RESULT = {
    EmailResult.SENT: EmailStatus.SENT,
    EmailResult.BAD_ADDRESS: EmailStatus.FAILED,
    EmailResult.TEMPORARY_FAILURE: EmailStatus.PENDING,
}
DELIVERY_STATUS_BY_EMAIL_STATUS = {
    EmailStatus.SENT: DeliveryStatus.EMAILED,
    EmailStatus.SKIPPED: DeliveryStatus.SKIPPED,
    EmailStatus.FAILED: DeliveryStatus.FAILED,
}


def deliver_email_batch(*, batch_size: int) -> int:
    """Send up to `batch_size` due e-mails, and return the number that left the queue."""
    statuses = _send_batch(list_due_emails(batch_size=batch_size))
    for email, status in statuses.items():
        _save_attempt(email, status)
    finished_emails = [email for email in statuses if email.status != EmailStatus.PENDING]
    _emit_invitation_changes(finished_emails)
    return len(finished_emails)


def _send_batch(batch: list[OutgoingEmail]) -> dict[OutgoingEmail, EmailStatus]:
    # An e-mail whose renderer raises stays pending.
    statuses = dict.fromkeys(batch, EmailStatus.PENDING)
    emails_by_id = {email.id: email for email in batch}
    messages = {}

    def add_message(email_id: UUID) -> None:
        email = emails_by_id[email_id]
        render_email: EmailRenderer = import_string(settings.EMAIL_RENDERERS[email.kind])
        if message := render_email(email):
            messages[email] = message
        else:
            statuses[email] = EmailStatus.SKIPPED

    process_each_row(emails_by_id, add_message)
    if messages:
        results = send_emails(list(messages.values()), timeout_seconds=settings.EMAIL_TIMEOUT)
        for email, result in zip(messages, results, strict=True):
            statuses[email] = STATUS_BY_RESULT[result]
    return statuses


def _save_attempt(email: OutgoingEmail, status: EmailStatus) -> None:
    now = timezone.now()
    email.first_attempt_at = email.first_attempt_at or now
    email.last_attempt_at = now
    if status != EmailStatus.PENDING:
        _finish_email(email, status)
    elif now - email.first_attempt_at >= RETRY_TIMEOUT:
        _finish_email(email, EmailStatus.FAILED)
    else:
        _update_row(email, due_at=calculate_retry_time(failing_since=email.first_attempt_at))


def _finish_email(email: OutgoingEmail, status: EmailStatus) -> None:
    # Two transactions, because one that locked both rows could deadlock with their deletion.
    Notification.objects.filter(outgoing_email=email).update(
        delivery_status=DELIVERY_STATUS_BY_EMAIL_STATUS[status]
    )
    email.status = status
    if email.academy_id is None:
        # No deletion of an academy would ever remove the row.
        OutgoingEmail.objects.filter(id=email.id).delete()
    else:
        _update_row(email, status=status, recipient="", subject="", body="")


def _update_row(email: OutgoingEmail, **field_values: object) -> None:
    """Unlike save(), this does nothing if the row was deleted while the e-mail was being sent."""
    OutgoingEmail.objects.filter(id=email.id).update(
        first_attempt_at=email.first_attempt_at,
        last_attempt_at=email.last_attempt_at,
        **field_values,
    )


def _emit_invitation_changes(emails: list[OutgoingEmail]) -> None:
    invitations = [email for email in emails if email.kind in INVITATION_KINDS]
    for academy_id in {email.academy_id for email in invitations if email.academy_id}:
        emit_roster_changed(academy_id=academy_id)
