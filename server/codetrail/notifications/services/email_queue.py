"""Adds e-mails to the queue in the caller's transaction. An SMTP outage only delays them."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from django.utils import translation

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.core.task_queue import enqueue_task
from codetrail.core.translation import cache_per_language
from codetrail.notifications.drafts import TextBuilder
from codetrail.notifications.models import EmailKind, OutgoingEmail
from codetrail.notifications.tasks import deliver_emails


def queue_text_emails(
    *, academy_id: UUID | None, recipients: Iterable[User], build_text: TextBuilder
) -> None:
    """Queue e-mails whose text is final, so that they can outlive the rows that they are about."""
    get_text = cache_per_language(build_text)
    emails = []
    for recipient in recipients:
        with translation.override(recipient.language):
            text = get_text()
        emails.append(
            OutgoingEmail(
                academy_id=academy_id,
                kind=EmailKind.TEXT,
                recipient=recipient.email,
                subject=text.title,
                body=text.body,
            )
        )
    queue_emails(emails)


def queue_emails(emails: Sequence[OutgoingEmail]) -> None:
    with bypass_row_security():
        OutgoingEmail.objects.bulk_create(emails)
    enqueue_task(deliver_emails)
