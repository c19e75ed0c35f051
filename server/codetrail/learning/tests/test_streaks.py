from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from codetrail.learning.study_summary import SessionRecord, calculate_streak, calculate_week_streak

TODAY = date(2026, 6, 1)

day_offset_lists = st.lists(st.integers(0, 10))


def build_session(days_ago, minutes=60):
    return SessionRecord(date=TODAY - timedelta(days=days_ago), minutes=minutes, xp=10)


def get_streak(day_offsets):
    return calculate_streak([build_session(days_ago) for days_ago in day_offsets], today=TODAY)


@pytest.mark.parametrize(
    ("day_offsets", "expected_streak"),
    [
        pytest.param([], 0, id="no session"),
        pytest.param([0, 1, 2], 3, id="ends today"),
        pytest.param([1, 2], 2, id="ends yesterday"),
        pytest.param([2, 3], 0, id="ended two days ago"),
        pytest.param([0, 2, 3], 1, id="gap yesterday"),
    ],
)
def test_streak_counts_consecutive_dates(day_offsets, expected_streak):
    assert get_streak(day_offsets) == expected_streak


@pytest.mark.parametrize(("minutes", "expected_streak"), [(None, 0), (0, 0), (1, 1)])
def test_session_needs_at_least_one_minute(minutes, expected_streak):
    assert calculate_streak([build_session(0, minutes)], today=TODAY) == expected_streak


@given(st.integers(1, 400), day_offset_lists)
def test_sessions_before_a_gap_are_ignored(run_length, earlier_offsets):
    offsets_before_gap = [run_length + 1 + offset for offset in earlier_offsets]

    assert get_streak([*range(run_length), *offsets_before_gap]) == run_length


@given(day_offset_lists)
def test_order_and_repeated_dates_do_not_change_the_streak(day_offsets):
    assert get_streak(day_offsets) == get_streak(sorted(set(day_offsets)))


@given(st.lists(st.integers(1, 10)))
def test_first_session_today_adds_one_day(day_offsets):
    assert get_streak([0, *day_offsets]) == get_streak(day_offsets) + 1


@pytest.mark.parametrize(
    ("day_offsets", "expected_streak"),
    [
        pytest.param([], 0, id="no session"),
        pytest.param([0, 1], 2, id="Monday starts a week"),
        pytest.param([1, 7], 1, id="Sunday ends a week"),
        pytest.param([1, 14, 15], 3, id="ends last week"),
        pytest.param([8, 15], 0, id="ended two weeks ago"),
        pytest.param([0, 8], 1, id="gap last week"),
    ],
)
def test_week_streak_counts_consecutive_weeks(day_offsets, expected_streak):
    records = [build_session(days_ago) for days_ago in day_offsets]

    assert calculate_week_streak(records, today=TODAY) == expected_streak


def test_week_without_minutes_is_not_counted():
    assert calculate_week_streak([build_session(0, minutes=0)], today=TODAY) == 0
