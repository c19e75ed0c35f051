from celery import shared_task

from codetrail.privacy.services.deletion_alerts import remind_admins_of_requests


@shared_task
def send_deletion_reminders() -> None:
    remind_admins_of_requests()
