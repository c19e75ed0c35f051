from celery import shared_task

from codetrail.core.advisory_locks import try_advisory_lock
from codetrail.privacy.services.deletion_alerts import remind_admins_of_requests
from codetrail.privacy.services.deletion_emails import send_outcome_emails


@shared_task
def send_deletion_outcomes() -> None:
    with try_advisory_lock("send-deletion-outcomes") as is_acquired:
        if is_acquired:
            send_outcome_emails()


@shared_task
def send_deletion_reminders() -> None:
    remind_admins_of_requests()
