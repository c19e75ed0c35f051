from codetrail.projects.models import Project
from codetrail.realtime.events import Event
from codetrail.students.events import emit_for_students


def emit_project_changed(*, project: Project) -> None:
    """The payload has only ids, because the visible photos differ between recipients."""
    payload = {"id": str(project.id), "student_id": str(project.student_id)}
    emit_for_students(
        Event.PROJECT_CHANGED, {project.student_id: payload}, academy_id=project.student.academy_id
    )
