from datetime import date

import pytest

from codetrail.learning.models import Homework
from codetrail.learning.tests.factories import HomeworkFactory
from codetrail.privacy.services.deletion import delete_student
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory

LAST_WEEK = "2026-05-25"


@pytest.fixture
def homework(publisher):
    publisher.post_entry(date=LAST_WEEK, homework="Finish the maze.")
    return Homework.objects.get()


@pytest.fixture
def list_due_dates(parent_client, student, enrollment):
    """The student has been expected at the class's lessons since May."""
    student.enrollments.update(started_at="2026-05-01", created_at="2026-05-01T09:00:00+09:00")

    def get_dates():
        home = parent_client.get(f"/students/{student.id}/home").json()
        return [item["due_on"] for item in home["homework"]]

    return get_dates


@pytest.mark.parametrize(("length", "expected_status"), [(500, 200), (501, 422)])
def test_homework_has_at_most_500_characters(publisher, length, expected_status):
    assert publisher.post_entry(homework="가" * length).status_code == expected_status


def test_home_shows_homework_before_the_next_lesson(homework, course_class, list_due_dates):
    LessonFactory(course_class=course_class)

    assert list_due_dates() == ["2026-06-01"]


def test_home_hides_homework_once_the_next_lesson_starts(
    homework, course_class, list_due_dates, time_machine
):
    time_machine.move_to(LessonFactory(course_class=course_class).starts_at, tick=False)

    assert list_due_dates() == []


def test_closed_lesson_does_not_end_homework(homework, course_class, academy, list_due_dates):
    LessonFactory(course_class=course_class, date=date(2026, 5, 27))
    ClosureFactory(academy=academy, start_date=date(2026, 5, 27))
    LessonFactory(course_class=course_class, date=date(2026, 6, 3))

    assert list_due_dates() == ["2026-06-03"]


@pytest.mark.parametrize("lesson_date", [date(2026, 5, 18), date(2026, 5, 27)])
def test_home_hides_homework_after_any_later_lesson(
    publisher, course_class, list_due_dates, lesson_date
):
    publisher.post_entry(date="2026-05-11", homework="Finish the maze.")
    LessonFactory(course_class=course_class, date=lesson_date)

    assert list_due_dates() == []


def test_homework_stays_due_during_a_long_break(publisher, course_class, list_due_dates):
    publisher.post_entry(date="2026-05-11", homework="Finish the maze.")
    LessonFactory(course_class=course_class, date=date(2026, 6, 22))

    assert list_due_dates() == ["2026-06-22"]


def test_homework_without_a_next_lesson_has_no_due_date(homework, list_due_dates):
    assert list_due_dates() == [None]


def test_next_sheet_shows_the_homework(publisher, homework):
    expected_homework = [{"id": str(homework.id), "text": "Finish the maze."}]

    assert publisher.get_row()["previous_homework"] == expected_homework


def test_sheet_after_the_next_omits_the_homework(publisher, homework, course_class):
    LessonFactory(course_class=course_class, date=date(2026, 5, 27))

    publisher.post_entry(date="2026-05-27", minutes=90)

    assert publisher.get_row()["previous_homework"] == []


def test_home_study_keeps_the_homework_on_the_next_sheet(publisher, homework):
    publisher.post_entry(date="2026-05-27", minutes=20)

    assert len(publisher.get_row()["previous_homework"]) == 1


def test_homework_stays_done_after_its_text_is_edited(publisher, homework):
    publisher.post_entry(done_homework_ids=[homework.id])

    publisher.post_entry(date=LAST_WEEK, homework="Finish both mazes.")

    assert publisher.get_row()["entry"]["done_homework_ids"] == [str(homework.id)]


def test_done_tick_can_be_removed(publisher, homework):
    publisher.post_entry(minutes=90, done_homework_ids=[homework.id])

    publisher.post_entry(minutes=90)

    assert Homework.objects.get().done_entry is None


@pytest.mark.parametrize("remaining_values", [{}, {"minutes": 90}])
def test_entry_with_only_a_done_tick_is_deleted_with_the_homework(
    publisher, homework, remaining_values
):
    publisher.post_entry(done_homework_ids=[homework.id])

    publisher.post_entry(date=LAST_WEEK, **remaining_values)

    assert publisher.get_row()["entry"] is None


def test_entry_with_other_results_remains_after_its_done_homework_is_deleted(publisher, homework):
    publisher.post_entry(minutes=90, done_homework_ids=[homework.id])

    publisher.post_entry(date=LAST_WEEK)

    assert publisher.get_row()["entry"]["minutes"] == 90


def test_classmates_homework_is_not_marked_as_done(publisher, create_classmate):
    homework = HomeworkFactory(student=create_classmate(), date=date(2026, 5, 25))

    publisher.post_entry(minutes=90, done_homework_ids=[homework.id])

    assert Homework.objects.get().done_entry is None


def test_homework_is_deleted_with_its_student(publisher, homework, student):
    publisher.post_entry(done_homework_ids=[homework.id])

    delete_student(student=student)

    assert Homework.objects.count() == 0
