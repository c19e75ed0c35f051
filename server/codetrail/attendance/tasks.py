from celery import shared_task

from codetrail.attendance.services.cutoff import process_ended_lessons


@shared_task
def run_cutoff() -> None:
    process_ended_lessons()
