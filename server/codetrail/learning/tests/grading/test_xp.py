import pytest

from codetrail.learning.models import StudySession
from codetrail.learning.tests.grading.publisher import PROBLEM

LAST_WEEK = "2026-05-25"


def list_xp():
    return [session.xp for session in StudySession.objects.order_by("date")]


@pytest.fixture
def completed_units(unit):
    return [{"unit_id": unit.id, "status": "completed"}]


def test_xp_counts_minutes_solved_problems_and_completed_units(publisher, completed_units):
    completed_units[0]["problems"] = [PROBLEM, {"title": "Maze", "attempts": 2, "correct": 0}]

    [entry] = publisher.post_entry(minutes=90, units=completed_units).json()

    assert entry["xp"] == 150


def test_problem_that_is_listed_twice_counts_once(publisher, unit):
    publisher.post_unit(unit, problems=[PROBLEM, {**PROBLEM, "title": "COUNTDOWN"}])

    assert list_xp() == [10]


def test_entry_that_earns_no_xp_has_no_session(publisher, unit):
    publisher.post_unit(unit, score=80)

    assert list_xp() == []


def test_bonus_moves_to_a_backdated_completion(publisher, completed_units):
    publisher.post_entry(minutes=60, units=completed_units)

    publisher.post_entry(date=LAST_WEEK, minutes=30, units=completed_units)

    assert list_xp() == [80, 60]


def test_xp_follows_the_minutes_after_its_bonus_has_moved(publisher, completed_units):
    publisher.post_entry(minutes=60, units=completed_units)
    publisher.post_entry(date=LAST_WEEK, units=completed_units)

    publisher.post_entry(minutes=90, units=completed_units)

    assert list_xp() == [50, 90]


def test_bonus_returns_when_the_first_completion_is_deleted(publisher, completed_units):
    publisher.post_entry(date=LAST_WEEK, units=completed_units)
    publisher.post_entry(units=completed_units)

    publisher.post_entry(date=LAST_WEEK)

    assert list_xp() == [50]


def test_reopened_unit_earns_no_second_bonus(publisher, unit, completed_units):
    publisher.post_entry(date=LAST_WEEK, units=completed_units)
    publisher.post_unit(unit, date="2026-05-27", status="in_progress")

    publisher.post_entry(units=completed_units)

    assert list_xp() == [50]


def test_typed_xp_is_not_recalculated(publisher, completed_units):
    publisher.post_entry(minutes=60, xp=0, units=completed_units)

    publisher.post_entry(date=LAST_WEEK, units=completed_units)

    assert list_xp() == [50, 0]
