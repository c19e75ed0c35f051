from io import BytesIO

import pytest
from openpyxl import load_workbook

from codetrail.attendance.tests.actions import (
    fetch_month,
    list_statuses,
    post_arrival,
    post_batch,
    post_correction,
    post_departure,
)
from codetrail.kiosks.tests.actions import fetch_state, post_number

pytestmark = pytest.mark.usefixtures("lesson")


def list_alert_titles(parent):
    return [notification.title for notification in parent.notifications.order_by("created_at")]


def fetch_sources(client, student):
    [day] = fetch_month(client, student)["days"]
    return day["is_kiosk_arrival"], day["is_kiosk_departure"]


@pytest.fixture
def _visit_kiosk(kiosk_client, lesson, set_clock):
    """Check in at 15:00 and out at 18:02."""
    post_number(kiosk_client, "arrive")
    set_clock("18:02")
    post_number(kiosk_client, "leave")


@pytest.mark.parametrize(
    ("local_time", "expected_status"), [("16:10:00", "present"), ("16:10:01", "late")]
)
def test_arrival_follows_the_late_rule(
    kiosk_client, student, set_clock, local_time, expected_status
):
    set_clock(local_time)

    post_number(kiosk_client, "arrive")

    assert list_statuses(student) == [expected_status]


@pytest.mark.usefixtures("_visit_kiosk")
def test_guardian_is_notified_of_arrival_and_departure(parent):
    assert list_alert_titles(parent) == ["Mina Park arrived", "Mina Park left the academy"]


@pytest.mark.usefixtures("parent_client", "teacher_client")
def test_arrival_is_emitted_to_guardian_and_staff(kiosk_client, parent, teacher, emitted_events):
    post_number(kiosk_client, "arrive")

    [event] = [event for event in emitted_events if event.name == "attendance.changed"]
    assert event.user_ids == {parent.id, teacher.id}


def test_retried_arrival_keeps_the_first_time(kiosk_client, set_clock):
    post_number(kiosk_client, "arrive")
    set_clock("15:01")

    visit = post_number(kiosk_client, "arrive").json()

    assert (visit["state"], visit["timestamp"]) == ("just_arrived", "2026-06-01T15:00:00+09:00")


@pytest.mark.parametrize(
    ("local_time", "expected_state"), [("15:05:00", "just_arrived"), ("15:05:01", "left")]
)
def test_repeat_within_5_minutes_is_no_departure(
    kiosk_client, set_clock, local_time, expected_state
):
    post_number(kiosk_client, "arrive")
    set_clock(local_time)

    assert post_number(kiosk_client, "leave").json()["state"] == expected_state


def test_entry_after_a_check_in_by_staff_is_a_repeat(teacher_client, kiosk_client, student):
    post_arrival(teacher_client, student)

    assert fetch_state(kiosk_client) == "just_arrived"


def test_departure_without_arrival_records_nothing(kiosk_client, student):
    post_number(kiosk_client, "leave")

    assert list_statuses(student) == []


def test_student_can_arrive_again_after_an_undo(teacher_client, kiosk_client, student, lesson):
    post_number(kiosk_client, "arrive")

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    assert fetch_state(kiosk_client) == "expected"


@pytest.mark.usefixtures("_visit_kiosk")
def test_guardian_reads_the_source(parent_client, student):
    assert fetch_sources(parent_client, student) == (True, True)


@pytest.mark.usefixtures("_visit_kiosk")
def test_today_has_the_source(teacher_client):
    [row] = teacher_client.get("/today").json()["lessons"][0]["students"]

    assert (row["is_kiosk_arrival"], row["is_kiosk_departure"]) == (True, True)


@pytest.mark.usefixtures("_visit_kiosk")
def test_workbook_has_the_source(admin_client):
    workbook = load_workbook(BytesIO(admin_client.get("/attendance/workbook").getvalue()))

    assert workbook["Days"]["I2"].value == "Arrival and departure"


def test_departure_by_staff_keeps_the_arrival_source(teacher_client, kiosk_client, student):
    post_number(kiosk_client, "arrive")

    post_departure(teacher_client, student)

    assert fetch_sources(teacher_client, student) == (True, False)


@pytest.mark.usefixtures("_visit_kiosk")
def test_second_departure_by_staff_keeps_the_source(teacher_client, student):
    post_departure(teacher_client, student)

    assert fetch_sources(teacher_client, student) == (True, True)


@pytest.mark.usefixtures("_visit_kiosk")
def test_undone_departure_has_no_source(teacher_client, student, lesson):
    post_batch(teacher_client, "departures/undo", lesson, [student])

    assert fetch_sources(teacher_client, student) == (True, False)


@pytest.mark.usefixtures("_visit_kiosk")
def test_only_the_corrected_time_loses_its_source(teacher_client, student, lesson):
    times = {"arrival_time": "15:30", "departure_time": "18:02"}

    post_correction(teacher_client, student, lesson, status="present", **times)

    assert fetch_sources(teacher_client, student) == (False, True)
