"""Reads and updates the delivery state of the notifications that wait for a push."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from django.db.models import Case, Q, When
from django.utils import timezone

from codetrail.notifications.backoff import calculate_retry_time
from codetrail.notifications.deliverability import ATTENDANCE_TYPES, list_deliverable_notifications
from codetrail.notifications.models import DeliveryStatus, Notification

RETRY_TIMEOUT = timedelta(hours=24)


def lock_due_notifications(*, batch_size: int) -> list[Notification]:
    """Return the next batch, attendance alerts first, locked until the transaction ends.

    Other workers skip the locked rows, and the locks of a killed worker are released.
    """
    pending = Notification.objects.filter(delivery_status=DeliveryStatus.PUSH_PENDING)
    is_due = ~Q(retry_at__gt=timezone.now())
    # If one of a recipient's notifications is due, the others join the batch before their
    # `retry_at`. Otherwise a correction could be pushed before the alert that it corrects.
    has_due_recipient = Q(recipient__in=pending.filter(is_due).values("recipient"))
    priority = Case(When(type__in=ATTENDANCE_TYPES, then=0), default=1)
    batch = (
        # `is_due` implies `has_due_recipient`, but the OR makes PostgreSQL hash the subquery.
        # Without it, the plan is a nested loop, which is quadratic in the rows of a broadcast
        # that the table's statistics do not yet include.
        pending.filter(is_due | has_due_recipient)
        .prefetch_related("recipient__academy")
        .select_for_update(skip_locked=True)
        .order_by(priority, "created_at")
    )
    return list(batch[:batch_size])


def skip_undeliverable_notifications(batch: Sequence[Notification]) -> list[Notification]:
    """Mark as skipped what is no longer to be delivered, and return the rest of `batch`."""
    notifications = list_deliverable_notifications(batch)
    for notification in set(batch) - set(notifications):
        set_delivery_status(notification, DeliveryStatus.SKIPPED)
    return notifications


def set_delivery_status(notification: Notification, status: DeliveryStatus) -> None:
    notification.delivery_status = status
    notification.retry_at = None


def schedule_retry(notification: Notification) -> None:
    """Set the time of the next attempt, or give up after RETRY_TIMEOUT."""
    if timezone.now() - notification.created_at >= RETRY_TIMEOUT:
        set_delivery_status(notification, DeliveryStatus.FAILED)
    else:
        notification.retry_at = calculate_retry_time(failing_since=notification.created_at)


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
