import pytest

from codetrail.scheduling.models import CourseClass
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client


@pytest.fixture(autouse=True)
def _create_sessions(parent_chat, teacher_chat, admin_chat, other_teacher, student):
    create_client(other_teacher)
    create_client(create_consented_parent(student))


def test_message_is_emitted_only_to_its_readers(
    parent_chat, parent, teacher, admin, emitted_events
):
    parent_chat.send_message()

    [event] = emitted_events
    assert event.user_ids == {parent.id, teacher.id, admin.id}


def test_event_has_no_text(parent_chat, student, emitted_events):
    parent_chat.send_message()

    [event] = emitted_events
    assert (event.name, event.payload) == ("conversation.changed", {"student_id": str(student.id)})


def test_event_follows_a_change_of_teacher(
    parent_chat, parent, admin, other_teacher, emitted_events
):
    CourseClass.objects.update(teacher=other_teacher)

    parent_chat.send_message()

    assert emitted_events[-1].user_ids == {parent.id, other_teacher.id, admin.id}


def test_removal_is_not_emitted_to_a_withdrawn_guardian(
    parent_client, teacher_chat, student, teacher, admin, emitted_events
):
    teacher_chat.send_message()
    parent_client.delete(f"/students/{student.id}/consent")

    teacher_chat.remove_latest_message()

    assert emitted_events[-1].user_ids == {teacher.id, admin.id}


def test_receipt_is_emitted_to_the_other_readers(
    parent_chat, teacher_chat, parent, admin, emitted_events
):
    parent_chat.send_message()

    teacher_chat.mark_read()

    event = emitted_events[-1]
    assert (event.name, event.user_ids) == ("receipt.changed", {parent.id, admin.id})
