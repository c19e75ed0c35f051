from datetime import date

from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from codetrail.meetings.tests.meeting_requests import post_decision
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import count_queries, create_client


def list_open_slot_ids(client, student):
    return [slot["id"] for slot in client.get(f"/students/{student.id}/meeting-slots").json()]


def get_meetings(client, student):
    return client.get(f"/students/{student.id}/meetings")


def test_only_open_slots_of_the_teachers_of_the_child_are_listed(
    parent_client, student, admin, slot, meeting
):
    MeetingSlotFactory(teacher=admin)

    assert list_open_slot_ids(parent_client, student) == [str(slot.id)]


def test_started_slot_is_not_listed(parent_client, student, slot, time_machine):
    time_machine.move_to("2026-06-05T18:30:00+09:00", tick=False)

    assert list_open_slot_ids(parent_client, student) == []


def test_slot_of_a_former_teacher_is_not_listed(parent_client, student, slot):
    student.enrollments.update(started_at=date(2026, 5, 1), ended_at=date(2026, 5, 31))

    assert list_open_slot_ids(parent_client, student) == []


def test_slot_of_a_deactivated_teacher_is_not_listed(parent_client, student, teacher, slot):
    teacher.is_active = False
    teacher.save()

    assert list_open_slot_ids(parent_client, student) == []


def test_cancelled_meeting_stays_listed(parent_client, teacher_client, student, meeting):
    post_decision(teacher_client, meeting, "cancel")

    meetings = get_meetings(parent_client, student).json()["meetings"]

    assert [meeting["status"] for meeting in meetings] == ["cancelled"]


def test_meeting_of_an_earlier_day_is_not_listed(parent_client, student, meeting, time_machine):
    time_machine.move_to("2026-06-06T00:00:00+09:00", tick=False)

    assert get_meetings(parent_client, student).json()["meetings"] == []


def test_other_guardian_sees_neither_meeting_nor_alert(teacher_client, student, meeting):
    post_decision(teacher_client, meeting, "confirm")
    client = create_client(create_consented_parent(student))

    assert get_meetings(client, student).json() == {"meetings": [], "latest_alert": None}


def test_alerts_are_readable_with_the_toggle_off(
    parent_client, teacher_client, student, meeting, time_machine
):
    parent_client.post("/me/notification-preferences", {"type": "meeting", "enabled": False})
    post_decision(teacher_client, meeting, "confirm")
    time_machine.shift(60)
    post_decision(teacher_client, meeting, "cancel")

    alerts = parent_client.get(f"/students/{student.id}/meeting-alerts").json()["results"]

    assert [alert["title"] for alert in alerts] == [
        "Meeting about Mina Park cancelled",
        "Meeting about Mina Park confirmed",
    ]


def test_query_count_does_not_grow_with_meetings(parent_client, parent, student, admin, meeting):
    expected_count = count_queries(lambda: get_meetings(parent_client, student))

    MeetingFactory.create_batch(3, teacher=admin, parent=parent, student=student)

    assert count_queries(lambda: get_meetings(parent_client, student)) == expected_count
