import base64

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command

from codetrail.files.tests.stored_files import list_stored_files
from codetrail.notices.tests.factories import AttachmentFactory
from codetrail.notices.tests.notice_requests import upload_file
from codetrail.operations.services.encryption_keys import (
    MissingEncryptionKeyError,
    check_encryption_keys,
)
from codetrail.operations.services.reencryption import reencrypt_rows
from codetrail.privacy.tests.deletion_helpers import complete_request, request_deletion
from codetrail.projects.tests.factories import (
    ProjectFactory,
    ProjectPhotoFactory,
    UnattachedPhotoFactory,
)
from codetrail.projects.tests.project_requests import build_photo_body
from codetrail.students.models import Student
from codetrail.students.tests.factories import PhotoConsentFactory

MEGABYTE = 1024 * 1024
NEW_KEY = base64.b64encode(bytes(range(32))).decode()


@pytest.fixture
def photo(student):
    return ProjectPhotoFactory(project=ProjectFactory(student=student), content=b"robot")


@pytest.fixture
def upload_photo(teacher_client, student, parent):
    PhotoConsentFactory(student=student, parent=parent)
    return lambda **values: teacher_client.post(
        f"/students/{student.id}/photos", {**build_photo_body(), **values}, format="multipart"
    )


def read_stored_files():
    return [path.read_bytes() for path in list_stored_files()]


def test_attachment_is_encrypted_on_disk(teacher_client):
    upload_file(teacher_client, content=b"%PDF-1.4")

    assert [b"%PDF" in content for content in read_stored_files()] == [False]


def test_photo_and_thumbnail_are_encrypted_on_disk(upload_photo):
    upload_photo()

    assert [b"JFIF" in content for content in read_stored_files()] == [False, False]


def test_altered_file_is_not_served(teacher_client, photo, settings):
    path = settings.MEDIA_ROOT / photo.storage_key
    path.write_bytes(path.read_bytes() + b"!")

    assert teacher_client.get(f"/photos/{photo.id}").status_code == 404


def test_new_key_alone_reads_a_file_after_rotation(teacher_client, photo, settings):
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("reencrypt_fields")

    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]
    assert teacher_client.get(f"/photos/{photo.id}").content == b"robot"


def test_key_check_fails_without_a_key_that_only_a_file_needs(student, settings):
    UnattachedPhotoFactory(student=student)
    check_encryption_keys()
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY, *settings.FIELD_ENCRYPTION_KEYS]
    reencrypt_rows(model=Student)
    settings.FIELD_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(MissingEncryptionKeyError):
        check_encryption_keys()


def test_deleting_a_child_deletes_the_photo_files(
    admin_client, parent_client, student, photo, settings
):
    complete_request(admin_client, request_deletion(parent_client, student).json()["id"])

    assert read_stored_files() == []


def test_photo_over_20_mb_is_refused(upload_photo):
    response = upload_photo(file=SimpleUploadedFile("upload", bytes(20 * MEGABYTE + 1)))

    assert response.json()["message"] == "This file is too large. The limit is 20 MB."


def test_attachments_count_toward_the_academy_quota_of_a_photo(upload_photo, academy, settings):
    settings.ACADEMY_STORAGE_MEGABYTES = 1
    AttachmentFactory(notice=None, academy=academy, size=MEGABYTE)

    assert upload_photo().json()["code"] == "quota_exceeded"


def test_photos_count_toward_the_academy_quota_of_an_attachment(teacher_client, student, settings):
    settings.ACADEMY_STORAGE_MEGABYTES = 1
    UnattachedPhotoFactory(student=student, size=MEGABYTE)

    assert upload_file(teacher_client).json()["code"] == "quota_exceeded"


def test_photo_is_refused_past_the_unattached_quota(upload_photo, student, teacher, settings):
    settings.UNATTACHED_UPLOAD_MEGABYTES = 1
    UnattachedPhotoFactory(student=student, uploader=teacher, size=MEGABYTE + 1)

    assert upload_photo().json()["code"] == "quota_exceeded"
