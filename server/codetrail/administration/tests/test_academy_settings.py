import pytest

from codetrail.administration.tests.request_bodies import ACADEMY_SETTINGS
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.notices.tests.notice_requests import MAKEUP, post_notice
from codetrail.scheduling.tests.lesson_times import list_start_times


def put_settings(client, **values):
    version = client.get("/me").json()["academy"]["version"]
    return client.put("/academy", {**ACADEMY_SETTINGS, "base_version": version, **values})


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


def test_new_time_zone_keeps_the_local_time_of_a_meeting(admin_client, teacher, parent, student):
    MeetingFactory(teacher=teacher, parent=parent, student=student)

    put_settings(admin_client, timezone="Europe/Berlin")

    [meeting] = admin_client.get("/meeting-slots").json()["results"]
    assert meeting["starts_at"] == "2026-06-05T18:30:00+02:00"


def test_change_is_emitted_to_every_member(
    admin_client, parent_client, admin, parent, emitted_events
):
    put_settings(admin_client, name="Oak Academy")

    assert [event.user_ids for event in emitted_events] == [{admin.id, parent.id}]
