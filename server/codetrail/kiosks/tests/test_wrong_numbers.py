from functools import partial

import pytest

from codetrail.attendance.tests.factories import create_classmate
from codetrail.kiosks.numbers import append_check_digit, has_valid_check_digit
from codetrail.kiosks.tests.actions import (
    UNUSED_NUMBERS,
    fetch_state,
    post_number,
    post_wrong_numbers,
)
from codetrail.kiosks.tests.factories import KioskFactory, StudentNumberFactory, create_kiosk_client
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("lesson")


def test_30_children_with_mistakes_check_in_within_3_minutes(kiosk_client, lesson, time_machine):
    for index in range(30):
        number = append_check_digit(str(200 + index))
        StudentNumberFactory(student=create_classmate(lesson.course_class), number=number)
        post_number(kiosk_client, "lookup", f"3{number[1:]}")
        post_number(kiosk_client, "lookup", UNUSED_NUMBERS[index])
        post_number(kiosk_client, "arrive", number)
        time_machine.shift(6)

    assert lesson.attendances.count() == 30


def test_typos_are_not_counted(kiosk_client):
    for number in map(str, range(1000, 1040)):
        if not has_valid_check_digit(number):
            post_number(kiosk_client, "lookup", number)

    assert fetch_state(kiosk_client) == "expected"


def test_repeated_wrong_number_is_counted_once(kiosk_client):
    post_wrong_numbers(kiosk_client, 30)
    post_wrong_numbers(kiosk_client, 1)

    assert fetch_state(kiosk_client) == "expected"


@pytest.mark.parametrize("action", ["lookup", "arrive", "leave"])
def test_kiosk_names_nobody_after_31_wrong_numbers(kiosk_client, action):
    post_wrong_numbers(kiosk_client, 31, action)

    assert fetch_state(kiosk_client) == "kiosk_paused"


def test_correct_number_does_not_reset_the_count(kiosk_client):
    post_wrong_numbers(kiosk_client, 30)
    post_number(kiosk_client, "arrive")
    post_number(kiosk_client, "lookup", UNUSED_NUMBERS[30])

    assert fetch_state(kiosk_client) == "kiosk_paused"


def test_refused_student_counts_like_an_unused_number(kiosk_client, set_clock):
    set_clock("19:00")
    post_wrong_numbers(kiosk_client, 30)
    post_number(kiosk_client, "lookup")

    assert fetch_state(kiosk_client) == "kiosk_paused"


def test_count_restarts_after_an_hour(kiosk_client, set_clock):
    post_wrong_numbers(kiosk_client, 31)
    set_clock("16:00")
    post_number(kiosk_client, "lookup", UNUSED_NUMBERS[31])

    assert fetch_state(kiosk_client) == "expected"


def test_pause_does_not_affect_another_kiosk(kiosk_client, academy):
    post_wrong_numbers(kiosk_client, 31)

    assert fetch_state(create_kiosk_client(KioskFactory(academy=academy))) == "expected"


def test_admin_reads_the_end_of_the_pause(admin_client, kiosk_client):
    post_wrong_numbers(kiosk_client, 31)

    assert admin_client.get("/kiosks").json()[0]["paused_until"] == "2026-06-01T16:00:00+09:00"


def test_admin_ends_the_pause(admin_client, kiosk_client, kiosk):
    post_wrong_numbers(kiosk_client, 31)

    admin_client.delete(f"/kiosks/{kiosk.id}/pause")

    assert fetch_state(kiosk_client) == "expected"


@pytest.mark.usefixtures("transactional_db")
def test_parallel_guesses_do_not_exceed_the_limit(kiosk_client, kiosk):
    post_wrong_numbers(kiosk_client, 30)

    responses = run_concurrently(
        [
            partial(post_number, create_kiosk_client(kiosk), "lookup", number)
            for number in UNUSED_NUMBERS[30:33]
        ]
    )

    assert sorted(response.status_code for response in responses) == [404, 429, 429]
