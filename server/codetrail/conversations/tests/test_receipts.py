def get_unread_counts(client):
    return client.get("/me").json()["unread_message_counts"]


def list_read_flags(chat):
    return [message["is_read"] for message in chat.get_page()["results"]]


def test_fetching_a_conversation_marks_nothing_as_read(parent_chat, teacher_chat):
    parent_chat.send_message()

    teacher_chat.get_page()

    assert list_read_flags(parent_chat) == [False]


def test_sender_cannot_mark_their_own_message_as_read(parent_chat):
    parent_chat.send_message()

    parent_chat.mark_read()

    assert list_read_flags(parent_chat) == [False]


def test_read_mark_omits_a_later_message(parent_chat, teacher_chat):
    parent_chat.send_message()
    parent_chat.send_message()

    teacher_chat.mark_read(last_number=1)

    assert list_read_flags(parent_chat) == [False, True]


def test_read_mark_cannot_cover_a_future_message(parent_chat, teacher_chat):
    teacher_chat.send_message()
    parent_chat.mark_read(last_number=99)

    teacher_chat.send_message()

    assert list_read_flags(teacher_chat) == [False, True]


def test_outdated_read_mark_changes_nothing(parent_chat, teacher_chat, admin_chat):
    parent_chat.send_message()
    parent_chat.send_message()
    teacher_chat.mark_read(last_number=2)

    admin_chat.mark_read(last_number=1)

    assert list_read_flags(parent_chat) == [True, True]


def test_account_counts_unread_staff_messages(parent_client, parent_chat, teacher_chat, student):
    for chat in [teacher_chat, teacher_chat, teacher_chat, parent_chat]:
        chat.send_message()

    parent_chat.mark_read(last_number=1)

    assert get_unread_counts(parent_client) == {str(student.id): 2}


def test_removed_message_is_not_counted_as_unread(parent_client, teacher_chat):
    teacher_chat.send_message()

    teacher_chat.remove_latest_message()

    assert get_unread_counts(parent_client) == {}
