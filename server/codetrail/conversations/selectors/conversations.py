from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.shortcuts import get_object_or_404

from codetrail.accounts.models import Role, User
from codetrail.conversations.message_hours import get_next_opening_time
from codetrail.conversations.models import Conversation, Message
from codetrail.conversations.selectors.readers import (
    has_teacher,
    is_parent_reader,
    list_readable_students,
)
from codetrail.core.pagination import Page, PageRequest, get_row_page
from codetrail.students.models import Student


@dataclass(frozen=True)
class ConversationPage:
    conversation: Conversation
    messages: Page[Message]
    unread_count: int
    has_teacher: bool
    is_parent_reader: bool
    next_opening_at: datetime | None
    draft_quote_text: str | None


def get_conversation(*, reader: User, student_id: UUID, parent_id: UUID) -> Conversation:
    """Return the conversation, which is unsaved before its first message, or raise Http404."""
    student = get_object_or_404(list_readable_students(reader=reader), id=student_id)
    # Row security limits a parent to their own conversation and their own link.
    conversations = student.conversations.select_related("academy", "parent")
    if conversation := conversations.filter(parent=parent_id).first():
        return conversation
    link = get_object_or_404(student.guardian_links.select_related("parent"), parent=parent_id)
    return Conversation(academy=reader.get_academy(), student=student, parent=link.parent)


def get_conversation_page(
    *,
    reader: User,
    conversation: Conversation,
    page_request: PageRequest,
    draft_quote_id: UUID | None = None,
) -> ConversationPage:
    messages = conversation.messages.select_related(
        "sender", "quoted_feedback", "quoted_project"
    ).defer("quoted_project__code")
    return ConversationPage(
        conversation=conversation,
        messages=get_row_page(messages, ordering=("-number",), page_request=page_request),
        unread_count=get_unread_count(conversation, reader=reader),
        has_teacher=has_teacher(conversation=conversation),
        is_parent_reader=is_parent_reader(conversation=conversation),
        next_opening_at=get_next_opening_time(conversation.academy),
        draft_quote_text=_find_quote_text(conversation.student, draft_quote_id),
    )


def get_unread_count(conversation: Conversation, *, reader: User) -> int:
    if reader.role == Role.PARENT:
        return conversation.parent_unread_count
    return conversation.staff_unread_count


def _find_quote_text(student: Student, quote_id: UUID | None) -> str | None:
    if quote_id is None:
        return None
    comments = student.feedback.filter(id=quote_id).values_list("comment", flat=True)
    titles = student.projects.filter(id=quote_id).values_list("title", flat=True)
    return comments.first() or titles.first()
