"""Reads and updates the delivery state of notifications, for both push and e-mail."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from django.db.models import Case, Q, When
from django.utils import timezone

from codetrail.notifications.models import DeliveryStatus, Notification, NotificationType
from codetrail.notifications.selectors import get_sendable_ids

URGENT_TYPES = [
    NotificationType.ARRIVAL,
    NotificationType.DEPARTURE,
    NotificationType.LATE,
    NotificationType.ABSENT,
]
MIN_RETRY_DELAY = timedelta(seconds=3)
MAX_RETRY_DELAY = timedelta(minutes=5)
RETRY_TIMEOUT = timedelta(hours=24)


def lock_due_notifications(*, status: DeliveryStatus, batch_size: int) -> list[Notification]:
    """Return the next batch with `status`, urgent types first, locked until the transaction ends.

    Other workers skip the locked rows, and the locks of a killed worker are released.
    """
    pending = Notification.objects.filter(delivery_status=status)
    is_due = ~Q(retry_at__gt=timezone.now())
    # A recipient's earlier retries join the batch, so a correction cannot overtake its alert.
    has_due_recipient = Q(recipient__in=pending.filter(is_due).values("recipient"))
    priority = Case(When(type__in=URGENT_TYPES, then=0), default=1)
    batch = (
        # Alone, the subquery becomes a join, which is quadratic until a broadcast is analyzed.
        pending.filter(is_due | has_due_recipient)
        .prefetch_related("recipient__academy")
        .select_for_update(skip_locked=True)
        .order_by(priority, "created_at")
    )
    return list(batch[:batch_size])


def skip_unsendable_notifications(batch: Sequence[Notification]) -> list[Notification]:
    """Mark as skipped what consent, link or toggle now forbids, and return the rest of `batch`."""
    sendable_ids = get_sendable_ids(batch)
    for notification in batch:
        if notification.id not in sendable_ids:
            set_delivery_status(notification, DeliveryStatus.SKIPPED)
    return [notification for notification in batch if notification.id in sendable_ids]


def set_delivery_status(notification: Notification, status: DeliveryStatus) -> None:
    notification.delivery_status = status
    notification.retry_at = None


def schedule_retry(notification: Notification) -> None:
    """Back off by a tenth of the age of `notification`, or give up after RETRY_TIMEOUT."""
    age = timezone.now() - notification.created_at
    if age >= RETRY_TIMEOUT:
        set_delivery_status(notification, DeliveryStatus.FAILED)
        return
    delay = min(max(age / 10, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    notification.retry_at = timezone.now() + delay


def save_delivery_states(notifications: Sequence[Notification]) -> list[str]:
    """Save `notifications` and return their delivery statuses."""
    # bulk_update() builds a CASE branch per row, so only retries, whose times differ, use it.
    ids_by_status = defaultdict(list)
    for notification in notifications:
        ids_by_status[notification.delivery_status].append(notification.id)
    for status, ids in ids_by_status.items():
        Notification.objects.filter(id__in=ids).update(delivery_status=status, retry_at=None)
    retries = [notification for notification in notifications if notification.retry_at]
    Notification.objects.bulk_update(retries, ["retry_at"])
    return [notification.delivery_status for notification in notifications]
