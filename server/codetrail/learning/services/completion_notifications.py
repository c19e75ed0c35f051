from collections.abc import Sequence
from functools import partial
from uuid import uuid4

from django.utils.translation import gettext as _

from codetrail.learning.models import CourseCompletion
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians


def notify_completion_changes(completions: Sequence[CourseCompletion]) -> None:
    """Notify the guardians that each of `completions` has become valid, or has been withdrawn."""
    notify_guardians([_build_message(completion) for completion in completions])


def _build_message(completion: CourseCompletion) -> GuardianMessage:
    series_key = f"course_completion:{completion.id}"
    return GuardianMessage(
        student_id=completion.student_id,
        type=NotificationType.COURSE_COMPLETION,
        build_text=partial(_build_text, completion),
        target=str(completion.course_id),
        # The key needs no deduplication: a repeated request changes no completion.
        idempotency_key=f"{series_key}:{uuid4()}",
        series_key=series_key,
    )


def _build_text(completion: CourseCompletion) -> MessageText:
    names = {"student": completion.student.name, "course": completion.course.title}
    if completion.is_valid:
        return MessageText(
            _("%(student)s completed %(course)s") % names,
            _("The certificate is ready to see and share."),
        )
    return MessageText(
        _("Correction: %(student)s’s certificate is withdrawn") % names,
        _("The academy reopened a unit, so %(course)s isn’t completed yet.") % names,
    )
