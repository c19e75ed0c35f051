from datetime import UTC, date, datetime, time

import pytest
from django.utils import translation

from codetrail.core.date_formats import (
    format_day,
    format_day_and_time,
    format_full_date,
    format_month,
    format_time,
    format_time_range,
)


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


@pytest.mark.parametrize(
    ("format_value", "arguments", "expected_text"),
    [
        (format_day, [date(2026, 6, 1)], "6월 1일(월)"),
        (format_day, [date(2027, 1, 1)], "2027년 1월 1일(금)"),
        (format_full_date, [date(2016, 3, 14)], "2016년 3월 14일"),
        (format_month, [date(2026, 5, 1)], "5월"),
        (format_month, [date(2025, 12, 1)], "2025년 12월"),
        (format_time, [time(0, 5)], "오전\N{NBSP}12:05"),
        (format_time, [time(12)], "오후\N{NBSP}12:00"),
        (format_time_range, [time(11), time(13, 30)], "오전\N{NBSP}11:00~오후\N{NBSP}1:30"),
        (format_time_range, [time(16), time(17, 30)], "오후\N{NBSP}4:00~5:30"),
        (
            format_day_and_time,
            [datetime(2026, 6, 1, 16, 5, tzinfo=UTC)],
            "6월 1일(월) 오후\N{NBSP}4:05",
        ),
    ],
)
def test_korean_dates_and_times(format_value, arguments, expected_text):
    with translation.override("ko"):
        assert format_value(*arguments) == expected_text
