import pytest

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.meetings.tasks import cancel_expired_meeting_requests
from codetrail.meetings.tests.meeting_requests import (
    delete_request,
    get_status,
    post_decision,
    post_request,
    set_status,
)
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    list_pushes,
    register_device,
    run_delivery_tasks,
)
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client

DECISIONS = ["confirm", "cancel"]


@pytest.mark.parametrize(
    ("status", "decision", "expected_result"),
    [
        ("requested", "confirm", (200, "confirmed")),
        ("requested", "cancel", (200, "cancelled")),
        ("confirmed", "confirm", (200, "confirmed")),
        ("confirmed", "cancel", (200, "cancelled")),
        ("cancelled", "confirm", (409, "cancelled")),
        ("cancelled", "cancel", (200, "cancelled")),
    ],
)
def test_status_transition(teacher_client, meeting, status, decision, expected_result):
    set_status(meeting, status)

    response = post_decision(teacher_client, meeting, decision)

    assert (response.status_code, get_status(meeting)) == expected_result


@pytest.mark.parametrize("decision", DECISIONS)
def test_decision_on_a_reopened_slot_is_refused(parent_client, teacher_client, meeting, decision):
    delete_request(parent_client, meeting)

    response = post_decision(teacher_client, meeting, decision)

    assert (response.status_code, get_status(meeting)) == (409, "open")


@pytest.mark.parametrize("decision", DECISIONS)
def test_stale_decision_does_not_apply_to_the_next_family(
    parent_client, classmate_parent_client, classmate, teacher_client, meeting, decision
):
    delete_request(parent_client, meeting)
    post_request(classmate_parent_client, meeting, classmate)

    response = post_decision(teacher_client, meeting, decision)

    assert (response.status_code, get_status(meeting)) == (409, "requested")


@pytest.mark.parametrize(
    ("decision", "expected_title"),
    [
        ("confirm", "Meeting about Mina Park confirmed"),
        ("cancel", "Meeting request about Mina Park declined"),
    ],
)
def test_repeated_decision_is_pushed_to_the_parent_once(
    teacher_client, parent, meeting, decision, expected_title
):
    register_device(parent)

    post_decision(teacher_client, meeting, decision)
    post_decision(teacher_client, meeting, decision)

    assert list_push_titles(parent) == [expected_title]


@pytest.mark.parametrize("decision", DECISIONS)
def test_decision_of_the_teacher_notifies_the_requesting_parent_only(
    teacher_client, parent, student, meeting, decision
):
    create_consented_parent(student)

    post_decision(teacher_client, meeting, decision)

    assert [alert.recipient for alert in student.notifications.all()] == [parent]


@pytest.mark.parametrize("decision", DECISIONS)
def test_decision_of_an_admin_notifies_the_teacher(admin_client, teacher, meeting, decision):
    post_decision(admin_client, meeting, decision)

    assert teacher.notifications.count() == 1


@pytest.mark.parametrize("decision", DECISIONS)
def test_other_teacher_cannot_decide(academy, meeting, decision):
    client = create_client(UserFactory(academy=academy, role=Role.TEACHER))

    assert post_decision(client, meeting, decision).status_code == 404


def test_started_request_cannot_be_confirmed(teacher_client, meeting, time_machine):
    time_machine.move_to("2026-06-05T18:30:00+09:00", tick=False)

    assert post_decision(teacher_client, meeting, "confirm").json()["code"] == "slot_started"


@pytest.mark.parametrize(
    ("status", "now", "expected_status"),
    [
        ("requested", "2026-06-05T18:29:59+09:00", "requested"),
        ("requested", "2026-06-05T18:30:00+09:00", "cancelled"),
        ("confirmed", "2026-06-05T18:30:00+09:00", "confirmed"),
    ],
)
def test_job_cancels_a_request_that_is_unconfirmed_at_its_start(
    meeting, time_machine, status, now, expected_status
):
    set_status(meeting, status)
    time_machine.move_to(now, tick=False)

    cancel_expired_meeting_requests()

    assert get_status(meeting) == expected_status


def test_expiry_is_pushed_to_the_parent_once(parent, meeting, time_machine):
    register_device(parent)
    time_machine.move_to("2026-06-05T18:30:00+09:00", tick=False)

    cancel_expired_meeting_requests()
    cancel_expired_meeting_requests()
    run_delivery_tasks()

    assert [push["body"] for push in list_pushes(parent)] == [
        "Fri 5 June, 18:30 with Daniel Oh. It was not confirmed in time."
    ]


def test_cancelled_request_is_declined(teacher_client, meeting):
    assert post_decision(teacher_client, meeting, "cancel").json()["is_declined"] is True


def test_cancelled_confirmed_meeting_is_not_declined(teacher_client, meeting):
    post_decision(teacher_client, meeting, "confirm")

    assert post_decision(teacher_client, meeting, "cancel").json()["is_declined"] is False
