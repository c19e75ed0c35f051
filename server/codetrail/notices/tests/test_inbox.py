from datetime import timedelta

import pytest
from django.utils import timezone

from codetrail.notices.tests.factories import AttachmentFactory, ClassNoticeFactory, NoticeFactory
from codetrail.notices.tests.notice_requests import CLOSURE, edit_notice, post_notice
from codetrail.notifications.tests.factories import NotificationFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import count_queries, create_client


@pytest.fixture
def notice(academy):
    return NoticeFactory(academy=academy, title="Pick-up moves")


@pytest.fixture
def alert(parent, student):
    created_at = timezone.now() - timedelta(hours=1)
    return NotificationFactory(
        recipient=parent, student=student, type="late", title="Mina is late", created_at=created_at
    )


def list_titles(client, **query):
    items = client.get("/inbox", query).json()["results"]
    return [(item["notice"] or item["alert"])["title"] for item in items]


def list_read_marks(client):
    return [item["is_read"] for item in client.get("/inbox").json()["results"]]


def get_unread_count(client):
    return client.get("/me").json()["unread_notice_count"]


def test_notices_and_alerts_are_merged_newest_first(parent_client, academy, notice, alert):
    NoticeFactory(academy=academy, title="Old", published_at=timezone.now() - timedelta(days=1))

    assert list_titles(parent_client) == ["Pick-up moves", "Mina is late", "Old"]


def test_arrival_notification_is_not_an_alert(parent_client, parent, student):
    NotificationFactory(recipient=parent, student=student, type="arrival")

    assert list_titles(parent_client) == []


@pytest.mark.parametrize(
    ("type_filter", "expected_titles"),
    [("alert", ["Mina is late"]), ("general", ["Pick-up moves"]), ("closure", [])],
)
def test_filter_selects_one_type(parent_client, notice, alert, type_filter, expected_titles):
    assert list_titles(parent_client, type=type_filter) == expected_titles


def test_pages_list_each_item_once_when_timestamps_are_equal(parent_client, parent, student):
    NoticeFactory.create_batch(35, academy=student.academy)
    NotificationFactory.create_batch(25, recipient=parent, student=student, type="absent")

    first_page = parent_client.get("/inbox").json()
    second_page = parent_client.get("/inbox", {"cursor": first_page["next_cursor"]}).json()

    assert len({item["id"] for item in first_page["results"] + second_page["results"]}) == 60
    assert second_page["next_cursor"] is None


def test_malformed_cursor_is_refused(parent_client):
    assert parent_client.get("/inbox", {"cursor": "x"}).status_code == 422


def test_unread_count_includes_notices_and_alerts(parent_client, notice, alert):
    assert get_unread_count(parent_client) == 2


def test_reading_a_notice_marks_only_that_item(parent_client, notice, alert):
    parent_client.post(f"/inbox/notices/{notice.id}/read")

    assert list_read_marks(parent_client) == [True, False]


def test_reading_an_alert_marks_only_that_item(parent_client, notice, alert):
    parent_client.post(f"/inbox/alerts/{alert.id}/read")

    assert list_read_marks(parent_client) == [False, True]


def test_mark_all_read_clears_the_unread_count(parent_client, notice, alert):
    parent_client.post("/inbox/read")

    assert get_unread_count(parent_client) == 0


def test_each_guardian_has_separate_read_marks(parent_client, student, notice):
    create_client(create_consented_parent(student)).post("/inbox/read")

    assert get_unread_count(parent_client) == 1


@pytest.mark.parametrize(
    ("changes", "expected_count"), [({"event_date": "2026-06-08"}, 1), ({"title": "Corrected"}, 0)]
)
def test_only_a_new_date_makes_a_notice_unread(
    admin_client, parent_client, changes, expected_count
):
    notice = post_notice(admin_client, **CLOSURE).json()
    parent_client.post("/inbox/read")

    edit_notice(admin_client, notice, **changes)

    assert get_unread_count(parent_client) == expected_count


def test_withdrawal_empties_the_inbox(parent_client, parent, notice, alert):
    parent.consents.update(withdrawn_at=timezone.now())

    assert list_titles(parent_client) == []


def test_query_count_does_not_grow_with_items(parent_client, enrollment, notice, alert):
    expected_count = count_queries(lambda: parent_client.get("/inbox"))
    for class_notice in ClassNoticeFactory.create_batch(3, course_class=enrollment.course_class):
        AttachmentFactory(notice=class_notice)

    assert count_queries(lambda: parent_client.get("/inbox")) == expected_count


@pytest.mark.parametrize("path", ["/inbox/notices/{notice.id}/read", "/inbox/read"])
def test_only_first_read_is_emitted_to_staff(parent_client, admin, notice, emitted_events, path):
    create_client(admin)

    parent_client.post(path.format(notice=notice))
    parent_client.post(path.format(notice=notice))

    [event] = emitted_events
    assert (event.name, event.user_ids) == ("readership.changed", {admin.id})
