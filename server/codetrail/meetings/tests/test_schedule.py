from datetime import datetime

import pytest

from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from tests.clients import count_queries


def build_timestamp(day):
    return datetime.fromisoformat(f"2026-{day}T10:00:00+09:00")


def list_slots(client, **query):
    return client.get("/meeting-slots", query).json()["results"]


@pytest.fixture
def schedule(teacher, parent, student):
    for day in ["05-27", "06-02"]:
        MeetingSlotFactory(teacher=teacher, starts_at=build_timestamp(day))
    statuses = {
        "05-28": "confirmed",
        "05-29": "cancelled",
        "06-01": "confirmed",
        "06-03": "requested",
    }
    for day, status in statuses.items():
        MeetingFactory(
            teacher=teacher,
            parent=parent,
            student=student,
            status=status,
            starts_at=build_timestamp(day),
        )


@pytest.mark.parametrize(
    ("schedule_filter", "expected_dates"),
    [
        ("upcoming", ["2026-06-01", "2026-06-03"]),
        ("requested", ["2026-06-03"]),
        ("open", ["2026-06-02"]),
        ("past", ["2026-05-29", "2026-05-28"]),
    ],
)
def test_filter_lists_its_slots_nearest_first(
    teacher_client, schedule, schedule_filter, expected_dates
):
    slots = list_slots(teacher_client, filter=schedule_filter)

    assert [slot["starts_at"][:10] for slot in slots] == expected_dates


def test_teacher_lists_only_own_slots(teacher_client, admin, slot):
    MeetingSlotFactory(teacher=admin)

    assert [slot["teacher_name"] for slot in list_slots(teacher_client, filter="open")] == [
        "Daniel Oh"
    ]


def test_admin_lists_the_meetings_of_a_teacher(admin_client, meeting):
    assert [slot["student_name"] for slot in list_slots(admin_client)] == ["Mina Park"]


def test_query_count_does_not_grow_with_slots(admin_client, admin, parent, classmate, meeting):
    expected_count = count_queries(lambda: admin_client.get("/meeting-slots"))

    MeetingFactory.create_batch(3, teacher=admin, parent=parent, student=classmate)

    assert count_queries(lambda: admin_client.get("/meeting-slots")) == expected_count


def test_today_counts_the_pending_requests(teacher_client, schedule):
    assert teacher_client.get("/today").json()["meeting_request_count"] == 1


def test_admin_overview_counts_the_future_open_slots(admin_client, schedule):
    assert admin_client.get("/admin/overview").json()["open_slot_count"] == 1
