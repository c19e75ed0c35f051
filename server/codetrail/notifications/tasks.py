"""Delivery tasks. The pending rows are the queue, so a task that is lost loses no message.

A task handles one batch and enqueues its successor. A broadcast therefore never fills the broker's
queue, and a task that is enqueued during one waits for one batch at most.
"""

from celery import shared_task

from codetrail.core.advisory_locks import try_advisory_lock
from codetrail.notifications.models import DeliveryStatus
from codetrail.notifications.services.email_delivery import deliver_email_batch
from codetrail.notifications.services.push_delivery import deliver_push_batch

PUSH_BATCH_SIZE = 100
EMAIL_BATCH_SIZE = 20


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
    # One sender at a time sends no e-mail twice, and leaves the other worker processes to pushes.
    with try_advisory_lock("deliver-emails") as is_acquired:
        finished_count = deliver_email_batch(batch_size=EMAIL_BATCH_SIZE) if is_acquired else 0
    if finished_count > 0:
        deliver_emails.delay()
