"""What a worker sends when it starts again after an outage."""

from datetime import timedelta

import pytest

from codetrail.attendance.tests.actions import (
    post_arrival,
    post_departure,
    post_excuse,
    post_missing_alert,
)
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.meetings.tests.meeting_requests import post_decision
from codetrail.notifications.tasks import deliver_pushes
from codetrail.notifications.tests.pushes import list_push_titles, register_device, store_alert
from codetrail.scheduling.tests.factories import LessonFactory
from dev.fake_push_gateway import FakePushGateway
from tests.corruption import corrupt_row


@pytest.fixture(autouse=True)
def _register_device(stopped_worker, parent):
    register_device(parent)


@pytest.fixture
def lesson(enrollment, time_machine):
    """A lesson that started 15 minutes ago."""
    time_machine.move_to("2026-06-01T16:15:00+09:00", tick=False)
    return LessonFactory(course_class=enrollment.course_class)


def test_arrival_supersedes_not_here_yet(teacher_client, parent, student, lesson, time_machine):
    post_missing_alert(teacher_client, student, lesson)
    time_machine.shift(60)
    post_arrival(teacher_client, student)

    deliver_pushes()

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_correction_supersedes_its_alert(teacher_client, parent, student, lesson):
    post_missing_alert(teacher_client, student, lesson)
    post_excuse(teacher_client, student, lesson)

    deliver_pushes()

    assert list_push_titles(parent) == ["Correction for Mina Park"]


def test_departure_does_not_supersede_a_late_alert(
    teacher_client, parent, student, lesson, time_machine
):
    post_arrival(teacher_client, student)
    time_machine.shift(60)
    post_departure(teacher_client, student)

    deliver_pushes()

    assert list_push_titles(parent) == ["Mina Park left the academy", "Mina Park arrived late"]


def test_cancellation_supersedes_a_meeting_confirmation(
    teacher_client, teacher, parent, student, time_machine
):
    meeting = MeetingFactory(teacher=teacher, parent=parent, student=student)
    post_decision(teacher_client, meeting, "confirm")
    time_machine.shift(60)
    post_decision(teacher_client, meeting, "cancel")

    deliver_pushes()

    [title] = list_push_titles(parent)
    assert "cancelled" in title


@pytest.mark.parametrize(
    ("push_type", "age", "expected_count"),
    [
        ("late", timedelta(hours=12), 1),
        ("late", timedelta(hours=12, seconds=1), 0),
        ("feedback", timedelta(hours=30), 1),
    ],
)
def test_only_attendance_pushes_expire_after_12_hours(
    parent, student, time_machine, push_type, age, expected_count
):
    store_alert(student, type=push_type)
    time_machine.shift(age)

    deliver_pushes()

    assert len(list_push_titles(parent)) == expected_count


def test_expired_late_alert_stays_in_notices(parent_client, student, time_machine):
    store_alert(student)
    time_machine.shift(timedelta(hours=30))

    deliver_pushes()

    assert parent_client.get("/me").json()["unread_notice_count"] == 1


def test_unreadable_notification_does_not_block_the_others(parent, student):
    store_alert(student)
    corrupt_row(parent.notifications.get())
    store_alert(student, title="Readable")

    deliver_pushes()

    assert list_push_titles(parent) == ["Readable"]


def test_notification_that_raises_does_not_block_the_others(parent, student, monkeypatch):
    send_messages = FakePushGateway.send

    def raise_for_invalid_message(gateway, messages):
        if any(message.title == "Invalid" for message in messages):
            raise RuntimeError
        return send_messages(gateway, messages)

    monkeypatch.setattr(FakePushGateway, "send", raise_for_invalid_message)
    store_alert(student, title="Invalid")
    store_alert(student, title="Valid")

    deliver_pushes()

    assert list_push_titles(parent) == ["Valid"]
