import pytest

from codetrail.notices.tests.factories import AttachmentFactory, NoticeFactory


@pytest.fixture
def attachment(academy):
    return AttachmentFactory(notice=NoticeFactory(academy=academy))


@pytest.fixture(params=["/attachments/{attachment.id}/link", "/students/{student.id}/export/link"])
def url(request, parent_client, student, attachment):
    path = request.param.format(attachment=attachment, student=student)
    return parent_client.get(path).json()["url"]


def test_link_opens_without_a_header(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 200


def test_link_is_refused_after_a_withdrawal(anonymous_client, parent_client, student, url):
    parent_client.delete(f"/students/{student.id}/consent")

    assert anonymous_client.get(url).status_code == 404


def test_link_is_refused_after_unlinking(anonymous_client, admin_client, parent, url):
    admin_client.delete(f"/guardian-links/{parent.guardian_links.get().id}")

    assert anonymous_client.get(url).status_code == 404


def test_link_is_refused_after_its_session_ends(anonymous_client, parent, url):
    parent.session_tokens.all().delete()

    assert anonymous_client.get(url).status_code == 404


def test_link_is_refused_after_deactivation(anonymous_client, teacher, teacher_client, attachment):
    url = teacher_client.get(f"/attachments/{attachment.id}/link").json()["url"]

    teacher.is_active = False
    teacher.save()

    assert anonymous_client.get(url).status_code == 404


def test_attachment_token_opens_no_export(anonymous_client, parent_client, academy, student):
    AttachmentFactory(id=student.id, notice=NoticeFactory(academy=academy))
    url = parent_client.get(f"/attachments/{student.id}/link").json()["url"]

    assert anonymous_client.get(url.replace("/files/", "/files/exports/")).status_code == 404
