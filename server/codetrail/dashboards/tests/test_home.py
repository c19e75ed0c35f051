from datetime import date

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import (
    FeedbackFactory,
    StudySessionFactory,
    UnitProgressFactory,
)
from codetrail.scheduling.tests.factories import EnrollmentFactory
from tests.clients import count_queries


@pytest.fixture
def units(course, enrollment):
    return UnitFactory.create_batch(10, course=course)


@pytest.fixture
def get_home(parent_client, student):
    return lambda: parent_client.get(f"/students/{student.id}/home")


@pytest.fixture
def get_progress(get_home):
    return lambda: get_home().json()["courses"][0]["progress"]


def test_four_of_ten_units_are_forty_percent_with_unit_five_next(get_progress, student, units):
    for unit in units[:4]:
        UnitProgressFactory(student=student, unit=unit)

    progress = get_progress()

    assert (progress["percent"], progress["next_unit"]["number"]) == (40, 5)


def test_archived_unit_leaves_both_sides_of_the_percentage(get_progress, student, course, units):
    UnitProgressFactory(student=student, unit=units[0])
    UnitProgressFactory(student=student, unit=UnitFactory(course=course, archived=True))

    assert get_progress()["percent"] == 10


def test_unordered_course_has_no_unit_numbers(get_progress, course, units):
    course.ordered = False
    course.save()

    assert get_progress()["next_unit"]["number"] is None


def test_progress_of_a_classmate_is_not_counted(teacher_client, student, course_class, units):
    UnitProgressFactory(student=EnrollmentFactory(course_class=course_class).student, unit=units[0])

    [course] = teacher_client.get(f"/students/{student.id}/home").json()["courses"]

    assert course["progress"]["percent"] == 0


def test_courses_are_in_the_order_in_which_they_started(get_home, academy, student, enrollment):
    EnrollmentFactory(
        student=student,
        course_class=enrollment.course_class,
        started_at=date(2026, 5, 10),
        ended_at=date(2026, 5, 20),
    )
    EnrollmentFactory(
        student=student,
        started_at=date(2026, 5, 1),
        course_class__course__academy=academy,
        course_class__course__title="Web",
    )

    assert [course["title"] for course in get_home().json()["courses"]] == [
        "Web",
        "Python Beginner",
    ]


def test_study_figures_sum_all_sessions(get_home, student):
    StudySessionFactory(student=student, date=date(2026, 5, 31), minutes=90, xp=140)
    StudySessionFactory(student=student, date=date(2026, 6, 1), minutes=30, xp=None)

    assert get_home().json()["study"] == {
        "session_count": 2,
        "minutes": 120,
        "xp": 140,
        "streak": 2,
        "week_streak": 2,
    }


def test_streak_ends_at_midnight_in_the_academy_time_zone(get_home, student, time_machine):
    StudySessionFactory(student=student, date=date(2026, 5, 31))
    time_machine.move_to("2026-06-01T15:00:00Z", tick=False)

    assert get_home().json()["study"]["streak"] == 0


def test_latest_feedback_is_that_of_the_latest_class(get_home, student):
    FeedbackFactory(student=student, class_date=date(2026, 6, 1), comment="Latest class")
    FeedbackFactory(student=student, class_date=date(2026, 5, 27), comment="Entered later")

    assert get_home().json()["latest_feedback"]["comment"] == "Latest class"


def test_query_count_is_independent_of_row_count(get_home, academy, student, units):
    expected_count = count_queries(get_home)
    EnrollmentFactory(student=student, course_class__course__academy=academy)
    for unit in units[:3]:
        UnitProgressFactory(student=student, unit=unit)
        StudySessionFactory(student=student)
        FeedbackFactory(student=student)

    assert count_queries(get_home) == expected_count
