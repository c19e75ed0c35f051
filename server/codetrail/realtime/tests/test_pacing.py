import asyncio
from unittest.mock import Mock

import pytest

from codetrail.accounts.events import emit_account_changed
from codetrail.accounts.services.sessions import create_session
from codetrail.accounts.tests.factories import UserFactory
from codetrail.realtime.pacing import RefetchQueue, get_broadcast_fields


def list_released_tokens(tokens, *, is_process_busy=lambda: False):
    """Reserve a refetch for all `tokens` at once, and return them in order of release."""
    queue = RefetchQueue(is_process_busy=is_process_busy)
    released_tokens = []

    async def record_release(token):
        await queue.wait_for_release(token=token)
        released_tokens.append(token)

    async def reserve_refetches():
        await asyncio.gather(*map(record_release, tokens))

    asyncio.run(reserve_refetches())
    return released_tokens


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


def test_refetch_window_is_at_most_two_minutes():
    assert get_broadcast_fields(session_count=3000) == {"refetch_window_ms": 120_000}


def test_simultaneous_reconnections_are_released_in_order():
    assert list_released_tokens("abc") == ["a", "b", "c"]


def test_repeated_reservations_of_one_session_are_released_together():
    assert list_released_tokens("aba") == ["a", "a", "b"]


def test_reservation_is_held_until_the_process_is_not_busy():
    is_process_busy = Mock(side_effect=[True, True, False])

    list_released_tokens("a", is_process_busy=is_process_busy)

    assert is_process_busy.call_count == 3
