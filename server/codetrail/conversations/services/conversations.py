"""Every write locks its conversation, changes it or its messages, and calls `save_conversation`."""

from django.db import transaction
from django.db.models import Count, Max, Q
from django.shortcuts import get_object_or_404

from codetrail.accounts.models import Role, User
from codetrail.conversations.events import emit_conversation_changed, emit_receipt_changed
from codetrail.conversations.models import Conversation


@transaction.atomic
def mark_conversation_read(*, reader: User, conversation: Conversation, last_number: int) -> None:
    """Mark the messages up to `last_number` as read. A read position never moves back."""
    conversation = lock_conversation(conversation)
    number = min(last_number, conversation.last_number)
    if reader.role == Role.PARENT:
        conversation.parent_read_number = max(conversation.parent_read_number, number)
    else:
        conversation.staff_read_number = max(conversation.staff_read_number, number)
    save_conversation(conversation)
    emit_receipt_changed(conversation=conversation, reader=reader)


@transaction.atomic
def dismiss_conversation(*, conversation: Conversation, last_number: int) -> None:
    """Mark the messages up to `last_number` as read by the staff and as needing no answer."""
    conversation = lock_conversation(conversation)
    number = min(last_number, conversation.last_number)
    conversation.dismissed_number = max(conversation.dismissed_number, number)
    conversation.staff_read_number = max(conversation.staff_read_number, number)
    save_conversation(conversation)
    emit_conversation_changed(conversation=conversation)


@transaction.atomic
def undo_dismissal(*, conversation: Conversation) -> None:
    conversation = lock_conversation(conversation)
    conversation.dismissed_number = 0
    save_conversation(conversation)
    emit_conversation_changed(conversation=conversation)


def lock_conversation(conversation: Conversation) -> Conversation:
    """Return the current row of `conversation`, locked until the transaction ends."""
    conversations = Conversation.objects.select_related("academy")
    return get_object_or_404(conversations.select_for_update(of=["self"]), id=conversation.id)


def save_conversation(conversation: Conversation) -> None:
    """Save the locked `conversation` with the fields that derive from its messages."""
    from_parent, from_staff = Q(is_from_parent=True), Q(is_from_parent=False)
    unread_by_parent = from_staff & Q(number__gt=conversation.parent_read_number)
    unread_by_staff = from_parent & Q(number__gt=conversation.staff_read_number)
    totals = conversation.messages.filter(is_removed=False).aggregate(
        parent_unread_count=Count("id", filter=unread_by_parent),
        staff_unread_count=Count("id", filter=unread_by_staff),
        last_parent_number=Max("number", filter=from_parent, default=0),
        last_staff_number=Max("number", filter=from_staff, default=0),
    )
    answered_number = max(totals["last_staff_number"], conversation.dismissed_number)
    conversation.is_unanswered = totals["last_parent_number"] > answered_number
    conversation.parent_unread_count = totals["parent_unread_count"]
    conversation.staff_unread_count = totals["staff_unread_count"]
    conversation.save()
