from collections import Counter
from functools import partial

import pytest

from codetrail.meetings.tests.factories import MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_request, set_status
from codetrail.notifications.tests.pushes import list_pushes, register_device
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client
from tests.concurrency import run_concurrently


def test_request_books_the_open_slot(parent_client, parent, student, slot):
    post_request(parent_client, slot, student, note="Loops")

    slot.refresh_from_db()
    assert (slot.status, slot.parent, slot.student, slot.note) == (
        "requested",
        parent,
        student,
        "Loops",
    )


def test_request_is_pushed_to_the_teacher_without_the_note(parent_client, student, teacher, slot):
    register_device(teacher)

    post_request(parent_client, slot, student, note="Loops")

    assert [(push["title"], push["body"]) for push in list_pushes(teacher)] == [
        ("Meeting request about Mina Park", "Fri 5 June, 18:30. Please confirm or decline it.")
    ]


def test_request_is_emitted_to_its_participants_and_admins_only(
    parent_client, parent, student, teacher, admin, slot, emitted_events
):
    for user in [teacher, admin, create_consented_parent(student)]:
        create_client(user)

    post_request(parent_client, slot, student)

    [event] = [event for event in emitted_events if event.name == "meeting.changed"]
    assert event.user_ids == {parent.id, teacher.id, admin.id}


def test_request_from_a_stale_list_leaves_the_first_request_unchanged(
    classmate_parent_client, classmate, parent, meeting
):
    response = post_request(classmate_parent_client, meeting, classmate, note="Lists")

    meeting.refresh_from_db()
    assert (response.status_code, response.json()["message"]) == (409, "Slot just taken")
    assert (meeting.parent, meeting.note) == (parent, "How can we practise loops at home?")


@pytest.mark.parametrize("status", ["confirmed", "cancelled"])
def test_decided_slot_cannot_be_requested(classmate_parent_client, classmate, meeting, status):
    set_status(meeting, status)

    assert post_request(classmate_parent_client, meeting, classmate).json()["code"] == "slot_taken"


@pytest.mark.django_db(transaction=True)
def test_one_of_20_concurrent_requests_succeeds(student, slot):
    clients = [create_client(create_consented_parent(student)) for _ in range(20)]

    responses = run_concurrently(
        [partial(post_request, client, slot, student) for client in clients]
    )

    outcomes = Counter(
        (response.status_code, response.json().get("message")) for response in responses
    )
    assert outcomes == {(200, None): 1, (409, "Slot just taken"): 19}


def test_retry_succeeds_without_a_second_alert(parent_client, student, teacher, slot):
    post_request(parent_client, slot, student)

    response = post_request(parent_client, slot, student)

    assert (response.status_code, teacher.notifications.count()) == (200, 1)


def test_started_slot_cannot_be_requested(parent_client, student, slot, time_machine):
    time_machine.move_to("2026-06-05T18:30:00+09:00", tick=False)

    assert post_request(parent_client, slot, student).json()["code"] == "slot_started"


def test_slot_of_an_unrelated_teacher_cannot_be_requested(
    parent_client, student, enrollment, admin
):
    slot = MeetingSlotFactory(teacher=admin)

    assert post_request(parent_client, slot, student).status_code == 404


def test_request_for_a_child_of_another_family_is_refused(parent_client, classmate, slot):
    assert post_request(parent_client, slot, classmate).status_code == 422


@pytest.mark.parametrize(("length", "expected_status_code"), [(500, 200), (501, 422)])
def test_note_has_at_most_500_characters(
    parent_client, student, slot, length, expected_status_code
):
    response = post_request(parent_client, slot, student, note="x" * length)

    assert response.status_code == expected_status_code
