"""A project's push. It mentions no photo, because a guardian's photo consent can change."""

from functools import partial

from django.utils.translation import gettext as _

from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.drafts import MessageText
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import (
    GuardianMessage,
    notify_guardians,
    update_notification_texts,
)
from codetrail.projects.models import Project


def create_project_notifications(*, project: Project) -> None:
    message = GuardianMessage(
        student_id=project.student_id,
        type=NotificationType.PROJECT,
        build_text=partial(_build_text, project),
        target=str(project.id),
        idempotency_key=_build_key(project),
    )
    notify_guardians([message])


def update_project_notifications(*, project: Project) -> None:
    """Correct the text of a push that is still pending. No second push is sent."""
    update_notification_texts(
        idempotency_key=_build_key(project), build_text=partial(_build_text, project)
    )


@bypass_row_security()
def delete_project_notifications(*, project: Project) -> None:
    delete_rows(Notification.objects.filter(idempotency_key=_build_key(project)))


def _build_text(project: Project) -> MessageText:
    title = _("A new project by %(student)s") % {"student": project.student.name}
    body = _("“%(title)s”, made in %(course)s.") % {
        "title": project.title,
        "course": project.unit.course.title,
    }
    return MessageText(title, body)


def _build_key(project: Project) -> str:
    return f"project:{project.id}"
