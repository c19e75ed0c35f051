"""The latest meeting update that a parent reads agrees with the meeting."""

from datetime import timedelta

import pytest

from codetrail.meetings.tests.meeting_requests import delete_request, post_decision
from codetrail.notifications.models import DeliveryStatus
from codetrail.notifications.tests.pushes import register_device
from codetrail.students.tests.factories import ConsentFactory


@pytest.fixture
def confirmed_meeting(teacher_client, meeting, time_machine):
    post_decision(teacher_client, meeting, "confirm")
    time_machine.shift(timedelta(minutes=1))
    return meeting


def fetch_latest_update(client, student):
    alert = client.get(f"/students/{student.id}/meetings").json()["latest_alert"]
    return alert["title"], alert["body"]


def test_own_cancellation_is_the_latest_update(parent_client, student, confirmed_meeting):
    delete_request(parent_client, confirmed_meeting)

    assert fetch_latest_update(parent_client, student) == (
        "Meeting about Mina Park cancelled",
        "Fri 5 June, 18:30 with Daniel Oh. You cancelled it.",
    )


def test_own_cancellation_is_not_delivered_to_the_parent(parent_client, parent, meeting):
    register_device(parent)

    delete_request(parent_client, meeting)

    assert parent.notifications.get().delivery_status == DeliveryStatus.SKIPPED


@pytest.mark.usefixtures("confirmed_meeting")
def test_cancellation_is_the_latest_update_after_consent_is_renewed(parent_client, parent, student):
    parent_client.delete(f"/students/{student.id}/consent")

    ConsentFactory(student=student, parent=parent)

    assert fetch_latest_update(parent_client, student) == (
        "Meeting about Mina Park cancelled",
        "Fri 5 June, 18:30 with Daniel Oh. It was cancelled when your consent ended.",
    )


def test_refused_request_is_reported_as_declined(parent_client, teacher_client, student, meeting):
    post_decision(teacher_client, meeting, "cancel")

    assert fetch_latest_update(parent_client, student) == (
        "Meeting request about Mina Park declined",
        "Fri 5 June, 18:30 with Daniel Oh. Please choose another time.",
    )


def test_confirmed_meeting_is_reported_as_cancelled(
    parent_client, teacher_client, student, confirmed_meeting
):
    post_decision(teacher_client, confirmed_meeting, "cancel")

    assert fetch_latest_update(parent_client, student) == (
        "Meeting about Mina Park cancelled",
        "Fri 5 June, 18:30 with Daniel Oh. The academy had to cancel it.",
    )
