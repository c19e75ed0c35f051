from datetime import timedelta
from uuid import uuid4

from django.core.files.base import ContentFile

from codetrail.accounts.models import Academy, User
from codetrail.files.services.photos import create_photo
from codetrail.projects.models import Project, ProjectPhoto
from codetrail.students.models import Student
from dev.seed.logins import TEACHER_EMAIL
from dev.seed.project_samples import SAMPLES_BY_STUDENT_NAME, ProjectSample


def seed_projects(*, academy: Academy) -> None:
    uploader = academy.users.get(email=TEACHER_EMAIL)
    for student in academy.students.all():
        for index, sample in enumerate(SAMPLES_BY_STUDENT_NAME.get(student.name, [])):
            _create_photos(_create_project(student, sample, index), sample, uploader)


def _create_project(student: Student, sample: ProjectSample, index: int) -> Project:
    """Date the project at the student's last lesson on its unit. `index` breaks a tie."""
    entry = student.grade_entries.filter(unit__title=sample.unit_title).latest("date")
    return student.projects.create(
        unit=entry.course_class.course.units.get(title=sample.unit_title),
        teacher=entry.updated_by,
        title=sample.title,
        note=sample.note,
        link=sample.link,
        code=sample.code,
        code_language=sample.code_language,
        date=entry.date,
        created_at=entry.updated_at + timedelta(seconds=index),
    )


def _create_photos(project: Project, sample: ProjectSample, uploader: User) -> None:
    for position, draw_picture in enumerate(sample.draw_functions):
        create_photo(
            ProjectPhoto.objects.all(),
            id=uuid4(),
            uploader=uploader,
            file=ContentFile(draw_picture()),
            student=project.student,
            project=project,
            position=position,
        )
