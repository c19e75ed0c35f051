from django.core.mail import EmailMessage
from django.utils import translation
from django.utils.translation import gettext as _

from codetrail.core.link_breaking import break_links
from codetrail.core.unreadable_values import is_readable
from codetrail.notifications.deliverability import list_deliverable_notifications
from codetrail.notifications.models import OutgoingEmail


def render_text_email(email: OutgoingEmail) -> EmailMessage | None:
    if not is_readable(email):
        return None
    return EmailMessage(subject=email.subject, body=email.body, to=[email.recipient])


def render_alert_email(email: OutgoingEmail) -> EmailMessage | None:
    """Render a notification that could not be pushed, unless it may no longer be sent."""
    alert = email.notification
    if alert is None or not list_deliverable_notifications([alert]):
        return None
    with translation.override(alert.recipient.language):
        explanation = _(
            "You are getting this e-mail because the alert could not reach your phone. "
            "Choose your alerts in the Codetrail app, under Settings."
        )
    body = "\n\n".join([alert.body, alert.recipient.get_academy().name, explanation])
    return EmailMessage(
        subject=break_links(" ".join(alert.title.split())),
        body=break_links(body),
        to=[alert.recipient.email],
    )
