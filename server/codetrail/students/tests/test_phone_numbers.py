import pytest

from codetrail.students.phone_numbers import build_call_url, format_phone_number, parse_phone_number
from codetrail.students.phone_regions import get_phone_region


@pytest.mark.parametrize(
    "text",
    [
        "010-1234-5678",
        "01012345678",
        "010.1234.5678",
        "(010) 1234–5678",
        "+82 10-1234-5678",
        "+82 (0)10 1234 5678",
        "821012345678",
        "1012345678",
        "1012345678.0",
        "'01012345678",
        "\uff10\uff11\uff10-1234-5678",
        "\u202d010\u20111234\u20115678\u202c",
    ],
)
def test_spellings_of_a_number_have_one_storage_format(text):
    assert parse_phone_number(text, region="KR") == "+821012345678"


@pytest.mark.parametrize(
    ("text", "region", "expected_number"),
    [
        ("(202) 555-0134", "US", "+12025550134"),
        ("030/123456", "DE", "+4930123456"),
        ("236618300", "IT", "+390236618300"),
        ("+44 20 7946 0134", "KR", "+442079460134"),
        ("+82 10 1234 5678", None, "+821012345678"),
        ("02-555-0134 ext. 12", "KR", "+8225550134;ext=12"),
    ],
)
def test_number_is_read_in_its_region(text, region, expected_number):
    assert parse_phone_number(text, region=region) == expected_number


@pytest.mark.parametrize(
    "text", ["none", "010-1234-56", "010-1234-56789", "2345-6789", "010-1234-5678, 010-2345-6789"]
)
def test_text_that_is_not_one_whole_number_is_refused(text):
    assert parse_phone_number(text, region="KR") is None


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("010-1234-5678", "010-1234-5678"),
        ("(010) 1234–5678", "(010) 1234–5678"),
        ("Mother (555-0134)", "555-0134"),
        ("2025550134", "2025550134"),
        ("030/1234567", "030/1234567"),
        ("02-555-0134 ext. 12", "02-555-0134;ext=12"),
    ],
)
def test_number_without_a_region_is_stored_as_typed(text, expected_number):
    assert parse_phone_number(text, region=None) == expected_number


@pytest.mark.parametrize(
    "text", ["123456", "+82 10-1234-56", "1.012346E+09", "010-1234-5678 010-2345-6789"]
)
def test_text_without_a_region_must_be_one_whole_number(text):
    assert parse_phone_number(text, region=None) is None


def test_local_number_is_shown_as_typed():
    assert format_phone_number("02-555-0134;ext=12", region="US") == "02-555-0134 ext. 12"


def test_local_number_is_dialled_without_separators():
    assert build_call_url("(030) 123/45.6–7;ext=12") == "tel:0301234567,12"


@pytest.mark.parametrize(
    ("region", "expected_text"),
    [("KR", "010-1234-5678"), ("US", "+82 10-1234-5678"), (None, "+82 10-1234-5678")],
)
def test_country_code_is_shown_only_abroad(region, expected_text):
    assert format_phone_number("+821012345678", region=region) == expected_text


def test_extension_is_dialled_after_a_pause():
    assert build_call_url("+8225550134;ext=12") == "tel:+8225550134,12"


@pytest.mark.parametrize(
    ("timezone_name", "expected_region"),
    [("Asia/Seoul", "KR"), ("Asia/Calcutta", "IN"), ("Europe/Oslo", "NO"), ("UTC", None)],
)
def test_region_is_the_country_of_the_time_zone(timezone_name, expected_region):
    assert get_phone_region(timezone_name) == expected_region
