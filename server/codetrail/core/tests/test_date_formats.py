from datetime import date

import pytest

from codetrail.core.date_formats import format_day, format_month


@pytest.mark.parametrize(
    ("day", "expected_text"),
    [
        (date(2025, 12, 31), "Wed 31 December 2025"),
        (date(2026, 1, 1), "Thu 1 January"),
        (date(2027, 1, 1), "Fri 1 January 2027"),
    ],
)
def test_day_has_its_year_unless_it_is_the_current_one(day, expected_text):
    assert format_day(day) == expected_text


@pytest.mark.parametrize(
    ("month", "expected_text"), [(date(2025, 12, 1), "December 2025"), (date(2026, 5, 1), "May")]
)
def test_month_has_its_year_unless_it_is_the_current_one(month, expected_text):
    assert format_month(month) == expected_text
