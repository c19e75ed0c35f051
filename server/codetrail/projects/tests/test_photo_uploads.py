from datetime import timedelta
from uuid import uuid4

import pytest

from codetrail.files.tests.stored_files import list_stored_files
from codetrail.projects.tasks import delete_abandoned_photos
from codetrail.projects.tests.factories import UnattachedPhotoFactory
from codetrail.projects.tests.project_requests import (
    fetch_gallery,
    post_photo,
    post_project,
    put_project,
    refuse_photos,
)
from codetrail.students.tests.factories import StudentFactory

pytestmark = pytest.mark.usefixtures("photo_consent", "enrollment")


@pytest.fixture
def upload(student, teacher):
    return UnattachedPhotoFactory(student=student, uploader=teacher)


def test_photos_keep_the_order_of_the_form(teacher_client, student, unit):
    photo_ids = [post_photo(teacher_client, student).json()["id"] for _ in range(3)][::-1]

    body = post_project(teacher_client, student, unit, link="", photo_ids=photo_ids).json()

    assert [photo["id"] for photo in body["photos"]] == photo_ids


def test_retried_upload_stores_one_photo(teacher_client, student):
    photo_id = uuid4()
    post_photo(teacher_client, student, id=photo_id)

    response = post_photo(teacher_client, student, id=photo_id)

    assert (response.status_code, student.project_photos.count()) == (201, 1)


def test_retried_creation_keeps_the_photo(teacher_client, student, unit, upload):
    values = {"id": uuid4(), "photo_ids": [upload.id]}
    post_project(teacher_client, student, unit, **values)

    assert len(post_project(teacher_client, student, unit, **values).json()["photos"]) == 1


def test_upload_after_a_refusal_stores_nothing(teacher_client, parent_client, student):
    refuse_photos(parent_client, student)

    response = post_photo(teacher_client, student)

    assert (response.json()["code"], list_stored_files()) == ("photo_consent_required", [])


def test_upload_is_not_attached_after_a_refusal(
    teacher_client, parent_client, student, unit, upload
):
    refuse_photos(parent_client, student)

    response = post_project(teacher_client, student, unit, photo_ids=[upload.id])

    assert (response.json()["code"], student.projects.count()) == ("photo_consent_required", 0)


@pytest.mark.usefixtures("photo")
def test_edit_after_a_refusal_keeps_saved_photos(teacher_client, parent_client, student, project):
    refuse_photos(parent_client, student)

    assert len(put_project(teacher_client, project, title="Maze 2").json()["photos"]) == 1


def test_link_needs_no_photo_consent(teacher_client, parent_client, student, unit):
    refuse_photos(parent_client, student)

    assert post_project(teacher_client, student, unit).status_code == 201


def test_photo_of_another_student_is_refused(teacher, teacher_client, student, unit):
    classmate = StudentFactory(academy=student.academy)
    upload = UnattachedPhotoFactory(student=classmate, uploader=teacher)

    response = post_project(teacher_client, student, unit, photo_ids=[upload.id])

    assert response.json()["code"] == "photo_unavailable"


def test_photo_of_another_project_is_refused(teacher_client, student, unit, photo):
    response = post_project(teacher_client, student, unit, photo_ids=[photo.id])

    assert response.json()["code"] == "photo_unavailable"


def test_cover_is_the_first_photo(teacher_client, parent_client, student, project, photo, upload):
    put_project(teacher_client, project, photo_ids=[upload.id, photo.id])

    [summary] = fetch_gallery(parent_client, student)

    assert summary["cover"]["id"] == str(upload.id)


@pytest.mark.usefixtures("photo")
def test_removing_a_photo_deletes_its_files(teacher_client, project):
    put_project(teacher_client, project, photo_ids=[])

    assert list_stored_files() == []


@pytest.mark.usefixtures("photo")
def test_deleting_a_project_deletes_its_files(teacher_client, project):
    teacher_client.delete(f"/projects/{project.id}")

    assert list_stored_files() == []


def test_cancelling_an_upload_deletes_its_files(teacher_client, upload):
    teacher_client.delete(f"/photos/{upload.id}")

    assert list_stored_files() == []


def test_cancelling_an_upload_keeps_an_attached_photo(teacher_client, project, upload):
    put_project(teacher_client, project, photo_ids=[upload.id])

    teacher_client.delete(f"/photos/{upload.id}")

    assert project.photo_ids == [upload.id]


@pytest.mark.usefixtures("upload")
def test_only_abandoned_uploads_are_deleted_after_24_hours(student, photo, time_machine):
    time_machine.shift(timedelta(hours=24, seconds=1))
    recent_upload = UnattachedPhotoFactory(student=student)

    delete_abandoned_photos()

    assert set(student.project_photos.all()) == {photo, recent_upload}
