from celery import shared_task

from codetrail.meetings.services.decisions import cancel_expired_requests


@shared_task
def cancel_expired_meeting_requests() -> None:
    cancel_expired_requests()
