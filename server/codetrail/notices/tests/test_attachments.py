from datetime import timedelta
from uuid import uuid4

import pytest
from django.test import Client

from codetrail.files.tests.stored_files import list_stored_files
from codetrail.notices.models import Attachment
from codetrail.notices.tasks import delete_abandoned_uploads
from codetrail.notices.tests.notice_requests import (
    delete_notice,
    edit_notice,
    post_notice,
    upload_file,
)
from tests.clients import create_client
from tests.concurrency import run_interleaved

MEGABYTE = 1024 * 1024


@pytest.fixture
def attachment(teacher_client):
    return upload_file(teacher_client, content=b"%PDF-1.4 with eight puzzles").json()


@pytest.fixture
def notice(teacher_client, course_class, attachment):
    values = {"class_id": course_class.id, "attachment_ids": [attachment["id"]]}
    return post_notice(teacher_client, **values).json()


def request_link(client, attachment):
    return client.get(f"/attachments/{attachment['id']}/link")


def upload_and_open_file(client, **values):
    return client.get(request_link(client, upload_file(client, **values).json()).json()["url"])


def count_stored_files():
    return len(list_stored_files())


def test_link_of_a_reader_opens_without_a_session(parent_client, enrollment, notice, attachment):
    url = request_link(parent_client, attachment).json()["url"]

    assert Client().get(url).getvalue() == b"%PDF-1.4 with eight puzzles"


def test_parent_of_another_class_gets_no_link(other_parent, notice, attachment):
    assert request_link(create_client(other_parent), attachment).status_code == 404


def test_link_expires_after_five_minutes(teacher_client, attachment, time_machine):
    url = request_link(teacher_client, attachment).json()["url"]

    time_machine.shift(timedelta(minutes=5, seconds=1))

    assert teacher_client.get(url).status_code == 404


def test_link_opens_no_other_file(teacher_client, attachment):
    other_attachment = upload_file(teacher_client).json()
    url = request_link(teacher_client, attachment).json()["url"]

    response = teacher_client.get(url.replace(attachment["id"], other_attachment["id"]))

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (b"%PDF-1.4", "application/pdf"),
        (b"\xff\xd8\xff\xe0", "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n", "image/png"),
        (b"GIF89a", "image/gif"),
        (b"RIFF\n\x00\x00\x00WEBP", "image/webp"),
    ],
)
def test_image_or_pdf_displays_inline(teacher_client, content, expected_type):
    response = upload_and_open_file(teacher_client, name="handout", content=content)

    assert response["Content-Type"] == expected_type
    assert response["Content-Disposition"] == 'inline; filename="handout"'
    assert response["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("name", ["page.html", "logo.svg", "loops.py", "photo.png"])
def test_any_other_content_is_a_download(teacher_client, name):
    response = upload_and_open_file(teacher_client, name=name, content=b"<script></script>")

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == f'attachment; filename="{name}"'


def test_file_name_stays_text_in_the_header(teacher_client):
    response = upload_and_open_file(teacher_client, name='숙\r\n"1".pdf')

    assert response["Content-Disposition"] == "inline; filename*=utf-8''%EC%88%99%20%221%22.pdf"


def test_file_of_exactly_20_mb_is_accepted(teacher_client):
    assert upload_file(teacher_client, content=bytes(20 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize("size", [20 * MEGABYTE + 1, 21 * MEGABYTE])
def test_larger_file_is_refused_with_the_limit(teacher_client, size):
    response = upload_file(teacher_client, content=bytes(size))

    assert response.status_code == 413
    assert response.json()["message"] == "This file is too large. The limit is 20 MB."


def test_empty_file_is_refused(teacher_client):
    response = upload_file(teacher_client, content=b"")

    assert response.json()["fields"] == {"file": "This file is empty."}


def test_retried_upload_stores_one_file(teacher_client, attachment):
    upload_file(teacher_client, id=attachment["id"])

    assert count_stored_files() == 1


def test_file_of_another_notice_cannot_be_attached(admin_client, notice, attachment):
    assert post_notice(admin_client, attachment_ids=[attachment["id"]]).status_code == 422


def test_removing_an_attachment_deletes_its_file(teacher_client, notice):
    edit_notice(teacher_client, notice, attachment_ids=[])

    assert count_stored_files() == 0


def test_refused_edit_keeps_the_files(teacher_client, notice):
    edit_notice(teacher_client, notice, attachment_ids=[uuid4()])

    assert count_stored_files() == 1


def test_deleting_a_notice_deletes_its_files(teacher_client, notice):
    delete_notice(teacher_client, notice)

    assert count_stored_files() == 0


def test_deleting_an_academy_deletes_its_files(academy, notice, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        academy.delete()

    assert count_stored_files() == 0


def test_job_deletes_only_uploads_that_are_unattached_after_a_day(
    teacher_client, notice, time_machine, django_capture_on_commit_callbacks
):
    upload_file(teacher_client, name="abandoned.pdf")
    time_machine.shift(timedelta(hours=25))
    upload_file(teacher_client, name="recent.pdf")

    with django_capture_on_commit_callbacks(execute=True):
        delete_abandoned_uploads()

    assert [row.name for row in Attachment.objects.all()] == ["loops.pdf", "recent.pdf"]
    assert count_stored_files() == 2


@pytest.mark.usefixtures("transactional_db")
def test_upload_cannot_be_attached_while_the_job_deletes_it(admin_client, time_machine):
    attachment_id = upload_file(admin_client).json()["id"]
    time_machine.shift(timedelta(hours=25))

    _, response = run_interleaved(
        delete_abandoned_uploads, lambda: post_notice(admin_client, attachment_ids=[attachment_id])
    )

    assert response.status_code == 422


def test_files_keep_the_order_of_the_form_not_of_their_uploads(admin_client, time_machine):
    second_id = upload_file(admin_client, name="2.pdf").json()["id"]
    time_machine.shift(1)
    first_id = upload_file(admin_client, name="1.pdf").json()["id"]

    notice = post_notice(admin_client, attachment_ids=[first_id, second_id]).json()

    assert [attachment["name"] for attachment in notice["attachments"]] == ["1.pdf", "2.pdf"]
