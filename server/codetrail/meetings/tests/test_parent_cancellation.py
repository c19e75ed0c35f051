import pytest

from codetrail.meetings.tests.meeting_requests import (
    delete_request,
    get_status,
    post_request,
    set_status,
)
from codetrail.notifications.tests.pushes import list_push_titles, register_device
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client


@pytest.mark.parametrize("status", ["requested", "confirmed"])
def test_cancellation_over_24_hours_ahead_reopens_the_slot(
    parent_client, meeting, time_machine, status
):
    set_status(meeting, status)
    time_machine.move_to("2026-06-04T18:29:59+09:00", tick=False)

    delete_request(parent_client, meeting)

    meeting.refresh_from_db()
    assert (meeting.status, meeting.parent, meeting.student, meeting.note) == (
        "open",
        None,
        None,
        "",
    )


def test_cancellation_exactly_24_hours_ahead_cancels_the_slot(parent_client, meeting, time_machine):
    time_machine.move_to("2026-06-04T18:30:00+09:00", tick=False)

    delete_request(parent_client, meeting)

    assert get_status(meeting) == "cancelled"


def test_later_cancellation_is_refused_with_the_phone_number(parent_client, meeting, time_machine):
    time_machine.move_to("2026-06-04T18:30:01+09:00", tick=False)

    response = delete_request(parent_client, meeting)

    assert response.json()["message"] == (
        "This meeting is less than 24 hours away. To cancel, call the academy on 02-555-0134."
    )
    assert get_status(meeting) == "requested"


def test_cancellation_is_pushed_to_the_teacher(parent_client, teacher, meeting):
    register_device(teacher)

    delete_request(parent_client, meeting)

    assert list_push_titles(teacher) == ["Meeting about Mina Park cancelled"]


def test_cancellation_alert_is_deleted_with_the_student(parent_client, teacher, student, meeting):
    delete_request(parent_client, meeting)

    student.delete()

    assert not teacher.notifications.exists()


def test_slot_that_staff_cancelled_is_not_reopened(parent_client, meeting):
    set_status(meeting, "cancelled")

    delete_request(parent_client, meeting)

    assert get_status(meeting) == "cancelled"


def test_next_parent_sees_no_previous_note(
    parent_client, classmate_parent_client, classmate, meeting
):
    delete_request(parent_client, meeting)

    assert post_request(classmate_parent_client, meeting, classmate).json()["note"] == ""


def test_teacher_sees_no_previous_note(parent_client, teacher_client, meeting):
    delete_request(parent_client, meeting)

    assert teacher_client.get("/meeting-slots?filter=open").json()["results"][0]["note"] == ""


def test_other_guardian_of_the_child_cannot_cancel(student, meeting):
    client = create_client(create_consented_parent(student))

    assert delete_request(client, meeting).status_code == 404
