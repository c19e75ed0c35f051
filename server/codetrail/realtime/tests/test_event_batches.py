from contextlib import suppress

import pytest
from django.db import transaction

from codetrail.accounts.events import emit_to_users
from codetrail.realtime.events import Event, batch_events

pytestmark = pytest.mark.usefixtures("parent_client")


def test_batch_emits_its_events_in_order(
    parent, emitted_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True), batch_events():
        emit_to_users(Event.NOTICE_CREATED, {}, user_ids=[parent.id])
        emit_to_users(Event.ACCOUNT_CHANGED, {}, user_ids=[parent.id])

    assert [event.name for event in emitted_events] == ["notice.created", "account.changed"]


def test_batch_emits_nothing_after_a_rollback(
    parent, emitted_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        with batch_events():
            emit_to_users(Event.NOTICE_CREATED, {}, user_ids=[parent.id])
        transaction.set_rollback(True)

    assert emitted_events == []


def test_exception_discards_only_the_events_of_its_batch(
    parent, emitted_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        with suppress(ValueError), batch_events():
            emit_to_users(Event.NOTICE_CREATED, {}, user_ids=[parent.id])
            raise ValueError
        emit_to_users(Event.ACCOUNT_CHANGED, {}, user_ids=[parent.id])

    assert [event.name for event in emitted_events] == ["account.changed"]
