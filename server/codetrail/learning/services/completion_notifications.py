from collections.abc import Sequence
from functools import partial
from uuid import UUID, uuid4

from django.utils.translation import gettext as _

from codetrail.core.row_security import bypass_row_security
from codetrail.learning.models import CourseCompletion
from codetrail.notifications.drafts import MessageText, NotificationDraft, TextBuilder
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.selectors.guardians import get_consented_guardian_ids


def announce_completions(completions: Sequence[CourseCompletion]) -> None:
    guardian_ids = get_consented_guardian_ids(student_ids=[row.student_id for row in completions])
    drafts = [
        _build_draft(completion, guardian_id, partial(_build_completion_text, completion))
        for completion in completions
        for guardian_id in guardian_ids[completion.student_id]
    ]
    create_notifications(drafts)


def announce_withdrawals(completions: Sequence[CourseCompletion]) -> None:
    """Send a correction to each guardian who was notified of one of `completions`."""
    guardian_ids = get_consented_guardian_ids(student_ids=[row.student_id for row in completions])
    announcements = Notification.objects.filter(
        student__in=guardian_ids, type=NotificationType.COURSE_COMPLETION
    )
    # Only its recipient can read a notification.
    with bypass_row_security():
        notified_keys = set(announcements.values_list("recipient", "series_key"))
    drafts = [
        _build_draft(completion, guardian_id, partial(_build_withdrawal_text, completion))
        for completion in completions
        for guardian_id in guardian_ids[completion.student_id]
        if (guardian_id, _get_series_key(completion)) in notified_keys
    ]
    create_notifications(drafts)


def _build_completion_text(completion: CourseCompletion) -> MessageText:
    names = {"student": completion.student.name, "course": completion.course.title}
    return MessageText(
        _("%(student)s completed %(course)s") % names,
        _("The certificate is ready to see and share."),
    )


def _build_withdrawal_text(completion: CourseCompletion) -> MessageText:
    names = {"student": completion.student.name, "course": completion.course.title}
    return MessageText(
        _("Correction: %(student)s’s certificate is withdrawn") % names,
        _("The academy changed a result, so %(course)s isn’t completed yet.") % names,
    )


def _build_draft(
    completion: CourseCompletion, recipient_id: UUID, build_text: TextBuilder
) -> NotificationDraft:
    series_key = _get_series_key(completion)
    return NotificationDraft(
        recipient_id=recipient_id,
        student_id=completion.student_id,
        type=NotificationType.COURSE_COMPLETION,
        build_text=build_text,
        target=str(completion.course_id),
        # The key needs no deduplication: a repeated publish changes no completion.
        idempotency_key=f"{series_key}:{uuid4()}",
        series_key=series_key,
    )


def _get_series_key(completion: CourseCompletion) -> str:
    return f"course_completion:{completion.id}"
