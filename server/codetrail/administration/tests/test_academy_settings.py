from datetime import datetime

import pytest

from codetrail.administration.tests.academy_requests import put_settings
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notices.tests.notice_requests import MAKEUP, post_notice
from codetrail.scheduling.tests.lesson_times import list_start_times
from codetrail.timetable.tests.responses import get_notified_count, list_effect_texts


@pytest.fixture
def meeting(teacher, parent, student):
    return MeetingFactory(teacher=teacher, parent=parent, student=student)


@pytest.mark.parametrize("phone_number", ["+82 2 555 0134", "(02) 555-0134", ""])
def test_parent_reads_the_saved_phone_number(admin_client, parent_client, phone_number):
    put_settings(admin_client, phone_number=phone_number)

    assert parent_client.get("/me").json()["academy"]["phone_number"] == phone_number


def test_grace_period_can_be_zero(admin_client):
    assert put_settings(admin_client, late_grace_min=0).json()["late_grace_min"] == 0


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("late_grace_min", -1),
        ("late_grace_min", 121),
        ("timezone", "Mars/Olympus"),
        ("phone_number", "front desk"),
        ("name", " "),
    ],
)
def test_invalid_value_is_reported_on_its_field(admin_client, field_name, value):
    response = put_settings(admin_client, **{field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_new_time_zone_keeps_the_announced_time_of_a_makeup_lesson(admin_client, course_class):
    post_notice(admin_client, **MAKEUP, class_id=course_class.id)

    put_settings(admin_client, timezone="Europe/Berlin")

    assert list_start_times() == ["Mon 16:00", "Wed 16:00", "Sat 10:00"]


def test_new_time_zone_moves_no_makeup_lesson_to_a_past_start(
    admin_client, course_class, time_machine
):
    post_notice(admin_client, **MAKEUP, class_id=course_class.id)
    time_machine.move_to("2026-06-06T09:00+09:00", tick=False)

    put_settings(admin_client, timezone="Pacific/Noumea")

    lesson = course_class.lessons.get(kind="makeup")
    assert lesson.starts_at == datetime.fromisoformat("2026-06-06T10:00+09:00")


def test_new_time_zone_keeps_the_local_time_of_a_meeting(admin_client, meeting):
    put_settings(admin_client, timezone="Europe/Berlin")

    [slot] = admin_client.get("/meeting-slots").json()["results"]
    assert slot["starts_at"] == "2026-06-05T18:30:00+02:00"


def test_new_time_zone_lists_a_moved_meeting(admin_client, meeting):
    response = put_settings(admin_client, timezone="Europe/Berlin")

    assert list_effect_texts(response) == [
        "New time: Meeting with Daniel Oh. Fri 5 June, 18:30 in the academy’s new time zone"
    ]


@pytest.mark.parametrize(("zone", "expected_count"), [("Europe/Berlin", 1), ("Asia/Tokyo", 0)])
def test_parent_of_a_meeting_is_notified_if_the_utc_offset_changes(
    admin_client, parent, meeting, zone, expected_count
):
    response = put_settings(admin_client, timezone=zone)

    assert get_notified_count(response) == parent.notifications.count() == expected_count


def test_new_time_zone_cancels_a_meeting_whose_start_has_passed(
    admin_client, meeting, time_machine
):
    time_machine.move_to("2026-06-05T17:00+09:00", tick=False)

    response = put_settings(admin_client, timezone="Pacific/Noumea")

    assert list_effect_texts(response) == ["Cancelled: Meeting with Daniel Oh. Fri 5 June, 18:30"]


def test_change_is_emitted_to_every_member(
    admin_client, parent_client, admin, parent, emitted_events
):
    put_settings(admin_client, name="Oak Academy")

    assert [event.user_ids for event in emitted_events] == [{admin.id, parent.id}]
