from unittest.mock import patch

import pytest

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.services.sessions import create_session
from codetrail.accounts.tests.factories import UserFactory
from codetrail.realtime.pacing import RefetchQueue, get_broadcast_fields


def reserve_refetch(queue, token, *, at_seconds=0):
    with patch("time.monotonic", return_value=at_seconds):
        return queue.reserve_refetch(token=token)


@pytest.mark.parametrize(
    ("session_count", "expected_payload"), [(9, {}), (10, {"refetch_window_ms": 500})]
)
def test_event_to_ten_sessions_has_a_refetch_window(
    academy, emitted_events, django_capture_on_commit_callbacks, session_count, expected_payload
):
    users = UserFactory.create_batch(session_count, academy=academy)
    for user in users:
        create_session(user=user)

    with django_capture_on_commit_callbacks(execute=True):
        emit_account_changed(user_ids=[user.id for user in users])

    assert [event.payload for event in emitted_events] == [expected_payload]


def test_refetch_window_is_at_most_one_minute():
    assert get_broadcast_fields(session_count=3000) == {"refetch_window_ms": 60_000}


def test_simultaneous_reconnections_refetch_in_turn():
    queue = RefetchQueue()

    assert [reserve_refetch(queue, token) for token in "abc"] == [120, 240, 360]


def test_repeated_reservations_of_one_session_do_not_delay_others():
    queue = RefetchQueue()

    assert [reserve_refetch(queue, token) for token in "aaab"] == [120, 120, 120, 240]


def test_past_reservations_cause_no_delay():
    queue = RefetchQueue()
    reserve_refetch(queue, "a")

    assert reserve_refetch(queue, "b", at_seconds=1) == 120
