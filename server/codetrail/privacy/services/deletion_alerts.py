"""Admins' notifications about deletion requests. They name nobody: they outlive the deletion."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.core.date_formats import format_day
from codetrail.core.jobs import process_each_row
from codetrail.notifications.drafts import MessageText, NotificationDraft
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.privacy.models import DeletionRequest, DeletionStatus

REMINDER_DAYS = (7, 25)


def notify_admins_of_request(*, request: DeletionRequest) -> None:
    _notify_admins(request=request, title=_("New deletion request"), day_number=0)


def remind_admins_of_requests() -> None:
    """Send each pending request's latest reminder. Its idempotency key prevents a repeat."""
    now = timezone.now()
    requests = DeletionRequest.objects.filter(
        status=DeletionStatus.PENDING, created_at__lte=now - timedelta(days=min(REMINDER_DAYS))
    )
    process_each_row(requests.values_list("id", flat=True), _send_reminder)


def _send_reminder(request_id: UUID) -> None:
    request = DeletionRequest.objects.get(id=request_id)
    age_in_days = (timezone.now() - request.created_at).days
    day_number = max(day for day in REMINDER_DAYS if day <= age_in_days)
    _notify_admins(request=request, title=_("A deletion request is waiting"), day_number=day_number)


def _notify_admins(*, request: DeletionRequest, title: StrPromise, day_number: int) -> None:
    def build_text() -> MessageText:
        body = _("A parent asked for data to be deleted. Please answer by %(day)s.")
        return MessageText(str(title), body % {"day": format_day(request.due_on)})

    drafts = [
        NotificationDraft(
            recipient_id=admin_id,
            type=NotificationType.DELETION_REQUEST,
            build_text=build_text,
            idempotency_key=f"deletion-request:{request.id}:{day_number}",
        )
        for admin_id in list_admin_ids(academy_id=request.academy_id)
    ]
    create_notifications(drafts)
