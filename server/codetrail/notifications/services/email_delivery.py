"""E-mails the late and absent alerts that could not be pushed."""

import logging
from collections.abc import Sequence
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction

from codetrail.notifications.models import DeliveryStatus, Notification
from codetrail.notifications.selectors import get_sendable_ids
from codetrail.notifications.services.delivery_queue import (
    lock_due_notifications,
    save_delivery_states,
    schedule_retry,
    set_delivery_status,
)

logger = logging.getLogger(__name__)


@transaction.atomic
def deliver_email_batch(*, batch_size: int) -> list[str]:
    """E-mail up to `batch_size` due notifications, and return their new delivery statuses."""
    batch = lock_due_notifications(status=DeliveryStatus.EMAIL_PENDING, batch_size=batch_size)
    if not batch:
        return []
    sendable_ids = get_sendable_ids(batch)
    sent_ids = _send_emails(
        [notification for notification in batch if notification.id in sendable_ids]
    )
    for notification in batch:
        if notification.id in sent_ids:
            set_delivery_status(notification, DeliveryStatus.EMAILED)
        elif notification.id in sendable_ids:
            schedule_retry(notification)
        else:
            set_delivery_status(notification, DeliveryStatus.SKIPPED)
    return save_delivery_states(batch)


def _send_emails(notifications: Sequence[Notification]) -> set[UUID]:
    """Send over one connection, and return the ids that the SMTP server accepted."""
    sent_ids = set()
    try:
        with get_connection() as connection:
            for notification in notifications:
                if _send_email(notification, connection):
                    sent_ids.add(notification.id)
    except OSError as error:
        # The exception's text can contain a recipient's address.
        logger.error("SMTP connection failed with %s.", type(error).__name__)
    return sent_ids


def _send_email(notification: Notification, connection: BaseEmailBackend) -> bool:
    recipient = notification.recipient
    message = EmailMessage(
        subject=" ".join(notification.title.split()),
        body=(
            f"{notification.body}\n\n{recipient.get_academy().name}\n\n"
            "You are getting this e-mail because the alert could not reach your phone. "
            "Choose your alerts in the Codetrail app, under Settings."
        ),
        to=[recipient.email],
        connection=connection,
    )
    try:
        message.send()
    except (SMTPRecipientsRefused, SMTPDataError):
        logger.error("SMTP server refused notification %s.", notification.id)
        return False
    return True
