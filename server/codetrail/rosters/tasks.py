from celery import shared_task

from codetrail.core.advisory_locks import try_advisory_lock
from codetrail.rosters.services.invitation_emails import send_invitation_batch


@shared_task
def send_queued_invitations() -> None:
    # One short batch at a time leaves the other worker processes free for attendance alerts.
    with try_advisory_lock("send-queued-invitations") as is_acquired:
        has_next_batch = is_acquired and send_invitation_batch()
    if has_next_batch:
        send_queued_invitations.delay()
