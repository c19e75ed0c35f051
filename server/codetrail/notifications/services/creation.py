from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from codetrail.core.row_security import bypass_row_security
from codetrail.core.task_queue import enqueue_task
from codetrail.notifications.events import emit_notifications_created
from codetrail.notifications.models import DeliveryStatus, Notification, NotificationType
from codetrail.notifications.tasks import deliver_pushes
from codetrail.students.selectors.guardians import get_consented_guardian_ids


@dataclass(frozen=True, kw_only=True)
class GuardianMessage:
    """The fields of a `Notification` that all guardians of one student receive."""

    student_id: UUID
    type: NotificationType
    title: str
    body: str
    idempotency_key: str
    target: str = ""
    series_key: str = ""


def notify_guardians(messages: Sequence[GuardianMessage]) -> None:
    """Create a notification from each message for each consented guardian of its student."""
    student_ids = [message.student_id for message in messages]
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    notifications = [
        Notification(recipient_id=guardian_id, **asdict(message))
        for message in messages
        for guardian_id in guardian_ids[message.student_id]
    ]
    create_notifications(notifications)


def create_notifications(notifications: Sequence[Notification]) -> None:
    """Store and deliver the unsaved `notifications`, except those with a used `idempotency_key`."""
    if not notifications:
        return
    for notification in notifications:
        notification.delivery_status = DeliveryStatus.PUSH_PENDING
    with bypass_row_security(savepoint=False):
        Notification.objects.bulk_create(notifications, ignore_conflicts=True)
    emit_notifications_created(notifications)
    enqueue_task(deliver_pushes)
