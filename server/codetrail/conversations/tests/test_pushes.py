import pytest

from codetrail.notifications.tasks import deliver_pushes
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, register_device
from codetrail.scheduling.models import CourseClass
from codetrail.students.tests.factories import create_consented_parent


@pytest.fixture(autouse=True)
def _register_devices(parent, teacher, admin, other_teacher):
    for user in (parent, teacher, admin, other_teacher):
        register_device(user)


def count_pushes(*users):
    return [len(list_pushes(user)) for user in users]


def test_message_of_a_parent_is_pushed_to_the_staff_who_read_it(
    parent_chat, parent, teacher, admin, other_teacher
):
    parent_chat.send_message()

    assert count_pushes(teacher, admin, other_teacher, parent) == [1, 1, 0, 0]


def test_answer_is_pushed_only_to_its_guardian(teacher_chat, parent, admin, student):
    other_guardian = create_consented_parent(student)
    register_device(other_guardian)

    teacher_chat.send_message()

    assert count_pushes(parent, other_guardian, admin) == [1, 0, 0]


def test_push_names_the_child_and_the_sender(teacher_chat, parent):
    teacher_chat.send_message()

    [push] = list_pushes(parent)
    assert (push["title"], push["body"]) == (
        "New message about Mina Park",
        "Daniel Oh wrote to you.",
    )


def test_no_push_holds_the_text(parent_chat, teacher_chat, parent, teacher):
    parent_chat.send_message("turtle")
    teacher_chat.send_message("turtle")

    pushes = list_pushes(parent) + list_pushes(teacher)
    assert ["turtle" in str(push) for push in pushes] == [False, False]


def test_retry_sends_no_second_push(parent_chat, teacher):
    message_id = parent_chat.send_message().json()["id"]

    parent_chat.send_message(id=message_id)

    assert count_pushes(teacher) == [1]


def test_staff_can_turn_the_push_off(parent_chat, teacher_client, teacher):
    teacher_client.post("/me/notification-preferences", {"type": "message", "enabled": False})

    parent_chat.send_message()

    assert count_pushes(teacher) == [0]


@pytest.mark.usefixtures("stopped_worker")
class TestQueuedPush:
    def test_is_not_sent_to_a_former_teacher(self, parent_chat, teacher, admin, other_teacher):
        parent_chat.send_message()
        CourseClass.objects.update(teacher=other_teacher)

        deliver_pushes()

        assert count_pushes(teacher, admin) == [0, 1]

    def test_is_not_sent_for_a_removed_question(self, parent_chat, teacher):
        parent_chat.send_message()
        parent_chat.remove_latest_message()

        deliver_pushes()

        assert count_pushes(teacher) == [0]

    def test_is_not_sent_for_a_removed_answer(self, teacher_chat, parent):
        teacher_chat.send_message()
        teacher_chat.remove_latest_message()

        deliver_pushes()

        assert count_pushes(parent) == [0]

    def test_is_sent_once_for_several_messages(self, teacher_chat, parent, time_machine):
        teacher_chat.send_message()
        time_machine.shift(1)
        teacher_chat.send_message()

        deliver_pushes()

        assert list_push_titles(parent) == ["New message about Mina Park"]
