import pytest
from hypothesis import given
from hypothesis import strategies as st

from codetrail.learning.scores import get_latest_scores
from codetrail.learning.tests.record_builders import (
    UNIT_ID,
    attempt_lists,
    build_attempt,
    build_score,
)
from codetrail.learning.weak_units import find_weak_reason


def get_reason(scores, attempts):
    latest_score = get_latest_scores(scores).get(UNIT_ID)
    return find_weak_reason(latest_score=latest_score, attempt_records=attempts)


@pytest.mark.parametrize(
    ("scores", "expected_reason"),
    [([], None), ([59], "low_score"), ([60], None), ([55, 70], None), ([55, 70, 50], "low_score")],
)
def test_latest_score_below_60_is_weak(scores, expected_reason):
    records = [build_score(score, hour=index) for index, score in enumerate(scores)]

    assert get_reason(records, []) == expected_reason


def test_backdated_score_does_not_replace_a_later_one():
    scores = [build_score(55, day=8, hour=9), build_score(90, day=1, hour=18)]

    assert get_reason(scores, []) == "low_score"


@pytest.mark.parametrize(
    ("correct", "attempts", "expected_reason"),
    [(0, 4, None), (2, 5, "low_accuracy"), (3, 6, None), (499, 999, "low_accuracy")],
)
def test_accuracy_below_half_in_five_attempts_is_weak(correct, attempts, expected_reason):
    assert get_reason([], [build_attempt(correct=correct, attempts=attempts)]) == expected_reason


@pytest.mark.parametrize(
    ("day", "hour", "expected_reason"),
    [
        pytest.param(9, 18, "low_accuracy", id="earlier date"),
        pytest.param(10, 12, "low_accuracy", id="same publish"),
        pytest.param(10, 13, None, id="later publish"),
        pytest.param(11, 9, None, id="later date"),
    ],
)
def test_passing_score_clears_low_accuracy_only_if_later(day, hour, expected_reason):
    attempts = [build_attempt(correct=1, attempts=5, day=10, hour=12)]

    assert get_reason([build_score(70, day=day, hour=hour)], attempts) == expected_reason


def test_correct_attempt_after_a_passing_score_keeps_the_unit_cleared():
    attempts = [
        build_attempt(correct=0, attempts=5, day=1),
        build_attempt(correct=1, attempts=1, day=3),
    ]

    assert get_reason([build_score(70, day=2)], attempts) is None


@given(st.integers(0, 59), attempt_lists)
def test_low_score_is_weak_at_any_accuracy(score, attempts):
    assert get_reason([build_score(score)], attempts) == "low_score"


@given(st.lists(st.integers(0, 100)), attempt_lists, st.integers(60, 100))
def test_later_passing_score_clears_any_history(earlier_scores, attempts, passing_score):
    scores = [build_score(passing_score, day=21), *map(build_score, earlier_scores)]

    assert get_reason(scores, attempts) is None
