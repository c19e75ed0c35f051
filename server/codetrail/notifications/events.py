from collections.abc import Sequence

from codetrail.accounts.events import emit_to_users
from codetrail.notifications.models import Notification, NotificationType
from codetrail.realtime.events import Event

# The Notices tab lists no notification of these types.
UNLISTED_TYPES = {
    NotificationType.ARRIVAL,
    NotificationType.DEPARTURE,
    NotificationType.FEEDBACK,
    NotificationType.MEETING,
    NotificationType.MESSAGE,
    NotificationType.MONTHLY_REPORT,
    NotificationType.PROJECT,
    NotificationType.GENERAL,
    NotificationType.TERM,
    NotificationType.MATERIAL,
}


def emit_notifications_created(notifications: Sequence[Notification]) -> None:
    """Make the recipients' open apps refetch Notices and its badge. The event has no payload."""
    user_ids = {
        notification.recipient_id
        for notification in notifications
        if notification.type not in UNLISTED_TYPES
    }
    if user_ids:
        emit_to_users(Event.NOTIFICATION_CREATED, {}, user_ids=user_ids)
