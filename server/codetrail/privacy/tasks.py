from itertools import islice
from uuid import UUID

from celery import shared_task

from codetrail.accounts.models import Academy
from codetrail.core.advisory_locks import try_advisory_lock
from codetrail.core.deletion import delete_in_batches
from codetrail.core.jobs import process_each_row
from codetrail.privacy.services.deletion_alerts import remind_admins_of_requests

BATCHES_PER_TASK = 20


@shared_task
def send_deletion_reminders() -> None:
    remind_admins_of_requests()


@shared_task
def purge_deleted_academies() -> None:
    """Delete a few batches and enqueue a successor, so that other tasks run in between."""
    with try_advisory_lock("purge-deleted-academies") as is_acquired:
        if not is_acquired:
            return
        academy_ids = list(Academy.objects.filter(is_deleted=True).values_list("id", flat=True))
        failed_ids = process_each_row(academy_ids, _delete_next_batches)
    if len(failed_ids) < len(academy_ids):
        purge_deleted_academies.delay()


def _delete_next_batches(academy_id: UUID) -> int:
    batch_sizes = delete_in_batches(Academy.objects.filter(id=academy_id))
    return sum(islice(batch_sizes, BATCHES_PER_TASK))
