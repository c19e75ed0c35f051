from celery import shared_task

from codetrail.meetings.services.decisions import cancel_expired_requests
from codetrail.meetings.services.release import cancel_deactivated_teacher_meetings


@shared_task
def cancel_stale_meetings() -> None:
    cancel_expired_requests()
    cancel_deactivated_teacher_meetings()
