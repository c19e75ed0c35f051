from django.db.models import Q

from codetrail.accounts.events import list_user_rooms
from codetrail.accounts.models import User
from codetrail.conversations.models import Conversation
from codetrail.conversations.selectors.readers import get_reader_ids
from codetrail.realtime.events import Event, EventMessage, emit_on_commit


def emit_conversation_changed(*, conversation: Conversation) -> None:
    emit_on_commit(lambda: [_build_event_message(Event.CONVERSATION_CHANGED, conversation, Q())])


def emit_receipt_changed(*, conversation: Conversation, reader: User) -> None:
    """Omit `reader`, whose app would request again what it has just marked as read."""
    is_other_user = ~Q(user_id=reader.id)
    emit_on_commit(
        lambda: [_build_event_message(Event.RECEIPT_CHANGED, conversation, is_other_user)]
    )


def _build_event_message(
    event: Event, conversation: Conversation, session_filter: Q
) -> EventMessage:
    is_reader = Q(user_id__in=get_reader_ids(conversation=conversation))
    payload = {"student_id": str(conversation.student_id)}
    return EventMessage(event, payload, list_user_rooms(is_reader & session_filter))
