from datetime import timedelta
from functools import partial

import pytest

from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_request, set_status
from codetrail.scheduling.tests.factories import CourseClassFactory, EnrollmentFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client
from tests.concurrency import run_concurrently


@pytest.fixture
def second_teacher(course, student, admin):
    EnrollmentFactory(
        student=student, course_class=CourseClassFactory(course=course, teacher=admin)
    )
    return admin


@pytest.fixture
def third_slot(teacher, parent, student, meeting):
    """An open slot two days after `meeting`. The parent has a second meeting between them."""
    starts_at = meeting.starts_at + timedelta(days=1)
    MeetingFactory(teacher=teacher, parent=parent, student=student, starts_at=starts_at)
    return MeetingSlotFactory(teacher=teacher, starts_at=starts_at + timedelta(days=1))


@pytest.mark.parametrize(
    ("offset_minutes", "expected_code"),
    [
        (-20, None),
        (-19, "meeting_overlap"),
        (0, "meeting_overlap"),
        (19, "meeting_overlap"),
        (20, None),
    ],
)
def test_slot_is_refused_only_if_it_overlaps_own_meeting(
    parent_client, student, meeting, second_teacher, offset_minutes, expected_code
):
    starts_at = meeting.starts_at + timedelta(minutes=offset_minutes)
    slot = MeetingSlotFactory(teacher=second_teacher, starts_at=starts_at)

    assert post_request(parent_client, slot, student).json().get("code") == expected_code


def test_overlap_with_meeting_about_sibling_is_refused(teacher, student, classmate, second_teacher):
    parent = create_consented_parent(student, classmate)
    MeetingFactory(teacher=teacher, parent=parent, student=classmate)

    response = post_request(
        create_client(parent), MeetingSlotFactory(teacher=second_teacher), student
    )

    assert response.json()["code"] == "meeting_overlap"


@pytest.mark.usefixtures("transactional_db")
def test_one_of_two_concurrent_overlapping_requests_succeeds(parent, student, slot, second_teacher):
    slots = [slot, MeetingSlotFactory(teacher=second_teacher)]

    responses = run_concurrently(
        [partial(post_request, create_client(parent), slot, student) for slot in slots]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_third_upcoming_meeting_is_refused(parent_client, student, third_slot):
    assert post_request(parent_client, third_slot, student).json()["code"] == "meeting_limit"


@pytest.mark.usefixtures("third_slot")
def test_retried_request_succeeds_at_the_limit(parent_client, student, meeting):
    assert post_request(parent_client, meeting, student).status_code == 200


def test_cancelled_meeting_does_not_count(parent_client, student, meeting, third_slot):
    set_status(meeting, "cancelled")

    assert post_request(parent_client, third_slot, student).status_code == 200


def test_past_meeting_does_not_count(parent_client, student, meeting, third_slot, time_machine):
    time_machine.move_to("2026-06-05T19:00:00+09:00", tick=False)

    assert post_request(parent_client, third_slot, student).status_code == 200


def test_meetings_of_another_guardian_do_not_count(student, third_slot):
    other_client = create_client(create_consented_parent(student))

    assert post_request(other_client, third_slot, student).status_code == 200
