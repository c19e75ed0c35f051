from codetrail.conversations.models import Message
from codetrail.learning.tests.factories import FeedbackFactory


def test_other_side_sees_that_a_message_was_removed(parent_chat, teacher_chat):
    parent_chat.send_message()

    parent_chat.remove_latest_message()

    assert teacher_chat.get_latest_message()["is_removed"] is True


def test_removal_erases_the_text_and_the_quote(parent_chat, student):
    parent_chat.send_message(quoted_feedback_id=FeedbackFactory(student=student).id)

    parent_chat.remove_latest_message()

    assert Message.objects.values_list("text", "quoted_feedback").get() == ("", None)


def test_admin_cannot_remove_the_message_of_a_teacher(teacher_chat, admin_chat):
    teacher_chat.send_message()

    assert admin_chat.remove_latest_message().status_code == 404


def test_repeated_removal_succeeds(parent_chat):
    parent_chat.send_message()
    parent_chat.remove_latest_message()

    assert parent_chat.remove_latest_message().status_code == 204


def test_retry_does_not_restore_a_removed_message(parent_chat):
    message_id = parent_chat.send_message().json()["id"]
    parent_chat.remove_latest_message()

    assert parent_chat.send_message(id=message_id).json()["is_removed"] is True
