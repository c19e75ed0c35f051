from string import digits
from uuid import uuid4

import pytest

from codetrail.kiosks.numbers import (
    append_check_digit,
    choose_digit_count,
    generate_numbers,
    has_valid_check_digit,
)

ACADEMY_ID = uuid4()
# Every number of 4 and 5 digits.
ALL_NUMBERS = [append_check_digit(str(payload)) for payload in range(100, 10_000)]


def generate_substitutions(number):
    for index, original_digit in enumerate(number):
        for digit in digits.replace(original_digit, ""):
            yield number[:index] + digit + number[index + 1 :]


def generate_transpositions(number):
    for index in range(len(number) - 1):
        if number[index] != number[index + 1]:
            yield number[:index] + number[index + 1] + number[index] + number[index + 2 :]


def generate_number_set(count, used_hashes=()):
    rows = generate_numbers(academy_id=ACADEMY_ID, count=count, used_hashes=used_hashes)
    return {row["number"] for row in rows}


def test_check_digit_follows_the_damm_algorithm():
    assert append_check_digit("572") == "5724"


@pytest.mark.parametrize("generate_typos", [generate_substitutions, generate_transpositions])
def test_check_digit_detects_every_typo(generate_typos):
    typos = (typo for number in ALL_NUMBERS for typo in generate_typos(number))

    assert list(filter(has_valid_check_digit, typos)) == []


@pytest.mark.parametrize(
    ("number_count", "expected_digit_count"), [(1, 4), (450, 4), (451, 5), (4500, 5), (4501, 6)]
)
def test_numbers_grow_with_the_academy(number_count, expected_digit_count):
    assert choose_digit_count(number_count=number_count) == expected_digit_count


def test_generated_numbers_are_valid():
    assert generate_number_set(450) <= set(ALL_NUMBERS)


def test_generated_numbers_are_distinct():
    assert len(generate_number_set(450)) == 450


def test_used_numbers_are_not_generated_again():
    used_rows = generate_numbers(academy_id=ACADEMY_ID, count=225, used_hashes=[])

    numbers = generate_number_set(225, used_hashes={row["number_hash"] for row in used_rows})

    assert numbers.isdisjoint(row["number"] for row in used_rows)
