from codetrail.conversations.tests.actions import ConversationClient, send_parent_message
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.meetings.tests.factories import MeetingFactory
from codetrail.students.tests.factories import create_consented_parent


def get_tab(client, student):
    return client.get(f"/students/{student.id}/messages-tab").json()


def test_tab_lists_and_counts_unread_feedback(parent_client, student):
    FeedbackFactory(student=student, comment="Loops clicked.")

    tab = get_tab(parent_client, student)

    assert (tab["results"][0]["comment"], tab["unread_feedback_count"]) == ("Loops clicked.", 1)


def test_tab_lists_the_meetings(parent_client, teacher, parent, student):
    meeting = MeetingFactory(teacher=teacher, parent=parent, student=student)

    assert get_tab(parent_client, student)["meetings"]["meetings"][0]["id"] == str(meeting.id)


def test_tab_previews_and_counts_an_unread_message(parent_client, admin_client, parent, student):
    ConversationClient(admin_client, student, parent).send_message("Welcome!")

    tab = get_tab(parent_client, student)

    assert (tab["last_message"]["text"], tab["unread_message_count"]) == ("Welcome!", 1)


def test_tab_omits_the_message_of_another_guardian(parent_client, student):
    send_parent_message(create_consented_parent(student), student)

    assert get_tab(parent_client, student)["last_message"] is None
