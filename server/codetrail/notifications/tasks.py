"""Delivery tasks. The pending rows are the queue, so a task that is lost loses no notification.

A task handles one batch and enqueues its successor. A broadcast therefore never fills the broker's
queue, and a task that is enqueued during one waits for one batch at most.
"""

from celery import shared_task

from codetrail.notifications.models import DeliveryStatus
from codetrail.notifications.services.email_delivery import deliver_email_batch
from codetrail.notifications.services.push_delivery import deliver_push_batch

PUSH_BATCH_SIZE = 100
EMAIL_BATCH_SIZE = 50


@shared_task
def deliver_pushes() -> None:
    statuses = deliver_push_batch(batch_size=PUSH_BATCH_SIZE)
    if DeliveryStatus.EMAIL_PENDING in statuses:
        deliver_emails.delay()
    # If every push failed, the periodic run continues, so that an outage cannot occupy the worker.
    if len(statuses) == PUSH_BATCH_SIZE and set(statuses) != {DeliveryStatus.PUSH_PENDING}:
        deliver_pushes.delay()


@shared_task
def deliver_emails() -> None:
    statuses = deliver_email_batch(batch_size=EMAIL_BATCH_SIZE)
    if len(statuses) == EMAIL_BATCH_SIZE and set(statuses) != {DeliveryStatus.EMAIL_PENDING}:
        deliver_emails.delay()
