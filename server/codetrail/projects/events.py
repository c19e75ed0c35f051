from codetrail.projects.models import Project
from codetrail.realtime.events import Event
from codetrail.students.events import emit_for_students


def emit_project_changed(*, project: Project) -> None:
    _emit_for_project(Event.PROJECT_CHANGED, project)


def emit_project_deleted(*, project: Project) -> None:
    _emit_for_project(Event.PROJECT_CHANGED, project, deleted_id=str(project.id))


def emit_photo_deleted(*, project: Project) -> None:
    """On this event, an app checks which of its stored thumbnails it may keep."""
    _emit_for_project(Event.PHOTO_DELETED, project)


def _emit_for_project(event: Event, project: Project, **fields: str) -> None:
    """The payload has only ids, because the visible photos differ between recipients."""
    payload = {"id": str(project.id), "student_id": str(project.student_id), **fields}
    emit_for_students(event, {project.student_id: payload}, academy_id=project.student.academy_id)
