from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import User
from codetrail.conversations.errors import MessageLimitError, UnreachableGuardianError
from codetrail.conversations.events import emit_conversation_changed
from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.selectors.readers import is_parent_reader
from codetrail.conversations.services.conversations import lock_conversation, save_conversation
from codetrail.conversations.services.notifications import notify_parent, notify_staff
from codetrail.core.client_ids import check_retried_values, get_or_create_by_id
from codetrail.core.errors import TooManyAttemptsError
from codetrail.core.rate_limits import HourlyRateLimit

GUARDIAN_RATE_LIMIT = HourlyRateLimit(name="guardian-messages", max_attempt_count=60)


@transaction.atomic
def send_message(
    *,
    sender: User,
    conversation: Conversation,
    message_id: UUID,
    text: str,
    quoted_feedback_id: UUID | None = None,
    quoted_project_id: UUID | None = None,
) -> Message:
    """Append a message. A retry with the same `message_id` changes nothing.

    A quoted record that is not the student's, such as one that was just deleted, is left out.
    """
    student = conversation.student
    feedback = project = None
    if quoted_feedback_id is not None:
        feedback = student.feedback.filter(id=quoted_feedback_id).first()
    if quoted_project_id is not None:
        project = student.projects.filter(id=quoted_project_id).first()
    conversation = lock_conversation(_get_or_create_row(conversation))
    message, is_created = get_or_create_by_id(
        conversation.messages.filter(sender=sender),
        id=message_id,
        conversation=conversation,
        number=conversation.last_number + 1,
        sender=sender,
        is_from_parent=sender.id == conversation.parent_id,
        is_notification_pending=sender.id == conversation.parent_id,
        text=text,
        quoted_feedback=feedback,
        quoted_project=project,
    )
    if is_created:
        _publish_message(message, sender=sender)
    elif not message.is_removed:
        check_retried_values(message, text=text)
    return message


@transaction.atomic
def remove_message(*, message: Message) -> None:
    conversation = lock_conversation(message.conversation)
    conversation.messages.filter(id=message.id).update(
        is_removed=True,
        text="",
        quoted_feedback=None,
        quoted_project=None,
        is_notification_pending=False,
    )
    save_conversation(conversation)
    emit_conversation_changed(conversation=conversation)


def _get_or_create_row(conversation: Conversation) -> Conversation:
    # Both sides can send a first message at the same time.
    row, _ = Conversation.objects.get_or_create(
        academy=conversation.academy, student=conversation.student, parent=conversation.parent
    )
    return row


def _publish_message(message: Message, *, sender: User) -> None:
    """Update the conversation and notify the other side. A refusal rolls `message` back."""
    conversation = message.conversation
    conversation.last_number = message.number
    conversation.last_message_at = message.created_at
    save_conversation(conversation)
    if message.is_from_parent:
        _record_rate_limit_attempt(sender)
        notify_staff(academy=conversation.academy)
    elif is_parent_reader(conversation=conversation):
        notify_parent(message=message, sender=sender)
    else:
        raise UnreachableGuardianError
    emit_conversation_changed(conversation=conversation)


def _record_rate_limit_attempt(parent: User) -> None:
    try:
        GUARDIAN_RATE_LIMIT.record_attempt(str(parent.id))
    except TooManyAttemptsError as error:
        raise MessageLimitError(max_count=GUARDIAN_RATE_LIMIT.max_attempt_count) from error
