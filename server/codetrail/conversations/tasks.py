from celery import shared_task

from codetrail.accounts.models import Academy
from codetrail.conversations.models import Message
from codetrail.conversations.services.notifications import notify_staff
from codetrail.core.jobs import process_each_row


@shared_task
def notify_staff_of_pending_messages() -> None:
    """Notify about messages that were sent outside message hours, once those hours have started.

    No due time is stored, so each run applies the academy's current hours and time zone.
    """
    pending_messages = Message.objects.filter(is_notification_pending=True)
    academies = Academy.objects.filter(
        id__in=pending_messages.values("conversation__academy"), is_deleted=False
    ).in_bulk()
    process_each_row(academies, lambda academy_id: notify_staff(academy=academies[academy_id]))
