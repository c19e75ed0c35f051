from dataclasses import replace
from datetime import date
from functools import partial

import pytest
from django.utils import timezone

from codetrail.learning.tests.factories import (
    FeedbackFactory,
    FeedbackReceiptFactory,
    GradeEntryFactory,
    ProblemAttemptFactory,
)
from tests.clients import count_queries


def list_entries(client, **query):
    return client.get("/grade-entries", query).json()["results"]


def get_receipt_flags(client):
    [entry] = list_entries(client)
    return entry["is_feedback_read"], entry["is_feedback_thanked"]


@pytest.fixture
def feedback(student):
    return FeedbackFactory(student=student)


def test_history_lists_the_latest_date_first(publisher, teacher_client):
    publisher.post_entry(date="2026-05-30", minutes=10)
    publisher.post_entry(date="2026-06-01", minutes=30)
    publisher.post_entry(date="2026-05-31", minutes=20)

    assert [entry["minutes"] for entry in list_entries(teacher_client)] == [30, 20, 10]


def test_history_is_filtered_by_class(publisher, teacher_client, course_class, student):
    GradeEntryFactory(student=student)
    publisher.post_entry(minutes=30)

    entries = list_entries(teacher_client, class_id=course_class.id)

    assert [entry["class_name"] for entry in entries] == ["Python Beginner A"]


def test_history_is_filtered_by_student(publisher, teacher_client, student, create_classmate):
    publisher.post_entry(minutes=30)
    replace(publisher, student=create_classmate()).post_entry(minutes=30)

    entries = list_entries(teacher_client, student_id=student.id)

    assert [entry["student_name"] for entry in entries] == ["Mina Park"]


def test_pages_that_split_a_date_contain_each_entry(teacher_client, course_class, create_classmate):
    for student in [create_classmate() for _ in range(8)]:
        for day in range(1, 6):
            GradeEntryFactory(student=student, course_class=course_class, date=date(2026, 5, day))

    first_page = teacher_client.get("/grade-entries").json()
    entries = first_page["results"] + list_entries(teacher_client, cursor=first_page["next_cursor"])

    assert len({entry["id"] for entry in entries}) == len(entries) == 40


def test_feedback_without_a_receipt_is_unread(teacher_client, feedback):
    assert get_receipt_flags(teacher_client) == (False, False)


def test_teacher_sees_that_feedback_was_read(teacher_client, feedback, parent):
    FeedbackReceiptFactory(feedback=feedback, parent=parent)

    assert get_receipt_flags(teacher_client) == (True, False)


def test_teacher_sees_that_feedback_was_thanked(teacher_client, feedback, parent):
    FeedbackReceiptFactory(feedback=feedback, parent=parent, thanked_at=timezone.now())

    assert get_receipt_flags(teacher_client) == (True, True)


def test_query_count_does_not_grow_with_entries(publisher, teacher_client, unit):
    get_history = partial(teacher_client.get, "/grade-entries")
    publisher.post_unit(unit, score=80)
    expected_count = count_queries(get_history)

    for day in range(1, 6):
        publisher.post_unit(unit, date=f"2026-05-0{day}", status="in_progress", score=70)

    assert count_queries(get_history) == expected_count


def test_problem_titles_are_distinct_ignoring_case(teacher_client, student, unit):
    for index, title in enumerate(["Countdown", "COUNTDOWN", "FizzBuzz"]):
        ProblemAttemptFactory(student=student, unit=unit, index=index, problem_title=title)

    response = teacher_client.get(f"/units/{unit.id}/problem-titles")

    assert response.json() == {"titles": ["Countdown", "FizzBuzz"]}
