from uuid import UUID

from hypothesis import given

from codetrail.learning.problems import (
    calculate_accuracy,
    calculate_problem_totals,
    list_solved_problems,
)
from codetrail.learning.tests.record_builders import attempt_lists, build_attempt


def test_accuracy_is_the_ratio_of_the_sums_rounded_down():
    records = [build_attempt(correct=1, attempts=1), build_attempt(correct=1, attempts=6)]

    assert calculate_accuracy(records) == 28


def test_zero_attempts_have_no_accuracy():
    assert calculate_accuracy([build_attempt(correct=0, attempts=0)]) is None


def test_titles_that_differ_in_case_and_outer_spaces_are_one_problem():
    [total] = calculate_problem_totals(
        [
            build_attempt(title="FizzBuzz", correct=0, attempts=2),
            build_attempt(title=" fizzbuzz ", correct=1, attempts=1),
        ]
    )

    assert (total.title, total.correct, total.attempts) == ("FizzBuzz", 1, 3)


def test_same_title_in_another_unit_is_another_problem():
    records = [build_attempt(correct=1, attempts=1, unit_id=UUID(int=index)) for index in (1, 2)]

    assert len(calculate_problem_totals(records)) == 2


def test_solved_problem_has_at_least_one_correct_attempt():
    records = [
        build_attempt(title="FizzBuzz", correct=1, attempts=9),
        build_attempt(title="Maze", correct=0, attempts=1),
    ]

    assert [problem.title for problem in list_solved_problems(records)] == ["FizzBuzz"]


@given(attempt_lists)
def test_unit_accuracy_is_within_the_range_of_its_problems(records):
    accuracies = [total.accuracy for total in calculate_problem_totals(records)]

    assert 0 <= min(accuracies) <= calculate_accuracy(records) <= max(accuracies) <= 100


@given(attempt_lists)
def test_problem_totals_count_every_attempt_once(records):
    totals = calculate_problem_totals(records)

    assert sum(total.attempts for total in totals) == sum(record.attempts for record in records)
