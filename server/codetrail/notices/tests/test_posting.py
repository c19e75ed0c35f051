from uuid import uuid4

import pytest

from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.notices.models import Notice
from codetrail.notices.tests.factories import NoticeFactory
from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    MAKEUP,
    delete_notice,
    edit_notice,
    post_notice,
)
from tests.clients import create_client


def test_parent_reads_the_text_as_it_was_typed(admin_client, parent_client):
    notice = post_notice(admin_client, body="<b>안녕</b>\nif a < b").json()

    assert parent_client.get(f"/notices/{notice['id']}").json()["body"] == "<b>안녕</b>\nif a < b"


def test_class_notice_is_hidden_from_a_parent_of_another_class(
    teacher_client, course_class, other_parent
):
    notice = post_notice(teacher_client, class_id=course_class.id).json()
    client = create_client(other_parent)

    assert client.get("/inbox").json()["results"] == []
    assert client.get(f"/notices/{notice['id']}").status_code == 404


def test_teacher_cannot_post_to_all_parents(teacher_client):
    response = post_notice(teacher_client, class_id=None)

    assert response.json()["fields"] == {"class_id": "Choose one of your own classes."}


def test_teacher_cannot_post_to_the_class_of_another_teacher(teacher_client, other_class):
    assert post_notice(teacher_client, class_id=other_class.id).status_code == 422


def test_teacher_cannot_widen_a_notice_to_all_parents(teacher_client, course_class):
    notice = post_notice(teacher_client, class_id=course_class.id).json()

    assert edit_notice(teacher_client, notice, class_id=None).status_code == 422


def test_teacher_cannot_delete_the_notice_of_an_admin(admin_client, teacher_client, course_class):
    notice = post_notice(admin_client, class_id=course_class.id).json()

    assert delete_notice(teacher_client, notice).status_code == 403


def test_retry_creates_no_second_notice(admin_client):
    notice_id = uuid4()
    post_notice(admin_client, id=notice_id)

    response = post_notice(admin_client, id=notice_id)

    assert (response.status_code, Notice.objects.count()) == (201, 1)


def test_id_of_a_notice_in_another_academy_is_a_conflict(admin_client):
    foreign_notice = NoticeFactory(academy=AcademyFactory())

    assert post_notice(admin_client, id=foreign_notice.id).status_code == 409


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 101}, "title"),
        ({"body": "x" * 10_001}, "body"),
        ({"attachment_ids": [uuid4() for _ in range(11)]}, "attachment_ids"),
        ({"type": "closure"}, "event_date"),
        ({**CLOSURE, "end_date": "2026-06-02"}, "end_date"),
        ({**CLOSURE, "end_date": "2027-06-04"}, "end_date"),
        ({"event_date": "2026-06-03", "end_date": "2026-06-04"}, "end_date"),
        ({**MAKEUP, "type": "general"}, "start_time"),
        ({**MAKEUP, "class_id": None}, "class_id"),
        ({**MAKEUP, "start_time": None}, "start_time"),
        ({**MAKEUP, "end_time": "10:00"}, "end_time"),
    ],
)
def test_invalid_value_is_reported_on_its_field(admin_client, course_class, values, expected_field):
    response = post_notice(admin_client, **{"class_id": course_class.id, **values})

    assert list(response.json()["fields"]) == [expected_field]


def test_new_notice_is_emitted_to_its_readers_and_staff(
    admin, admin_client, parent, parent_client, other_parent, enrollment, emitted_events
):
    create_client(other_parent)

    post_notice(admin_client, class_id=enrollment.course_class_id)

    [event] = [event for event in emitted_events if event.name == "notice.created"]
    assert event.user_ids == {admin.id, parent.id}


def test_deletion_is_emitted_to_the_readers(admin_client, parent, parent_client, emitted_events):
    delete_notice(admin_client, post_notice(admin_client).json())

    [event] = [event for event in emitted_events if event.name == "notice.changed"]
    assert parent.id in event.user_ids


def test_event_names_a_deleted_notice(admin_client, emitted_events):
    notice = post_notice(admin_client).json()

    delete_notice(admin_client, notice)

    [event] = [event for event in emitted_events if event.name == "notice.changed"]
    assert event.payload["deleted_id"] == notice["id"]


def test_former_reader_gets_an_event_without_the_new_text(
    admin_client, parent, parent_client, other_class, emitted_events
):
    notice = post_notice(admin_client, title="For all").json()
    emitted_events.clear()

    edit_notice(admin_client, notice, title="For class B", class_id=other_class.id)

    titles = [event.payload["title"] for event in emitted_events if parent.id in event.user_ids]
    assert titles == ["For all"]
