"""The sheet and the files of a student's projects. Row security omits photos without consent."""

from collections.abc import Iterator
from contextlib import suppress

from codetrail.core.workbooks import Sheet
from codetrail.files.archives import ArchiveMember, sanitize_path_segment
from codetrail.files.storage import FileMissingError, read_file
from codetrail.projects.models import CodeLanguage, Project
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
    headers = ["Date", "Course", "Unit", "Title", "Note", "Link", "Code", "Photos"]
    return Sheet("Projects", headers, rows)


def list_projects(student: Student) -> list[Project]:
    projects = student.projects.select_related("unit__course").prefetch_related("photos")
    return list(projects.order_by("created_at"))


def generate_project_files(projects: list[Project]) -> Iterator[ArchiveMember]:
    for project_number, project in enumerate(projects, start=1):
        # The number distinguishes projects with the same title.
        directory = "projects/" + sanitize_path_segment(f"{project_number} {project.title}")
        if project.code_language is not None:
            yield f"{directory}/{CODE_FILE_NAMES[project.code_language]}", project.code.encode()
        for photo_number, photo in enumerate(project.photos.all(), start=1):
            # The photo can be deleted during the download.
            with suppress(FileMissingError):
                yield f"{directory}/photo-{photo_number}.jpg", read_file(photo, photo.storage_key)
