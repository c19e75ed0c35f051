from datetime import date

import pytest
from django.utils import timezone

from codetrail.learning.tests.factories import FeedbackFactory, FeedbackReceiptFactory
from codetrail.students.tests.factories import StudentFactory, create_consented_parent
from tests.clients import count_queries, create_client


@pytest.fixture
def feedback(student, teacher):
    return FeedbackFactory(student=student, teacher=teacher)


def get_feed(client, student, **query):
    return client.get(f"/students/{student.id}/feedback", query)


def get_receipt_flags(client, student):
    [message] = get_feed(client, student).json()["results"]
    return {"is_read": message["is_read"], "is_thanked": message["is_thanked"]}


def get_unread_counts(client):
    return client.get("/me").json()["unread_feedback_counts"]


def post_read(client, student):
    return client.post(f"/students/{student.id}/feedback/read")


def post_thanks(client, feedback):
    return client.post(f"/feedback/{feedback.id}/thanks")


def test_feed_has_every_field_of_an_entry(parent_client, student, feedback):
    assert get_feed(parent_client, student).json()["results"] == [
        {
            "id": str(feedback.id),
            "teacher_name": "Daniel Oh",
            "class_date": "2026-06-01",
            "comment": "Found the bug without help.",
            "attitude": 5,
            "strengths": "Careful debugging",
            "improvements": "Loop ranges",
            "is_edited": False,
            "is_read": False,
            "is_thanked": False,
        }
    ]


def test_second_page_has_the_oldest_entry(parent_client, student, teacher):
    for day in range(1, 32):
        FeedbackFactory(student=student, teacher=teacher, class_date=date(2026, 5, day))
    cursor = get_feed(parent_client, student).json()["next_cursor"]

    page = get_feed(parent_client, student, cursor=cursor).json()

    assert [message["class_date"] for message in page["results"]] == ["2026-05-01"]


def test_feedback_is_kept_after_its_author_is_deleted(parent_client, student, teacher, feedback):
    teacher.delete()

    assert get_feed(parent_client, student).json()["results"][0]["teacher_name"] is None


def test_reading_clears_the_unread_count_of_that_child_only(academy, student, feedback):
    sibling = StudentFactory(academy=academy)
    FeedbackFactory.create_batch(2, student=sibling)
    client = create_client(create_consented_parent(student, sibling))

    post_read(client, student)

    assert get_unread_counts(client) == {str(sibling.id): 2}


def test_reading_returns_the_entries_that_were_unread(parent_client, parent, student, feedback):
    FeedbackReceiptFactory(feedback=FeedbackFactory(student=student), parent=parent)

    assert post_read(parent_client, student).json() == {"feedback_ids": [str(feedback.id)]}


def test_unread_count_is_hidden_after_withdrawal(parent_client, parent, feedback):
    parent.consents.update(withdrawn_at=timezone.now())

    assert get_unread_counts(parent_client) == {}


def test_teacher_sees_that_feedback_was_read(parent_client, teacher_client, student, feedback):
    post_read(parent_client, student)

    assert get_receipt_flags(teacher_client, student) == {"is_read": True, "is_thanked": False}


def test_teacher_sees_thanks(parent_client, teacher_client, student, feedback):
    post_thanks(parent_client, feedback)

    assert get_receipt_flags(teacher_client, student) == {"is_read": True, "is_thanked": True}


def test_other_guardian_sees_no_receipt(parent_client, student, feedback):
    other_client = create_client(create_consented_parent(student))

    post_thanks(parent_client, feedback)

    assert get_receipt_flags(other_client, student) == {"is_read": False, "is_thanked": False}


def test_repeated_thanks_emit_one_event(parent_client, feedback, emitted_events):
    post_thanks(parent_client, feedback)
    post_thanks(parent_client, feedback)

    assert [event.name for event in emitted_events] == ["feedback.changed"]


@pytest.mark.usefixtures("teacher_client", "feedback")
def test_read_event_reaches_only_the_author(parent_client, teacher, student, emitted_events):
    create_client(create_consented_parent(student))

    post_read(parent_client, student)

    assert [event.user_ids for event in emitted_events] == [{teacher.id}]


def test_query_count_is_independent_of_row_count(parent_client, student, feedback):
    expected_count = count_queries(lambda: get_feed(parent_client, student))
    FeedbackFactory.create_batch(3, student=student)

    assert count_queries(lambda: get_feed(parent_client, student)) == expected_count
