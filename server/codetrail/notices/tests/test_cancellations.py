import pytest

from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    MAKEUP,
    delete_notice,
    edit_notice,
    post_notice,
)

REOPENING_BODY = "Wed 3 June. Classes take place as usual."


@pytest.fixture
def closure_notice(admin_client, parent):
    return post_notice(admin_client, **CLOSURE).json()


@pytest.fixture
def notice_without_lesson(teacher_client, parent, enrollment):
    notice = post_notice(
        teacher_client, **MAKEUP, title="Make-up", class_id=enrollment.course_class_id
    ).json()
    return edit_notice(teacher_client, notice, start_time=None, end_time=None).json()


def list_cancellation_bodies(parent):
    return [row.body for row in parent.notifications.all() if row.title.startswith("Cancelled: ")]


def test_deleted_closure_is_announced(admin_client, parent, closure_notice):
    delete_notice(admin_client, closure_notice)

    assert list_cancellation_bodies(parent) == [REOPENING_BODY]


def test_deleted_past_closure_is_not_announced(admin_client, parent, closure_notice, time_machine):
    time_machine.move_to("2026-06-04T00:00+09:00", tick=False)

    delete_notice(admin_client, closure_notice)

    assert list_cancellation_bodies(parent) == []


def test_deleted_makeup_lesson_is_announced(teacher_client, parent, enrollment):
    notice = post_notice(teacher_client, **MAKEUP, class_id=enrollment.course_class_id).json()

    delete_notice(teacher_client, notice)

    assert list_cancellation_bodies(parent) == [
        "Sat 6 June, 10:00. This class won’t take place.\n\n"
        "Cancelled: Python Beginner A. Sat 6 June, 10:00 – 12:00."
    ]


def test_deleted_makeup_notice_without_a_lesson_is_announced(admin_client, parent):
    notice = post_notice(admin_client, type="makeup", event_date="2026-06-06").json()

    delete_notice(admin_client, notice)

    assert list_cancellation_bodies(parent) == ["Sat 6 June. This class won’t take place."]


def test_deleting_one_of_two_closures_announces_nothing(
    admin_client, parent, enrollment, closure_notice
):
    post_notice(admin_client, **CLOSURE)

    delete_notice(admin_client, closure_notice)

    assert list_cancellation_bodies(parent) == []


def test_removed_lesson_is_announced_as_cancelled(parent, notice_without_lesson):
    assert {row.title for row in parent.notifications.all()} == {
        "Make-up · Mina Park’s class",
        "Cancelled: Make-up · Mina Park’s class",
    }


def test_removed_lesson_marks_its_notice_as_cancelled(notice_without_lesson):
    assert notice_without_lesson["is_cancelled"]


def test_removed_lesson_leaves_coming_up(parent_client, notice_without_lesson):
    assert "2026-06-06" not in parent_client.get("/coming-up").text


def test_new_date_announces_a_cancelled_notice_again(teacher_client, notice_without_lesson):
    response = edit_notice(teacher_client, notice_without_lesson, event_date="2026-06-07")

    assert not response.json()["is_cancelled"]


def test_closure_changed_to_another_type_is_announced(admin_client, parent, closure_notice):
    edit_notice(admin_client, closure_notice, type="general")

    assert list_cancellation_bodies(parent) == [REOPENING_BODY]


def test_narrowed_closure_is_announced_only_to_its_former_recipients(
    admin_client, parent, other_parent, other_class, closure_notice
):
    edit_notice(admin_client, closure_notice, class_id=other_class.id)

    assert list_cancellation_bodies(parent) == [REOPENING_BODY]
    assert list_cancellation_bodies(other_parent) == []
