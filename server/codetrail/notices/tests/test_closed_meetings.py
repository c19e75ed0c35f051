from datetime import datetime

import pytest

from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_offer, post_request
from codetrail.notices.tests.notice_requests import (
    CLOSURE,
    delete_notice,
    post_notice,
    preview_notice,
)
from codetrail.timetable.tests.responses import list_effect_texts


@pytest.fixture
def slot(teacher, enrollment):
    """Its UTC date is the day before the closure."""
    return MeetingSlotFactory(
        teacher=teacher, starts_at=datetime.fromisoformat("2026-06-03T08:00+09:00")
    )


@pytest.fixture
def meeting(parent_client, student, slot):
    post_request(parent_client, slot, student)
    return slot


def count_open_slots(client, student):
    return len(client.get(f"/students/{student.id}/meeting-slots").json())


def test_preview_lists_the_meeting(admin_client, meeting):
    response = preview_notice(admin_client, **CLOSURE)

    assert list_effect_texts(response)[-1] == "Cancelled: Meeting with Daniel Oh. Wed 3 June, 08:00"


def test_closure_cancels_the_meeting_with_a_message(admin_client, parent, meeting):
    post_notice(admin_client, **CLOSURE)

    assert "Wed 3 June, 08:00 with Daniel Oh. The academy is closed on that day." in [
        alert.body for alert in parent.notifications.filter(type="meeting")
    ]


def test_closure_of_one_class_keeps_the_meeting(admin_client, course_class, meeting):
    post_notice(admin_client, **CLOSURE, class_id=course_class.id)

    assert MeetingSlot.objects.get().status == "requested"


def test_closed_slot_is_not_listed(admin_client, parent_client, student, slot):
    post_notice(admin_client, **CLOSURE)

    assert count_open_slots(parent_client, student) == 0


def test_closed_slot_cannot_be_requested(admin_client, parent_client, student, slot):
    post_notice(admin_client, **CLOSURE)

    assert post_request(parent_client, slot, student).json()["code"] == "slot_closed"


def test_closed_day_cannot_be_offered(admin_client, teacher):
    post_notice(admin_client, **CLOSURE)

    response = post_offer(admin_client, teacher, date="2026-06-03")

    assert response.json()["code"] == "slot_closed"


def test_deleted_closure_lists_the_slot_again(admin_client, parent_client, student, slot):
    delete_notice(admin_client, post_notice(admin_client, **CLOSURE).json())

    assert count_open_slots(parent_client, student) == 1
