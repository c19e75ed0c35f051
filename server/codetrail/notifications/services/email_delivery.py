"""Sends the queued e-mails.

An e-mail is rendered at each attempt, so it is skipped if its reason has ceased while it waited.
"""

from collections.abc import Callable

from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction
from django.db.models import Case, Q, When
from django.utils import timezone
from django.utils.module_loading import import_string

from codetrail.core.emails import EmailResult, send_emails
from codetrail.notifications.backoff import calculate_retry_time
from codetrail.notifications.models import (
    DeliveryStatus,
    EmailKind,
    EmailStatus,
    Notification,
    OutgoingEmail,
)
from codetrail.students.events import emit_roster_changed

EmailRenderer = Callable[[OutgoingEmail], EmailMessage | None]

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
    due_emails = OutgoingEmail.objects.filter(
        status=EmailStatus.PENDING, due_at__lte=timezone.now()
    )
    is_invitation = Q(kind=EmailKind.GUARDIAN_INVITATION)
    batch = list(
        due_emails.order_by(Case(When(is_invitation, then=1), default=0), "due_at")[:batch_size]
    )
    finished_emails = []
    for email, status in _send_batch(batch).items():
        if status == EmailStatus.PENDING:
            _schedule_retry(email)
        else:
            _finish_email(email, status)
            finished_emails.append(email)
    _emit_invitation_changes(finished_emails)
    return len(finished_emails)


def _send_batch(batch: list[OutgoingEmail]) -> dict[OutgoingEmail, EmailStatus]:
    statuses = dict.fromkeys(batch, EmailStatus.SKIPPED)
    messages = {}
    for email in batch:
        render_email: EmailRenderer = import_string(settings.EMAIL_RENDERERS[email.kind])
        if message := render_email(email):
            messages[email] = message
    if messages:
        results = send_emails(list(messages.values()), timeout_seconds=settings.EMAIL_TIMEOUT)
        for email, result in zip(messages, results, strict=True):
            statuses[email] = STATUS_BY_RESULT[result]
    return statuses


def _schedule_retry(email: OutgoingEmail) -> None:
    first_attempt_at = email.first_attempt_at or timezone.now()
    OutgoingEmail.objects.filter(id=email.id).update(
        first_attempt_at=first_attempt_at,
        due_at=calculate_retry_time(failing_since=first_attempt_at),
    )


@transaction.atomic
def _finish_email(email: OutgoingEmail, status: EmailStatus) -> None:
    OutgoingEmail.objects.filter(id=email.id).update(
        status=status, recipient="", subject="", body=""
    )
    Notification.objects.filter(outgoing_email=email).update(
        delivery_status=DELIVERY_STATUS_BY_EMAIL_STATUS[status]
    )


def _emit_invitation_changes(emails: list[OutgoingEmail]) -> None:
    invitations = [email for email in emails if email.kind == EmailKind.GUARDIAN_INVITATION]
    for academy_id in {email.academy_id for email in invitations if email.academy_id}:
        emit_roster_changed(academy_id=academy_id)
