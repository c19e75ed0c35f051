"""Conversations as lists and badges show them."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import User
from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.selectors.conversations import get_unread_count
from codetrail.core.pagination import Page, PageRequest, get_row_page
from codetrail.students.models import Student

STAFF_ORDERING = ("-is_unanswered", "-last_message_at", "-id")


@dataclass(frozen=True)
class ConversationSummary:
    conversation: Conversation
    # The latest message that was not removed.
    last_message: Message | None
    unread_count: int

    @property
    def is_dismissed(self) -> bool:
        is_from_parent = self.last_message is not None and self.last_message.is_from_parent
        return is_from_parent and not self.conversation.is_unanswered


def get_parent_summary(*, parent: User, student: Student) -> ConversationSummary | None:
    conversations = list(parent.conversations.filter(student=student).select_related("student"))
    return next(iter(_build_summaries(conversations, reader=parent)), None)


def get_staff_summary_page(*, staff: User, page_request: PageRequest) -> Page[ConversationSummary]:
    """Row security limits a teacher to the conversations about that teacher's students."""
    conversations = staff.get_academy().conversations.prefetch_related("student", "parent")
    page = get_row_page(conversations, ordering=STAFF_ORDERING, page_request=page_request)
    return Page(_build_summaries(page.results, reader=staff), page.next_cursor)


def count_unanswered_conversations(*, staff: User) -> int:
    return staff.get_academy().conversations.filter(is_unanswered=True).count()


def count_unread_messages(*, parent_id: UUID, student_ids: list[UUID]) -> dict[UUID, int]:
    """Return the counts by student id. A student without unread messages has no key."""
    conversations = Conversation.objects.filter(
        parent=parent_id, student__in=student_ids, parent_unread_count__gt=0
    )
    return dict(conversations.values_list("student", "parent_unread_count"))


def _build_summaries(
    conversations: Sequence[Conversation], *, reader: User
) -> list[ConversationSummary]:
    messages = Message.objects.filter(conversation__in=conversations, is_removed=False)
    latest_messages = messages.order_by("conversation", "-number").distinct("conversation")
    messages_by_conversation_id = {
        message.conversation_id: message for message in latest_messages.prefetch_related("sender")
    }
    return [
        ConversationSummary(
            conversation=conversation,
            last_message=messages_by_conversation_id.get(conversation.id),
            unread_count=get_unread_count(conversation, reader=reader),
        )
        for conversation in conversations
    ]
