from collections.abc import Sequence

from django.utils import timezone

from codetrail.accounts.events import emit_per_user
from codetrail.notifications.models import Notification
from codetrail.notifications.selectors import get_readable_ids
from codetrail.notifications.serializers import NotificationSerializer
from codetrail.realtime.events import Event


def emit_notifications_created(notifications: Sequence[Notification]) -> None:
    """Emit each notification to its recipient, whatever the recipient's toggles."""
    readable_ids = get_readable_ids(notifications)
    serializer = NotificationSerializer()
    payloads = []
    for notification in notifications:
        if notification.id in readable_ids:
            with timezone.override(notification.recipient.get_academy().get_zone()):
                payload = serializer.to_representation(notification)
            payloads.append((notification.recipient_id, payload))
    emit_per_user(Event.NOTIFICATION_CREATED, payloads)
