from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from codetrail.conversations.models import Message
from codetrail.conversations.services.messages import GUARDIAN_RATE_LIMIT
from tests.clients import count_queries
from tests.concurrency import run_concurrently


@pytest.fixture
def _record_59_messages(parent):
    for _ in range(59):
        GUARDIAN_RATE_LIMIT.record_attempt(str(parent.id))


def test_conversation_is_empty_before_its_first_message(parent_chat):
    assert parent_chat.list_texts() == []


def test_parent_starts_a_conversation(parent_chat, teacher_chat):
    parent_chat.send_message("Hello")

    assert teacher_chat.list_texts() == ["Hello"]


def test_teacher_starts_a_conversation(parent_chat, teacher_chat):
    teacher_chat.send_message()

    assert parent_chat.get_latest_message()["sender_name"] == "Daniel Oh"


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("🐢" * 2000, 200), ("a" * 2001, 422), (" \n", 422)],
    ids=["longest", "too long", "blank"],
)
def test_text_has_1_to_2000_characters(parent_chat, text, expected_status):
    assert parent_chat.send_message(text).status_code == expected_status


def test_retry_adds_no_second_message(parent_chat):
    message_id = uuid4()
    parent_chat.send_message("Hello", id=message_id)

    response = parent_chat.send_message("Hello", id=message_id)

    assert (response.status_code, parent_chat.list_texts()) == (200, ["Hello"])


def test_retry_with_another_text_is_refused(parent_chat):
    message_id = uuid4()
    parent_chat.send_message("Hello", id=message_id)

    assert parent_chat.send_message("Goodbye", id=message_id).json()["code"] == "already_created"


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_retries_store_one_message(parent_chat):
    send_message = partial(parent_chat.send_message, "Hello", id=uuid4())

    responses = run_concurrently([send_message, send_message])

    assert [response.status_code for response in responses] == [200, 200]
    assert parent_chat.list_texts() == ["Hello"]


@pytest.mark.usefixtures("transactional_db")
def test_concurrent_first_messages_share_one_conversation(parent_chat, teacher_chat):
    run_concurrently([parent_chat.send_message, teacher_chat.send_message])

    assert sorted(Message.objects.values_list("number", flat=True)) == [1, 2]


def test_new_message_does_not_shift_the_next_page(teacher_chat):
    for number in range(1, 33):
        teacher_chat.send_message(str(number))
    cursor = teacher_chat.get_page()["next_cursor"]

    teacher_chat.send_message("33")

    assert teacher_chat.list_texts(cursor=cursor) == ["2", "1"]


def test_query_count_is_independent_of_the_message_count(parent_chat, teacher_chat):
    parent_chat.send_message()
    expected_count = count_queries(parent_chat.request_page)

    teacher_chat.send_message()
    parent_chat.send_message()

    assert count_queries(parent_chat.request_page) == expected_count


@pytest.mark.usefixtures("_record_59_messages")
class TestRateLimit:
    def test_61st_message_is_not_stored(self, parent_chat):
        parent_chat.send_message("60")
        parent_chat.send_message("61")

        assert parent_chat.list_texts() == ["60"]

    def test_refusal_names_the_limit(self, parent_chat):
        parent_chat.send_message()

        response = parent_chat.send_message()

        assert (response.status_code, response.json()["message"]) == (
            429,
            "You can send 60 messages an hour. Try again later, or call the academy.",
        )

    def test_retry_of_the_60th_message_succeeds(self, parent_chat):
        message_id = parent_chat.send_message().json()["id"]

        assert parent_chat.send_message(id=message_id).status_code == 200

    def test_limit_ends_after_an_hour(self, parent_chat, time_machine):
        parent_chat.send_message()

        time_machine.shift(timedelta(hours=1))

        assert parent_chat.send_message().status_code == 200

    def test_staff_can_still_answer(self, parent_chat, teacher_chat):
        parent_chat.send_message()

        assert teacher_chat.send_message().status_code == 200
