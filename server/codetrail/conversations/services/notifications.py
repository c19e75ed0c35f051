"""The notifications about messages. None contains a message's text."""

from collections import defaultdict
from collections.abc import Callable
from functools import partial
from uuid import UUID, uuid4

from django.utils.translation import gettext as _

from codetrail.accounts.models import Academy, User
from codetrail.conversations.message_hours import get_next_opening_time
from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.selectors.readers import get_staff_reader_ids
from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.core.translation import cache_per_language
from codetrail.notifications.drafts import MessageText, NotificationDraft, TextBuilder
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.selectors.namesakes import get_staff_labels


def notify_parent(*, message: Message, sender: User) -> None:
    conversation = message.conversation
    build_text = partial(_build_text, sender=sender, student_label=conversation.student.name)
    create_notifications([_build_draft(conversation.parent_id, conversation, build_text)])


@bypass_row_security()
def notify_staff(*, academy: Academy) -> None:
    """During message hours, notify each reader once about all of the pending messages."""
    if get_next_opening_time(academy) is not None:
        return
    conversations = _claim_pending_conversations(academy)
    student_ids = {conversation.student_id for conversation in conversations}
    reader_ids = get_staff_reader_ids(academy=academy, student_ids=student_ids)
    conversations_by_reader_id = defaultdict(list)
    for conversation in conversations:
        for reader_id in reader_ids[conversation.student_id]:
            conversations_by_reader_id[reader_id].append(conversation)
    students = [conversation.student for conversation in conversations]
    get_labels = cache_per_language(partial(get_staff_labels, students))
    create_notifications(
        [
            _build_staff_draft(reader_id, reader_conversations, get_labels)
            for reader_id, reader_conversations in conversations_by_reader_id.items()
        ]
    )


def delete_message_notifications(*, parent: User) -> None:
    """Delete the notifications that name `parent`. The caller bypasses row security."""
    notifications = Notification.objects.filter(
        student__in=parent.conversations.values("student"),
        type=NotificationType.MESSAGE,
        target=str(parent.id),
    )
    delete_rows(notifications)


def _claim_pending_conversations(academy: Academy) -> list[Conversation]:
    """Clear `is_notification_pending`, and return the conversations that are still unanswered."""
    messages = Message.objects.filter(conversation__academy=academy, is_notification_pending=True)
    # The transaction that holds a message's lock notifies about it or removes it.
    locked_messages = messages.select_for_update(of=["self"], skip_locked=True)
    conversation_ids = dict(locked_messages.values_list("id", "conversation"))
    Message.objects.filter(id__in=conversation_ids.keys()).update(is_notification_pending=False)
    conversations = academy.conversations.filter(
        id__in=conversation_ids.values(), is_unanswered=True
    )
    return list(conversations.select_related("student", "parent"))


def _build_staff_draft(
    recipient_id: UUID, conversations: list[Conversation], get_labels: Callable[[], dict[UUID, str]]
) -> NotificationDraft:
    if len(conversations) > 1:
        return NotificationDraft(
            recipient_id=recipient_id,
            type=NotificationType.MESSAGE,
            build_text=_build_summary_text,
            idempotency_key=_generate_idempotency_key(),
        )
    [conversation] = conversations

    def build_text() -> MessageText:
        label = get_labels()[conversation.student_id]
        return _build_text(sender=conversation.parent, student_label=label)

    return _build_draft(recipient_id, conversation, build_text)


def _build_draft(
    recipient_id: UUID, conversation: Conversation, build_text: TextBuilder
) -> NotificationDraft:
    return NotificationDraft(
        recipient_id=recipient_id,
        student_id=conversation.student_id,
        type=NotificationType.MESSAGE,
        build_text=build_text,
        target=str(conversation.parent_id),
        idempotency_key=_generate_idempotency_key(),
        series_key=f"conversation:{conversation.id}",
    )


def _build_text(*, sender: User, student_label: str) -> MessageText:
    return MessageText(
        _("New message about %(student)s") % {"student": student_label},
        _("%(sender)s wrote to you.") % {"sender": sender.display_name},
    )


def _build_summary_text() -> MessageText:
    return MessageText(_("New messages from parents"), _("Open From parents to read them."))


def _generate_idempotency_key() -> str:
    """The key is random, because the message's id and row lock already prevent a duplicate."""
    return f"message:{uuid4()}"
