"""Adds e-mails to the queue in the caller's transaction. An SMTP outage only delays them."""

from collections.abc import Sequence
from uuid import UUID

from codetrail.core.row_security import bypass_row_security
from codetrail.core.task_queue import enqueue_task
from codetrail.notifications.models import EmailKind, OutgoingEmail
from codetrail.notifications.tasks import deliver_emails


def queue_text_email(*, academy_id: UUID | None, recipient: str, subject: str, body: str) -> None:
    """Queue an e-mail whose text is final, so that it can outlive the rows that it is about."""
    email = OutgoingEmail(
        academy_id=academy_id, kind=EmailKind.TEXT, recipient=recipient, subject=subject, body=body
    )
    queue_emails([email])


def queue_emails(emails: Sequence[OutgoingEmail]) -> None:
    with bypass_row_security():
        OutgoingEmail.objects.bulk_create(emails)
    enqueue_task(deliver_emails)
