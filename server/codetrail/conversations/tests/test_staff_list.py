import pytest

from codetrail.conversations.tests.actions import ConversationClient, send_parent_message
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import count_queries, create_client


@pytest.fixture(autouse=True)
def _start_conversation(parent_chat, time_machine):
    parent_chat.send_message("Question")
    time_machine.shift(60)


def get_requests(client, **query):
    return client.get("/parent-requests", query).json()


def get_waiting_count(chat):
    return get_requests(chat.client)["waiting_count"]


def list_previews(client, **query):
    return [row["last_message"]["text"] for row in get_requests(client, **query)["results"]]


def create_family(academy):
    student = StudentFactory(academy=academy)
    return student, create_consented_parent(student)


def test_message_of_a_parent_is_waiting(teacher_chat):
    assert get_waiting_count(teacher_chat) == 1


def test_today_counts_a_conversation_once(parent_chat, teacher_client):
    parent_chat.send_message()

    assert teacher_client.get("/today").json()["unanswered_conversation_count"] == 1


def test_other_teacher_lists_no_conversation(other_teacher):
    assert list_previews(create_client(other_teacher)) == []


def test_read_message_is_still_waiting(teacher_chat):
    teacher_chat.mark_read()

    assert get_waiting_count(teacher_chat) == 1


def test_answer_ends_the_wait_for_all_staff(teacher_chat, admin_chat):
    teacher_chat.send_message()

    assert get_waiting_count(admin_chat) == 0


def test_message_waits_again_after_its_answer_is_removed(teacher_chat):
    teacher_chat.send_message()

    teacher_chat.remove_latest_message()

    assert get_waiting_count(teacher_chat) == 1


def test_removed_message_is_not_waiting(parent_chat, teacher_chat):
    parent_chat.remove_latest_message()

    assert get_waiting_count(teacher_chat) == 0


def test_preview_skips_a_removed_message(parent_chat, teacher_client):
    parent_chat.send_message("Mistake")

    parent_chat.remove_latest_message()

    assert list_previews(teacher_client) == ["Question"]


def test_dismissed_conversation_is_listed_as_needing_no_answer(teacher_chat, admin_client):
    teacher_chat.dismiss_messages()

    [row] = get_requests(admin_client)["results"]
    assert (row["is_unanswered"], row["is_dismissed"], row["unread_count"]) == (False, True, 0)


def test_dismissal_from_an_older_screen_omits_the_newer_message(parent_chat, teacher_chat):
    parent_chat.send_message("Another question")

    teacher_chat.dismiss_messages(last_number=1)

    assert get_waiting_count(teacher_chat) == 1


def test_colleague_undoes_a_dismissal(teacher_chat, admin_chat):
    teacher_chat.dismiss_messages()

    admin_chat.undo_dismissal()

    assert get_waiting_count(teacher_chat) == 1


def test_unanswered_conversation_precedes_a_newer_one(admin_client, academy):
    ConversationClient(admin_client, *create_family(academy)).send_message("Reminder")

    assert list_previews(admin_client) == ["Question", "Reminder"]


def test_next_page_continues_after_the_unanswered_ones(admin_client, academy, parent):
    for student in StudentFactory.create_batch(29, academy=academy):
        academy.conversations.create(student=student, parent=parent, is_unanswered=True)
    ConversationClient(admin_client, *create_family(academy)).send_message("Reminder")

    cursor = get_requests(admin_client)["next_cursor"]

    assert list_previews(admin_client, cursor=cursor) == ["Reminder"]


def test_query_count_is_independent_of_the_conversation_count(admin_client, academy):
    expected_count = count_queries(lambda: admin_client.get("/parent-requests"))
    student, parent = create_family(academy)

    send_parent_message(parent, student)

    assert count_queries(lambda: admin_client.get("/parent-requests")) == expected_count
