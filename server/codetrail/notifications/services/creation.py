from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models.expressions import RawSQL
from django.utils import translation

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.core.task_queue import enqueue_task
from codetrail.notifications.drafts import NotificationDraft, TextBuilder
from codetrail.notifications.events import emit_notifications_created
from codetrail.notifications.models import DeliveryStatus, Notification, NotificationType
from codetrail.notifications.tasks import deliver_pushes
from codetrail.students.selectors.guardians import get_consented_guardian_ids


@dataclass(frozen=True, kw_only=True)
class GuardianMessage:
    """The fields of a `NotificationDraft` that all guardians of one student receive."""

    student_id: UUID
    type: NotificationType
    build_text: TextBuilder
    idempotency_key: str
    target: str = ""
    series_key: str = ""


def notify_guardians(messages: Sequence[GuardianMessage]) -> None:
    """Create a notification from each message for each consented guardian of its student."""
    student_ids = [message.student_id for message in messages]
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    drafts = [
        NotificationDraft(recipient_id=guardian_id, **vars(message))
        for message in messages
        for guardian_id in guardian_ids[message.student_id]
    ]
    create_notifications(drafts)


def create_notifications(drafts: Sequence[NotificationDraft]) -> None:
    """Store and deliver `drafts`, except those with a used `idempotency_key`."""
    if not drafts:
        return
    notifications = _store_drafts(drafts, DeliveryStatus.PUSH_PENDING)
    emit_notifications_created(notifications)
    enqueue_task(deliver_pushes)


def create_silent_notification(draft: NotificationDraft) -> None:
    """Store `draft` for its recipient to read in the app, without a push."""
    _store_drafts([draft], DeliveryStatus.SKIPPED)


@bypass_row_security()
def update_notification_texts(*, idempotency_key: str, build_text: TextBuilder) -> None:
    """Replace the title and body of stored notifications. No second push is sent."""
    notifications = Notification.objects.filter(idempotency_key=idempotency_key)
    for language in notifications.values_list("recipient__language", flat=True).distinct():
        with translation.override(language):
            text = build_text()
        notifications.filter(recipient__language=language).update(title=text.title, body=text.body)


@bypass_row_security(savepoint=False)
def _store_drafts(
    drafts: Sequence[NotificationDraft], delivery_status: DeliveryStatus
) -> list[Notification]:
    notifications = []
    for language, language_drafts in _group_by_language(drafts).items():
        with translation.override(language):
            notifications += [_render_draft(draft, delivery_status) for draft in language_drafts]
    return Notification.objects.bulk_create(notifications, ignore_conflicts=True)


def _group_by_language(drafts: Sequence[NotificationDraft]) -> dict[str, list[NotificationDraft]]:
    recipient_ids = [draft.recipient_id for draft in drafts if not draft.recipient_language]
    languages = _get_languages(recipient_ids) if recipient_ids else {}
    drafts_by_language = defaultdict(list)
    for draft in drafts:
        # A job holds no lock against the deletion of a recipient.
        if language := draft.recipient_language or languages.get(draft.recipient_id):
            drafts_by_language[language].append(draft)
    return drafts_by_language


def _get_languages(user_ids: list[UUID]) -> dict[UUID, str]:
    # For a broadcast, one array parameter is much faster than one parameter per id.
    users = User.objects.filter(id__in=RawSQL("SELECT unnest(%s::uuid[])", [user_ids]))
    return dict(users.values_list("id", "language"))


def _render_draft(draft: NotificationDraft, delivery_status: DeliveryStatus) -> Notification:
    text = draft.build_text()
    return Notification(
        recipient_id=draft.recipient_id,
        student_id=draft.student_id,
        sibling_ids=draft.sibling_ids,
        type=draft.type,
        toggle_type=draft.toggle_type,
        title=text.title,
        body=text.body,
        target=draft.target,
        idempotency_key=draft.idempotency_key,
        corrected_keys=draft.corrected_keys,
        series_key=draft.series_key,
        read_at=draft.read_at,
        delivery_status=delivery_status,
    )
