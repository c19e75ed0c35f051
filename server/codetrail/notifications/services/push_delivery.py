import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from codetrail.notifications.deliverability import get_expiry_time
from codetrail.notifications.models import (
    DeliveryStatus,
    EmailKind,
    Notification,
    NotificationType,
    OutgoingEmail,
)
from codetrail.notifications.push.gateway import PushMessage, PushResult, get_push_gateway
from codetrail.notifications.services.push_queue import (
    lock_due_notifications,
    save_delivery_states,
    schedule_retry,
    set_delivery_status,
    skip_undeliverable_notifications,
)

logger = logging.getLogger(__name__)

EMAIL_FALLBACK_TYPES = [
    NotificationType.LATE,
    NotificationType.ABSENT,
    NotificationType.DELETION_REQUEST,
]
EMAIL_FALLBACK_DELAY = timedelta(seconds=45)


@transaction.atomic
def deliver_push_batch(*, batch_size: int) -> list[str]:
    """Push up to `batch_size` due notifications, and return their new delivery statuses."""
    batch = lock_due_notifications(batch_size=batch_size)
    if not batch:
        return []
    notifications = skip_undeliverable_notifications(batch)
    results = _send_pushes(notifications)
    for notification in notifications:
        _apply_result(notification, results[notification.id])
    _queue_fallback_emails(notifications)
    return save_delivery_states(batch)


def _send_pushes(notifications: list[Notification]) -> dict[UUID, PushResult]:
    """After an exception, send each of `notifications` separately, so that only its cause fails."""
    try:
        messages = [_build_message(notification) for notification in notifications]
        return get_push_gateway().send(messages)
    except Exception:
        if len(notifications) == 1:
            logger.exception("Push failed for notification_id=%s.", notifications[0].id)
            return {notifications[0].id: PushResult.FAILED}
    results = {}
    for notification in notifications:
        results.update(_send_pushes([notification]))
    return results


def _build_message(notification: Notification) -> PushMessage:
    student_id = notification.student_id
    return PushMessage(
        id=notification.id,
        user_id=notification.recipient_id,
        type=notification.type,
        title=notification.title,
        body=notification.body,
        expires_at=get_expiry_time(notification),
        link={
            "recipient_id": str(notification.recipient_id),
            "type": notification.type,
            "student_id": None if student_id is None else str(student_id),
            "target": notification.target,
        },
    )


def _apply_result(notification: Notification, result: PushResult) -> None:
    if result == PushResult.SENT:
        set_delivery_status(notification, DeliveryStatus.PUSHED)
    elif _is_email_fallback_due(notification, result):
        set_delivery_status(notification, DeliveryStatus.EMAIL_PENDING)
    elif result == PushResult.UNREACHABLE:
        set_delivery_status(notification, DeliveryStatus.SKIPPED)
    else:
        schedule_retry(notification)


def _is_email_fallback_due(notification: Notification, result: PushResult) -> bool:
    if (notification.toggle_type or notification.type) not in EMAIL_FALLBACK_TYPES:
        return False
    age = timezone.now() - notification.created_at
    return result == PushResult.UNREACHABLE or age >= EMAIL_FALLBACK_DELAY


def _queue_fallback_emails(notifications: list[Notification]) -> None:
    OutgoingEmail.objects.bulk_create(
        OutgoingEmail(
            academy_id=notification.recipient.academy_id,
            kind=EmailKind.ALERT,
            notification=notification,
            due_at=notification.created_at,
        )
        for notification in notifications
        if notification.delivery_status == DeliveryStatus.EMAIL_PENDING
    )
