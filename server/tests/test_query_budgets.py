"""The SQL statements of the most frequent requests, counted as `npm run bench` counts them."""

from datetime import date

import pytest
from celery import Task

from codetrail.attendance.tests.factories import create_classmate
from codetrail.learning.tests.grading.publisher import GradePublisher, build_full_entry
from codetrail.scheduling.tests.factories import LessonFactory
from tests.clients import count_queries, create_client

# With these, the test client sets and resets the role and the row security context.
CLIENT_STATEMENT_COUNT = 4


@pytest.fixture(autouse=True)
def _skip_tasks(monkeypatch):
    monkeypatch.setattr(Task, "delay", lambda task: None)


@pytest.fixture
def lesson(course_class, enrollment, parent):
    return LessonFactory(course_class=course_class, date=date(2026, 6, 1))


@pytest.fixture
def entry_values(course, unit):
    """Completes `unit`, but not its course."""
    course.units.create(academy=course.academy, seq=2, title="Functions")
    return {**build_full_entry(unit), "homework": ""}


@pytest.fixture
def publisher(teacher_client, course_class, student, lesson):
    return GradePublisher(teacher_client, course_class, student)


def count_statements(send_request):
    return count_queries(send_request) - CLIENT_STATEMENT_COUNT


@pytest.mark.parametrize(
    ("path_template", "max_count"),
    [
        ("/me", 14),
        ("/students/{}/home", 16),
        ("/students/{}/attendance", 11),
        ("/students/{}/results", 8),
    ],
)
def test_parent_read_stays_within_its_budget(
    parent_client, student, course_class, publisher, entry_values, path_template, max_count
):
    LessonFactory(course_class=course_class, date=date(2026, 6, 3))
    publisher.post_entry(**entry_values | {"homework": "Finish the maze."})

    path = path_template.format(student.id)
    assert count_statements(lambda: parent_client.get(path)) <= max_count


@pytest.mark.django_db(transaction=True)
def test_late_arrival_stays_within_its_budget(teacher, student, lesson, time_machine):
    time_machine.move_to("2026-06-01T16:15:00+09:00", tick=False)
    teacher_client = create_client(teacher)
    body = {"student_id": student.id, "lesson_id": lesson.id}

    assert count_statements(lambda: teacher_client.post("/attendance/arrive", body)) <= 20


@pytest.mark.django_db(transaction=True)
def test_publish_for_eight_students_stays_within_its_budget(publisher, course_class, entry_values):
    entries = [{"student_id": create_classmate(course_class).id, **entry_values} for _ in range(8)]

    assert count_statements(lambda: publisher.post_entries(entries)) <= 48
