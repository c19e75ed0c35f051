"""Results reads the stored summaries, so each test checks them through that route."""

from dataclasses import replace
from functools import partial
from uuid import uuid4

import pytest

from codetrail.courses.tests.factories import UnitFactory
from codetrail.learning.tests.grading.publisher import PROBLEM
from codetrail.scheduling.tests.factories import CourseClassFactory
from tests.concurrency import run_concurrently

LAST_WEEK = "2026-05-25"
OTHER_PROBLEM = {"title": "Maze", "attempts": 4, "correct": 4}


@pytest.fixture
def get_results(parent_client, student):
    return lambda: parent_client.get(f"/students/{student.id}/results").json()


def test_publishes_of_two_dates_are_summed(publisher, unit, get_results):
    publisher.post_unit(unit, date=LAST_WEEK, problems=[PROBLEM])

    publisher.post_unit(unit, problems=[OTHER_PROBLEM])

    assert get_results()[0]["accuracy"] == 50


def test_problem_of_two_dates_is_solved_once(publisher, unit, get_results):
    publisher.post_unit(unit, date=LAST_WEEK, problems=[PROBLEM])

    publisher.post_unit(unit, problems=[PROBLEM])

    assert get_results()[0]["solved_count"] == 1


def test_edit_replaces_the_earlier_values(publisher, unit, get_results):
    publisher.post_unit(unit, problems=[PROBLEM])

    publisher.post_unit(unit, problems=[OTHER_PROBLEM])

    assert get_results()[0]["accuracy"] == 100


def test_retry_adds_nothing(publisher, unit, get_results):
    publisher.post_unit(unit, date=LAST_WEEK, problems=[PROBLEM])
    units = [{"unit_id": unit.id, "problems": [OTHER_PROBLEM]}]
    post_draft = partial(publisher.post_entry, publish_id=uuid4(), base_revision=None, units=units)

    post_draft()
    post_draft()

    assert get_results()[0]["accuracy"] == 50


def test_deleted_entry_restores_the_earlier_score(publisher, unit, get_results):
    publisher.post_unit(unit, date=LAST_WEEK, score=55)
    publisher.post_unit(unit, score=90)

    publisher.post_entry()

    [result] = get_results()[0]["unit_results"]
    assert (result["score"], result["weak_reason"]) == (55, "low_score")


def test_deletion_of_the_only_entry_leaves_no_result(publisher, unit, get_results):
    publisher.post_unit(unit, score=0)

    publisher.post_entry()

    assert get_results() == []


def test_score_that_moves_to_another_unit_leaves_the_first(publisher, course, unit, get_results):
    publisher.post_unit(unit, score=90)

    publisher.post_unit(UnitFactory(course=course, title="Lists"), score=90)

    assert [result["unit"]["title"] for result in get_results()[0]["unit_results"]] == ["Lists"]


def test_classmates_problems_are_not_counted(
    publisher, student, create_classmate, unit, get_results
):
    publisher.post_entries(
        [
            {"student_id": student_id, "units": [{"unit_id": unit.id, "problems": [problem]}]}
            for student_id, problem in [
                (student.id, OTHER_PROBLEM),
                (create_classmate().id, PROBLEM),
            ]
        ]
    )

    assert get_results()[0]["accuracy"] == 100


def test_concurrent_publishes_of_two_classes_are_both_counted(
    transactional_db, publisher, admin_client, course, unit, get_results
):
    colleague = replace(
        publisher, client=admin_client, course_class=CourseClassFactory(course=course)
    )

    run_concurrently(
        [
            partial(publisher.post_unit, unit, problems=[PROBLEM]),
            partial(colleague.post_unit, unit, problems=[OTHER_PROBLEM]),
        ]
    )

    assert get_results()[0]["solved_count"] == 2
