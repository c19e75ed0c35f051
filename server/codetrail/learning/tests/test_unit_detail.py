from datetime import date

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.factories import AssessmentFactory, ProblemAttemptFactory


@pytest.fixture
def get_detail(parent_client, student, enrollment):
    return lambda unit: parent_client.get(f"/students/{student.id}/units/{unit.id}")


def test_unit_without_records_is_not_started(get_detail, unit):
    assert get_detail(unit).json()["status"] == "not_started"


def test_score_history_is_newest_first(get_detail, student, unit):
    AssessmentFactory(student=student, unit=unit, score=55, taken_at=date(2026, 5, 27))
    AssessmentFactory(student=student, unit=unit, score=70)

    assert get_detail(unit).json()["scores"] == [
        {"score": 70, "date": "2026-06-01", "is_passing": True},
        {"score": 55, "date": "2026-05-27", "is_passing": False},
    ]


def test_unsolved_problem_is_listed(get_detail, student, unit):
    ProblemAttemptFactory(student=student, unit=unit, problem_title="Maze", attempts=3, correct=0)

    assert get_detail(unit).json()["problems"] == [
        {"title": "Maze", "attempts": 3, "correct": 0, "accuracy": 0, "is_solved": False}
    ]


def test_attempts_in_other_units_are_not_counted(get_detail, student, course, unit):
    ProblemAttemptFactory(student=student, unit=unit, attempts=3)
    ProblemAttemptFactory(student=student, unit=UnitFactory(course=course), attempts=4)

    assert get_detail(unit).json()["attempt_count"] == 3


def test_unit_of_another_academy_is_not_found(get_detail):
    assert get_detail(UnitFactory()).status_code == 404


def test_graded_unit_stays_readable_without_enrollment(get_detail, enrollment, student, unit):
    AssessmentFactory(student=student, unit=unit, entry__course_class=enrollment.course_class)
    enrollment.delete()

    assert get_detail(unit).status_code == 200
