from functools import partial

import pytest

from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.tests.meeting_requests import get_status, post_offer, set_status
from tests.clients import create_client
from tests.concurrency import run_concurrently


def list_starts(response):
    return [slot["starts_at"] for slot in response.json()["slots"]]


def test_range_is_divided_into_whole_slots(teacher_client, teacher):
    response = post_offer(teacher_client, teacher, end_time="18:50")

    assert list_starts(response) == ["2026-06-05T18:00:00+09:00", "2026-06-05T18:20:00+09:00"]


def test_slots_do_not_overlap_across_a_daylight_saving_change(teacher_client, teacher, academy):
    academy.timezone = "Europe/London"
    academy.save()

    response = post_offer(
        teacher_client,
        teacher,
        date="2027-03-28",
        start_time="00:00",
        end_time="03:00",
        duration_min=60,
    )

    assert list_starts(response) == ["2027-03-28T00:00:00Z", "2027-03-28T02:00:00+01:00"]


def test_retried_offer_returns_the_same_slots(teacher_client, teacher):
    expected_body = post_offer(teacher_client, teacher).json()

    assert post_offer(teacher_client, teacher).json() == expected_body


def test_overlapping_offer_is_refused_completely(teacher_client, teacher, slot):
    response = post_offer(teacher_client, teacher)

    assert response.json()["message"] == "These times overlap the slot at 18:30."
    assert list(MeetingSlot.objects.all()) == [slot]


def test_adjacent_offer_is_accepted(teacher_client, teacher, slot):
    response = post_offer(teacher_client, teacher, start_time="18:50", end_time="19:10")

    assert response.status_code == 201


def test_time_of_a_cancelled_meeting_can_be_offered_again(teacher_client, teacher, meeting):
    set_status(meeting, "cancelled")

    response = post_offer(teacher_client, teacher, start_time="18:30")

    assert [slot["status"] for slot in response.json()["slots"]] == ["open"]


def test_slot_of_another_teacher_is_no_overlap(admin_client, admin, slot):
    assert post_offer(admin_client, admin).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_overlapping_offers_succeeds(teacher):
    offers = [
        partial(post_offer, create_client(teacher), teacher, start_time=f"18:0{minute}")
        for minute in range(4)
    ]

    responses = run_concurrently(offers)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"date": "2026-06-01", "start_time": "15:00"}, "start_time"),
        ({"end_time": "18:19"}, "end_time"),
        ({"end_time": "17:00"}, "end_time"),
        ({"duration_min": 0}, "duration_min"),
        ({"date": "9999-12-31"}, "date"),
    ],
)
def test_invalid_offer_names_its_field(teacher_client, teacher, overrides, expected_field):
    response = post_offer(teacher_client, teacher, **overrides)

    assert list(response.json()["fields"]) == [expected_field]


def test_offer_past_300_upcoming_slots_is_refused(teacher_client, teacher):
    times = {"start_time": "00:00", "end_time": "13:00", "duration_min": 5}
    post_offer(teacher_client, teacher, **times)

    response = post_offer(teacher_client, teacher, date="2026-06-06", **times)

    assert response.json()["message"] == "A teacher can have up to 300 upcoming slots."


def test_teacher_cannot_offer_slots_for_a_colleague(teacher_client, admin):
    assert post_offer(teacher_client, admin).status_code == 403


def test_admin_cannot_offer_slots_for_a_parent(admin_client, parent):
    assert post_offer(admin_client, parent).status_code == 422


def test_open_slot_is_removed(teacher_client, slot):
    teacher_client.delete(f"/meeting-slots/{slot.id}")

    assert not MeetingSlot.objects.exists()


def test_requested_slot_is_not_removed(teacher_client, meeting):
    response = teacher_client.delete(f"/meeting-slots/{meeting.id}")

    assert (response.status_code, get_status(meeting)) == (409, "requested")


def test_booked_slot_is_not_counted_as_offered(teacher_client, teacher, meeting):
    offer = post_offer(teacher_client, teacher, start_time="18:30", end_time="19:10").json()

    assert (len(offer["slots"]), offer["booked_count"]) == (1, 1)


def test_offer_of_only_booked_times_is_refused(teacher_client, teacher, meeting):
    response = post_offer(teacher_client, teacher, start_time="18:30", end_time="18:50")

    assert response.json()["message"] == "Parents have already booked these times."
