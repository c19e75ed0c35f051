from collections.abc import Sequence
from datetime import date

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.learning.services.entry_changes import EntryChange
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians
from codetrail.scheduling.models import CourseClass


def update_feedback_notifications(
    changes: Sequence[EntryChange], *, teacher: User, course_class: CourseClass, entry_date: date
) -> None:
    """Notify guardians of new feedback, and delete the notifications of removed feedback."""

    def build_key(change: EntryChange) -> str:
        return f"feedback:{course_class.id}:{entry_date}:{change.student.id}"

    messages = [
        GuardianMessage(
            student_id=change.student.id,
            type=NotificationType.FEEDBACK,
            title=f"New feedback for {change.student.name}",
            body=f"{teacher.display_name} wrote to you about {course_class.name}.",
            idempotency_key=build_key(change),
        )
        for change in changes
        if change.adds_feedback()
    ]
    notify_guardians(messages)

    removed_keys = [build_key(change) for change in changes if change.removes_feedback()]
    if removed_keys:
        with bypass_row_security():
            Notification.objects.filter(idempotency_key__in=removed_keys).delete()
