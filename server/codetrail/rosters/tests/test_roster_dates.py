from datetime import date

import pytest
from hypothesis import given, strategies

from codetrail.rosters.parsing.dates import DateOrder, parse_date
from codetrail.rosters.tests.roster_requests import list_row_values, post_import, post_preview

BIRTH_DATES = strategies.dates(date(2000, 1, 1), date(2099, 12, 31))


def build_roster(*date_texts):
    lines = [f"Student {index},{text}" for index, text in enumerate(date_texts)]
    return "\n".join(["Name,Birth date", *lines])


def list_candidate_dates(client, roster):
    candidates = post_preview(client, roster).json()["ambiguous_date"]["candidates"]
    return [candidate["date"] for candidate in candidates]


@pytest.mark.parametrize(
    "text",
    [
        "2016-03-04",
        "2016/3/4",
        "2016. 3. 4.",
        "2016년 3월 4일",
        "20160304",
        "2016-03-04 00:00:00",
        "2016-03-04T00:00:00Z",
        "4 March 2016",
        "4-Mar-16",
        "March 4th, 2016",
        "Friday, March 4, 2016",
        "4th of March 2016",
        "42433",
    ],
)
def test_unambiguous_spelling_has_one_date(text):
    assert set(parse_date(text).values()) == {date(2016, 3, 4)}


@pytest.mark.parametrize(
    "text", ["2016-02-30", "March 2016", "2016", "14/03/216", "soon", "1/2/3/4"]
)
def test_invalid_spelling_has_no_date(text):
    assert parse_date(text) == {}


@pytest.mark.parametrize(
    ("order", "pattern"),
    [
        (DateOrder.DAY_FIRST, "%d.%m.%Y"),
        (DateOrder.MONTH_FIRST, "%m/%d/%y"),
        (DateOrder.YEAR_FIRST, "%y%m%d"),
    ],
)
@given(birth_date=BIRTH_DATES)
def test_formatted_date_round_trips_in_its_order(order, pattern, birth_date):
    assert parse_date(birth_date.strftime(pattern))[order] == birth_date


@pytest.mark.parametrize(
    ("unambiguous_text", "expected_date"),
    [("25/07/2013", "2015-04-03"), ("7/25/2013", "2015-03-04")],
)
def test_one_date_determines_the_order_of_the_column(admin_client, unambiguous_text, expected_date):
    roster = build_roster("03/04/2015", unambiguous_text)

    assert list_row_values(admin_client, roster, "birth_date")[0] == expected_date


@pytest.mark.parametrize(
    "other_texts", [["05/06/2016"], ["2013-07-25"], ["25/07/2013", "07/25/2013"]]
)
def test_ambiguous_order_is_asked(admin_client, other_texts):
    roster = build_roster("03/04/2015", *other_texts)

    assert list_candidate_dates(admin_client, roster) == ["2015-04-03", "2015-03-04"]


def test_position_of_a_two_digit_year_is_asked(admin_client):
    assert list_candidate_dates(admin_client, build_roster("14.03.16")) == [
        "2016-03-14",
        "2014-03-16",
    ]


def test_equal_day_and_month_need_no_order(admin_client):
    assert list_row_values(admin_client, build_roster("03/03/2015"), "birth_date") == ["2015-03-03"]


def test_import_without_the_asked_order_is_refused(admin_client):
    response = post_import(admin_client, build_roster("03/04/2015"))

    assert response.json()["message"] == "Choose which date “03/04/2015” is."


def test_chosen_order_applies_to_every_row(admin_client):
    roster = build_roster("03/04/2015", "05/06/2016")

    birth_dates = list_row_values(admin_client, roster, "birth_date", date_order="month_first")

    assert birth_dates == ["2015-03-04", "2016-05-06"]


def test_date_that_contradicts_the_chosen_order_is_invalid(admin_client):
    roster = build_roster("03/04/2015", "25/07/2013", "07/25/2013")

    statuses = list_row_values(admin_client, roster, "status", date_order="day_first")

    assert statuses == ["new", "new", "invalid"]
