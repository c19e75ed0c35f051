import errno
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.files.tests.stored_files import list_stored_files
from codetrail.notices.models import Attachment
from codetrail.notices.tests.notice_requests import post_notice, upload_file
from tests.clients import create_client
from tests.concurrency import run_concurrently

ONE_MEGABYTE = bytes(1024 * 1024)


class TestAcademyQuota:
    @pytest.fixture(autouse=True)
    def _set_quota(self, settings):
        settings.ACADEMY_STORAGE_MEGABYTES = 1

    def test_files_of_colleagues_count(self, admin_client, teacher_client):
        upload_file(admin_client, content=ONE_MEGABYTE)

        assert upload_file(teacher_client).json()["code"] == "quota_exceeded"

    def test_files_of_another_academy_do_not_count(self, admin_client):
        upload_file(create_client(UserFactory(role=Role.ADMIN)), content=ONE_MEGABYTE)

        assert upload_file(admin_client, content=ONE_MEGABYTE).status_code == 201

    def test_refused_file_is_not_stored(self, admin_client):
        upload_file(admin_client, content=ONE_MEGABYTE + b"a")

        assert (Attachment.objects.count(), list_stored_files()) == (0, [])

    def test_retry_at_the_quota_succeeds(self, admin_client):
        values = {"id": uuid4(), "content": ONE_MEGABYTE}
        upload_file(admin_client, **values)

        assert upload_file(admin_client, **values).status_code == 201

    @pytest.mark.django_db(transaction=True)
    def test_concurrent_uploads_cannot_exceed_it(self, admin):
        run_concurrently([lambda: upload_file(create_client(admin), content=ONE_MEGABYTE)] * 4)

        assert Attachment.objects.count() == 1


class TestUnattachedQuota:
    @pytest.fixture(autouse=True)
    def attachment_id(self, admin_client, settings):
        settings.UNATTACHED_UPLOAD_MEGABYTES = 1
        return upload_file(admin_client, content=ONE_MEGABYTE).json()["id"]

    def test_deleted_upload_does_not_count(self, admin_client, attachment_id):
        admin_client.delete(f"/attachments/{attachment_id}")

        assert upload_file(admin_client).status_code == 201

    def test_posted_file_is_not_deleted_as_an_upload(self, admin_client, attachment_id):
        post_notice(admin_client, attachment_ids=[attachment_id])

        assert admin_client.delete(f"/attachments/{attachment_id}").status_code == 404

    def test_further_upload_is_refused(self, admin_client):
        assert upload_file(admin_client).json()["code"] == "quota_exceeded"

    def test_colleague_can_still_upload(self, teacher_client):
        assert upload_file(teacher_client).status_code == 201

    def test_posted_file_no_longer_counts(self, admin_client, attachment_id):
        post_notice(admin_client, attachment_ids=[attachment_id])

        assert upload_file(admin_client).status_code == 201


class TestFailedWrite:
    @pytest.fixture(autouse=True)
    def response(self, admin_client, monkeypatch):
        def generate_chunks(*args):
            yield b"%PDF"
            raise OSError(errno.ENOSPC, "No space left on device")

        monkeypatch.setattr(ContentFile, "chunks", generate_chunks)
        return upload_file(admin_client)

    def test_error_names_the_cause(self, response):
        assert (response.status_code, response.json()["code"]) == (507, "file_not_stored")

    def test_nothing_is_stored(self):
        assert (Attachment.objects.count(), list_stored_files()) == (0, [])


class TestMissingFile:
    @pytest.fixture
    def link_path(self, admin_client):
        return f"/attachments/{upload_file(admin_client).json()['id']}/link"

    def test_new_link_is_refused(self, admin_client, link_path):
        list_stored_files()[0].unlink()

        assert admin_client.get(link_path).status_code == 404

    def test_existing_link_responds_with_404(self, admin_client, link_path):
        url = admin_client.get(link_path).json()["url"]
        list_stored_files()[0].unlink()

        assert admin_client.get(url).status_code == 404
