from uuid import UUID

from codetrail.accounts.models import Role
from codetrail.conversations.models import Conversation
from codetrail.conversations.selectors.readers import list_readable_students
from codetrail.notifications.models import Notification


def is_message_notification_current(notification: Notification) -> bool:
    """Return whether the recipient can still open an unread or unanswered message from it."""
    recipient = notification.recipient
    students = list_readable_students(reader=recipient)
    conversations = Conversation.objects.filter(student__in=students)
    # A notification about several conversations has no target.
    if notification.target:
        conversations = conversations.filter(
            student=notification.student_id, parent=UUID(notification.target)
        )
    if recipient.role == Role.PARENT:
        return conversations.filter(parent_unread_count__gt=0).exists()
    return conversations.filter(is_unanswered=True).exists()
