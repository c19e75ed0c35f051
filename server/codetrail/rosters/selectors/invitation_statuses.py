from datetime import datetime

from django.db import models
from django.utils import timezone

from codetrail.notifications.models import EmailStatus


class InvitationStatus(models.TextChoices):
    NOT_INVITED = "not_invited"
    # The academy has reached DAILY_INVITATION_LIMIT.
    WAITING = "waiting"
    SENDING = "sending"
    INVITED = "invited"
    EXPIRED = "expired"
    UNDELIVERABLE = "undeliverable"
    JOINED = "joined"
    CONSENTED = "consented"


JOINED_STATUSES = {InvitationStatus.JOINED, InvitationStatus.CONSENTED}


def get_delivery_status(
    *, email_status: str | None, is_over_limit: bool, expires_at: datetime | None
) -> InvitationStatus:
    """Return the status of an invitation that has not been accepted."""
    if email_status == EmailStatus.PENDING:
        return InvitationStatus.WAITING if is_over_limit else InvitationStatus.SENDING
    if email_status == EmailStatus.FAILED:
        return InvitationStatus.UNDELIVERABLE
    if email_status == EmailStatus.SKIPPED or expires_at is None:
        return InvitationStatus.NOT_INVITED
    return InvitationStatus.EXPIRED if expires_at <= timezone.now() else InvitationStatus.INVITED
