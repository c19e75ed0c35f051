"""The sheet and the files of a student's projects. Row security omits photos without consent."""

from collections.abc import Iterator
from contextlib import suppress
from itertools import chain

from django.utils.translation import gettext as _
from django.utils.translation import pgettext

from codetrail.core.workbooks import Sheet
from codetrail.files.archives import ArchiveMember, sanitize_path_segment
from codetrail.files.storage import FileMissingError, read_file
from codetrail.projects.models import CodeLanguage, Project, ProjectPhoto
from codetrail.students.models import Student

CODE_FILE_NAMES: dict[str, str] = {
    CodeLanguage.PYTHON: "code.py",
    CodeLanguage.CPP: "code.cpp",
    CodeLanguage.HTML: "code.html",
    CodeLanguage.CSS: "code.css",
    CodeLanguage.JAVASCRIPT: "code.js",
    CodeLanguage.TEXT: "code.txt",
}


def build_project_sheet(student: Student) -> Sheet:
    rows = [
        (
            project.date,
            project.unit.course.title,
            project.unit.title,
            project.title,
            project.note,
            project.link,
            project.code,
            len(project.photo_ids),
        )
        for project in list_projects(student)
    ]
    headers = [
        _("Date"),
        _("Course"),
        _("Unit"),
        _("Title"),
        _("Note"),
        _("Link"),
        _("Code"),
        pgettext("number of photos", "Photos"),
    ]
    return Sheet(_("Projects"), headers, rows)


def list_projects(student: Student) -> list[Project]:
    projects = student.projects.select_related("unit__course").prefetch_related("photos")
    return list(projects.order_by("created_at"))


def generate_project_files(projects: list[Project]) -> Iterator[ArchiveMember]:
    """Translate the paths now, while the request's language is active. Photos are read lazily."""
    code_files = []
    photos_by_path = {}
    for project_number, project in enumerate(projects, start=1):
        # The number distinguishes projects with the same title.
        directory = _("projects") + "/" + sanitize_path_segment(f"{project_number} {project.title}")
        if project.code_language is not None:
            file_name = CODE_FILE_NAMES[project.code_language]
            code_files.append((f"{directory}/{file_name}", project.code.encode()))
        for photo_number, photo in enumerate(project.photos.all(), start=1):
            file_name = _("photo-%(number)s.jpg") % {"number": photo_number}
            photos_by_path[f"{directory}/{file_name}"] = photo
    return chain(code_files, _read_photos(photos_by_path))


def _read_photos(photos_by_path: dict[str, ProjectPhoto]) -> Iterator[ArchiveMember]:
    for path, photo in photos_by_path.items():
        # The photo can be deleted during the download.
        with suppress(FileMissingError):
            yield path, read_file(photo, photo.storage_key)
