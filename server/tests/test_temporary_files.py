"""A temporary file is not encrypted, and remains on the disk if its process is killed."""

import tempfile

import pytest

from codetrail.files.uploads import BYTES_PER_MEGABYTE
from codetrail.notices.tests.notice_requests import upload_file


@pytest.fixture(autouse=True)
def _prevent_temporary_files(monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))


def test_largest_upload_needs_no_temporary_file(teacher_client):
    response = upload_file(teacher_client, content=b"x" * 20 * BYTES_PER_MEGABYTE)

    assert response.status_code == 201


def test_export_needs_no_temporary_file(parent_client, student):
    assert parent_client.get(f"/students/{student.id}/export").status_code == 200
