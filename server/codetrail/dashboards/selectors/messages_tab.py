from dataclasses import dataclass

from codetrail.accounts.models import User
from codetrail.conversations.models import Message
from codetrail.conversations.selectors.summaries import get_parent_summary
from codetrail.core.pagination import Page, PageRequest, get_row_page
from codetrail.learning.models import Feedback
from codetrail.learning.selectors.feedback_feed import (
    FEEDBACK_ORDERING,
    count_unread_feedback,
    list_feedback_with_receipts,
)
from codetrail.meetings.selectors import StudentMeetings, get_student_meetings
from codetrail.students.models import Student


@dataclass(frozen=True)
class MessagesTab:
    last_message: Message | None
    unread_message_count: int
    meetings: StudentMeetings
    unread_feedback_count: int
    feedback: Page[Feedback]


def get_messages_tab(*, parent: User, student: Student, page_request: PageRequest) -> MessagesTab:
    summary = get_parent_summary(parent=parent, student=student)
    feedback = list_feedback_with_receipts(student_id=student.id)
    unread_feedback_counts = count_unread_feedback(parent_id=parent.id, student_ids=[student.id])
    return MessagesTab(
        last_message=summary.last_message if summary else None,
        unread_message_count=summary.unread_count if summary else 0,
        meetings=get_student_meetings(parent=parent, student=student),
        unread_feedback_count=unread_feedback_counts.get(student.id, 0),
        feedback=get_row_page(feedback, ordering=FEEDBACK_ORDERING, page_request=page_request),
    )
