"""A student number is random digits followed by a Damm check digit."""

import secrets
from collections.abc import Collection
from typing import TypedDict
from uuid import UUID

from codetrail.core.hashing import calculate_hmac

MIN_DIGIT_COUNT = 4
# The quasigroup of the Damm algorithm, which detects every error in one digit and every
# transposition of two adjacent digits.
DAMM_TABLE = (
    (0, 3, 1, 7, 5, 9, 8, 6, 4, 2),
    (7, 0, 9, 2, 1, 5, 4, 8, 6, 3),
    (4, 2, 0, 6, 8, 7, 1, 3, 5, 9),
    (1, 7, 5, 0, 9, 8, 3, 4, 2, 6),
    (6, 1, 2, 3, 0, 4, 5, 9, 7, 8),
    (3, 6, 7, 4, 2, 0, 9, 5, 8, 1),
    (5, 8, 6, 9, 7, 2, 0, 1, 3, 4),
    (8, 9, 4, 5, 3, 6, 2, 0, 1, 7),
    (9, 4, 3, 8, 6, 1, 7, 2, 0, 5),
    (2, 5, 8, 1, 4, 3, 6, 7, 9, 0),
)


class NumberFields(TypedDict):
    number: str
    number_hash: str
    digit_count: int


def append_check_digit(digits: str) -> str:
    return f"{digits}{_calculate_check_digit(digits)}"


def has_valid_check_digit(number: str) -> bool:
    return _calculate_check_digit(number) == 0


def hash_number(*, academy_id: UUID, number: str) -> str:
    return calculate_hmac(purpose="student-number", value=f"{academy_id}:{number}")


def generate_numbers(
    *, academy_id: UUID, count: int, used_hashes: Collection[str]
) -> list[NumberFields]:
    """Return `count` distinct numbers, none of which has a hash in `used_hashes`."""
    digit_count = choose_digit_count(number_count=len(used_hashes) + count)
    payloads = _get_payload_range(digit_count)
    numbers_by_hash: dict[str, NumberFields] = {}
    while len(numbers_by_hash) < count:
        number = append_check_digit(str(secrets.choice(payloads)))
        number_hash = hash_number(academy_id=academy_id, number=number)
        if number_hash not in used_hashes:
            numbers_by_hash[number_hash] = NumberFields(
                number=number, number_hash=number_hash, digit_count=digit_count
            )
    return list(numbers_by_hash.values())


def choose_digit_count(*, number_count: int) -> int:
    """Return the shortest length at which `number_count` numbers leave half of the range unused."""
    digit_count = MIN_DIGIT_COUNT
    while 2 * number_count > len(_get_payload_range(digit_count)):
        digit_count += 1
    return digit_count


def _get_payload_range(digit_count: int) -> range:
    """Return the values before the check digit. None starts with a zero, which is easily lost."""
    return range(10 ** (digit_count - 2), 10 ** (digit_count - 1))


def _calculate_check_digit(digits: str) -> int:
    interim_digit = 0
    for digit in digits:
        interim_digit = DAMM_TABLE[interim_digit][int(digit)]
    return interim_digit
