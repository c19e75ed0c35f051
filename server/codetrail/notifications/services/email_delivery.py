"""E-mails the late and absent alerts that could not be pushed."""

from django.core.mail import EmailMessage
from django.db import transaction

from codetrail.core.emails import EmailResult, send_emails
from codetrail.notifications.models import DeliveryStatus, Notification
from codetrail.notifications.services.delivery_queue import (
    lock_due_notifications,
    save_delivery_states,
    schedule_retry,
    set_delivery_status,
    skip_unsendable_notifications,
)


@transaction.atomic
def deliver_email_batch(*, batch_size: int) -> list[str]:
    """E-mail up to `batch_size` due notifications, and return their new delivery statuses."""
    batch = lock_due_notifications(status=DeliveryStatus.EMAIL_PENDING, batch_size=batch_size)
    if not batch:
        return []
    notifications = _skip_corrected_alerts(skip_unsendable_notifications(batch))
    results = send_emails([_build_email(notification) for notification in notifications])
    for notification, result in zip(notifications, results, strict=True):
        match result:
            case EmailResult.SENT:
                set_delivery_status(notification, DeliveryStatus.EMAILED)
            case EmailResult.PERMANENT_FAILURE:
                set_delivery_status(notification, DeliveryStatus.FAILED)
            case EmailResult.TEMPORARY_FAILURE:
                schedule_retry(notification)
    return save_delivery_states(batch)


def _skip_corrected_alerts(alerts: list[Notification]) -> list[Notification]:
    """Mark as skipped each alert whose correction was already pushed, and return the others."""
    uncorrected_alerts = []
    for alert in alerts:
        pushed_corrections = alert.recipient.notifications.filter(
            corrected_keys__contains=[alert.idempotency_key], delivery_status=DeliveryStatus.PUSHED
        )
        if pushed_corrections.exists():
            set_delivery_status(alert, DeliveryStatus.SKIPPED)
        else:
            uncorrected_alerts.append(alert)
    return uncorrected_alerts


def _build_email(notification: Notification) -> EmailMessage:
    recipient = notification.recipient
    return EmailMessage(
        subject=" ".join(notification.title.split()),
        body=(
            f"{notification.body}\n\n{recipient.get_academy().name}\n\n"
            "You are getting this e-mail because the alert could not reach your phone. "
            "Choose your alerts in the Codetrail app, under Settings."
        ),
        to=[recipient.email],
    )
