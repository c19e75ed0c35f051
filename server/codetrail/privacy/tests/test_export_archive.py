from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from codetrail.privacy.export.projects import CODE_FILE_NAMES
from codetrail.projects.models import CodeLanguage
from codetrail.projects.tests.factories import ProjectFactory, ProjectPhotoFactory
from codetrail.students.tests.factories import PhotoConsentFactory, create_consented_parent
from tests.clients import RowSecurityClient, create_client


@pytest.fixture
def photo(student, parent):
    PhotoConsentFactory(student=student, parent=parent)
    project = ProjectFactory(student=student, code="print('안녕')", code_language="python")
    return ProjectPhotoFactory(project=project, content=b"robot")


def request_archive(client, student):
    url = client.get(f"/students/{student.id}/export/link").json()["url"]
    return RowSecurityClient().get(url)


def download_archive(client, student):
    return ZipFile(BytesIO(request_archive(client, student).getvalue()))


def test_archive_has_the_decrypted_photo(parent_client, student, photo):
    archive = download_archive(parent_client, student)

    assert archive.read("projects/1 Maze Runner/photo-1.jpg") == b"robot"


def test_archive_has_the_code_as_a_file(parent_client, student, photo):
    archive = download_archive(parent_client, student)

    assert archive.read("projects/1 Maze Runner/code.py").decode() == "print('안녕')"


def test_archive_has_the_language_of_the_app_in_any_browser(parent_client, student, photo):
    path = f"/students/{student.id}/export/link"
    url = parent_client.get(path, headers={"Accept-Language": "ko"}).json()["url"]

    response = RowSecurityClient().get(url, headers={"Accept-Language": "en"})

    assert ZipFile(BytesIO(response.getvalue())).namelist() == [
        "자녀-데이터.xlsx",
        "작품/1 Maze Runner/code.py",
        "작품/1 Maze Runner/사진-1.jpg",
    ]


def test_every_code_language_has_a_file_name():
    assert set(CODE_FILE_NAMES) == set(CodeLanguage)


def test_workbook_is_in_the_academy_time_zone(parent_client, student, photo):
    content = download_archive(parent_client, student).read("child-data.xlsx")

    answered_at = load_workbook(BytesIO(content))["Your photo consent"]["A2"].value

    assert answered_at == datetime.fromisoformat("2026-06-01T15:00")


def test_guardian_without_photo_consent_gets_no_photo(student, photo):
    archive = download_archive(create_client(create_consented_parent(student)), student)

    assert archive.namelist() == ["child-data.xlsx", "projects/1 Maze Runner/code.py"]


def test_photo_that_is_deleted_during_the_download_is_omitted(
    parent_client, teacher_client, student, photo
):
    response = request_archive(parent_client, student)

    teacher_client.delete(f"/projects/{photo.project_id}")

    names = ZipFile(BytesIO(response.getvalue())).namelist()
    assert names == ["child-data.xlsx", "projects/1 Maze Runner/code.py"]


def test_title_stays_one_directory_name(parent_client, student):
    ProjectFactory(student=student, title="../미로: 1/2..", code="pass", code_language="python")

    assert download_archive(parent_client, student).namelist()[1:] == [
        "projects/1 .._미로_ 1_2/code.py"
    ]


def test_archive_counts_toward_the_hourly_limit(parent_client, student, settings):
    settings.EXPORTS_PER_HOUR = 1
    request_archive(parent_client, student)

    assert request_archive(parent_client, student).status_code == 429
