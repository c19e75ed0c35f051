"""A project's push. It mentions no photo, because a guardian's photo consent can change."""

from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import Notification, NotificationType
from codetrail.notifications.services.creation import GuardianMessage, notify_guardians
from codetrail.projects.models import Project


def create_project_notifications(*, project: Project) -> None:
    message = GuardianMessage(
        student_id=project.student_id,
        type=NotificationType.PROJECT,
        title=f"A new project by {project.student.name}",
        body=_build_body(project),
        target=str(project.id),
        idempotency_key=_build_key(project),
    )
    notify_guardians([message])


@bypass_row_security()
def update_project_notifications(*, project: Project) -> None:
    """Correct the text of a push that is still pending. No second push is sent."""
    notifications = Notification.objects.filter(idempotency_key=_build_key(project))
    notifications.update(body=_build_body(project))


@bypass_row_security()
def delete_project_notifications(*, project: Project) -> None:
    delete_rows(Notification.objects.filter(idempotency_key=_build_key(project)))


def _build_body(project: Project) -> str:
    return f"“{project.title}”, made in {project.unit.course.title}."


def _build_key(project: Project) -> str:
    return f"project:{project.id}"
