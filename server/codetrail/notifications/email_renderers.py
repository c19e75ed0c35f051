from django.core.mail import EmailMessage

from codetrail.notifications.models import DeliveryStatus, Notification, OutgoingEmail
from codetrail.notifications.selectors import get_sendable_ids


def render_text_email(email: OutgoingEmail) -> EmailMessage:
    return EmailMessage(subject=email.subject, body=email.body, to=[email.recipient])


def render_alert_email(email: OutgoingEmail) -> EmailMessage | None:
    """Render a notification that could not be pushed, unless it may no longer be sent."""
    alert = email.notification
    if alert is None or not get_sendable_ids([alert]) or _is_correction_delivered(alert):
        return None
    return EmailMessage(
        subject=" ".join(alert.title.split()),
        body=(
            f"{alert.body}\n\n{alert.recipient.get_academy().name}\n\n"
            "You are getting this e-mail because the alert could not reach your phone. "
            "Choose your alerts in the Codetrail app, under Settings."
        ),
        to=[alert.recipient.email],
    )


def _is_correction_delivered(alert: Notification) -> bool:
    return alert.recipient.notifications.filter(
        corrected_keys__contains=[alert.idempotency_key],
        delivery_status__in=[DeliveryStatus.PUSHED, DeliveryStatus.EMAILED],
    ).exists()
