from collections.abc import Sequence
from datetime import date
from functools import partial

from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.learning.services.entry_changes import EntryChange
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student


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
            build_text=partial(_build_text, change.student, teacher, course_class),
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


def _build_text(student: Student, teacher: User, course_class: CourseClass) -> MessageText:
    title = _("New feedback for %(student)s") % {"student": student.name}
    body = _("%(teacher)s wrote to you about %(class_name)s.") % {
        "teacher": teacher.display_name,
        "class_name": course_class.name,
    }
    return MessageText(title, body)
