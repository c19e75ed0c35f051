from collections.abc import Sequence
from uuid import UUID, uuid4

from codetrail.core.row_security import bypass_row_security
from codetrail.learning.models import CourseCompletion
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import create_notifications
from codetrail.students.selectors.guardians import get_consented_guardian_ids


def announce_completions(completions: Sequence[CourseCompletion]) -> None:
    guardian_ids = get_consented_guardian_ids(student_ids=[row.student_id for row in completions])
    notifications = [
        _build_notification(
            completion,
            recipient_id=guardian_id,
            title=f"{completion.student.name} completed {completion.course.title}",
            body="The certificate is ready to see and share.",
        )
        for completion in completions
        for guardian_id in guardian_ids[completion.student_id]
    ]
    create_notifications(notifications)


def announce_withdrawals(completions: Sequence[CourseCompletion]) -> None:
    """Send a correction to each guardian who was notified of one of `completions`."""
    guardian_ids = get_consented_guardian_ids(student_ids=[row.student_id for row in completions])
    announcements = Notification.objects.filter(
        student__in=guardian_ids, type=NotificationType.COURSE_COMPLETION
    )
    # Only its recipient can read a notification.
    with bypass_row_security():
        notified_keys = set(announcements.values_list("recipient", "series_key"))
    notifications = [
        _build_notification(
            completion,
            recipient_id=guardian_id,
            title=f"Correction: {completion.student.name}’s certificate is withdrawn",
            body=f"The academy changed a result, so {completion.course.title} isn’t completed yet.",
        )
        for completion in completions
        for guardian_id in guardian_ids[completion.student_id]
        if (guardian_id, _get_series_key(completion)) in notified_keys
    ]
    create_notifications(notifications)


def _build_notification(
    completion: CourseCompletion, *, recipient_id: UUID, title: str, body: str
) -> Notification:
    series_key = _get_series_key(completion)
    return Notification(
        recipient_id=recipient_id,
        student_id=completion.student_id,
        type=NotificationType.COURSE_COMPLETION,
        title=title,
        body=body,
        target=str(completion.course_id),
        # The key needs no deduplication: a repeated publish changes no completion.
        idempotency_key=f"{series_key}:{uuid4()}",
        series_key=series_key,
    )


def _get_series_key(completion: CourseCompletion) -> str:
    return f"course_completion:{completion.id}"
