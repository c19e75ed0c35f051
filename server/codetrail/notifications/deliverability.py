"""Decides, at each push or e-mail attempt, whether a notification is still to be delivered."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import Q
from django.utils import timezone
from django.utils.module_loading import import_string

from codetrail.core.unreadable_values import is_readable
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.selectors import get_sendable_ids

ATTENDANCE_TYPES = [
    NotificationType.ARRIVAL,
    NotificationType.DEPARTURE,
    NotificationType.LATE,
    NotificationType.ABSENT,
]
# An attendance alert has no date in its text, so a later reader would take it for a current one.
ATTENDANCE_ALERT_LIFETIME = timedelta(hours=12)


def list_deliverable_notifications(notifications: Sequence[Notification]) -> list[Notification]:
    deliverable_ids = get_sendable_ids(notifications) - _get_superseded_ids(notifications)
    return [
        notification
        for notification in notifications
        if notification.id in deliverable_ids
        and is_readable(notification)
        and not _is_expired(notification)
        and _passes_type_check(notification)
    ]


def get_expiry_time(notification: Notification) -> datetime | None:
    if notification.type not in ATTENDANCE_TYPES:
        return None
    return notification.created_at + ATTENDANCE_ALERT_LIFETIME


def _is_expired(notification: Notification) -> bool:
    expires_at = get_expiry_time(notification)
    return expires_at is not None and expires_at < timezone.now()


def _passes_type_check(notification: Notification) -> bool:
    check_path = settings.NOTIFICATION_CHECKS.get(notification.type)
    return check_path is None or import_string(check_path)(notification)


def _get_superseded_ids(notifications: Sequence[Notification]) -> set[UUID]:
    """Return the `notifications` that a later one corrects, or follows in the same series."""
    later_notifications = Notification.objects.filter(
        ~Q(series_key="") | Q(corrected_keys__isnull=False),
        recipient__in={notification.recipient_id for notification in notifications},
        created_at__gte=min(notification.created_at for notification in notifications),
    ).only("recipient", "series_key", "corrected_keys", "created_at")
    return {
        notification.id
        for notification in notifications
        if any(_is_superseded(notification, by=later) for later in later_notifications)
    }


def _is_superseded(notification: Notification, *, by: Notification) -> bool:
    if by.recipient_id != notification.recipient_id:
        return False
    if notification.idempotency_key in (by.corrected_keys or []):
        return True
    is_same_series = by.series_key != "" and by.series_key == notification.series_key
    return is_same_series and by.created_at > notification.created_at
