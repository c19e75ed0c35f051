"""Emits Socket.IO events from any process."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from enum import StrEnum
from functools import partial

from django.db import transaction

from codetrail.core.circuit_breaker import REDIS_CIRCUIT_BREAKER
from codetrail.core.row_security import bypass_row_security
from codetrail.realtime.publisher import get_publisher

# The `data` of a serializer that is also an OpenAPI component.
Payload = Mapping[str, object]


class Event(StrEnum):
    PROGRESS_UPDATED = "progress.updated"
    FEEDBACK_CREATED = "feedback.created"
    FEEDBACK_CHANGED = "feedback.changed"
    PROJECT_CHANGED = "project.changed"
    PHOTO_DELETED = "photo.deleted"
    ATTENDANCE_CHANGED = "attendance.changed"
    SCHEDULE_CHANGED = "schedule.changed"
    NOTICE_CREATED = "notice.created"
    NOTICE_CHANGED = "notice.changed"
    READERSHIP_CHANGED = "readership.changed"
    MEETING_CHANGED = "meeting.changed"
    CONVERSATION_CHANGED = "conversation.changed"
    RECEIPT_CHANGED = "receipt.changed"
    NOTIFICATION_CREATED = "notification.created"
    STUDENT_CHANGED = "student.changed"
    STUDENT_DELETED = "student.deleted"
    ROSTER_CHANGED = "roster.changed"
    ACCOUNT_CHANGED = "account.changed"


@dataclass(frozen=True)
class EventMessage:
    event: Event
    payload: Payload
    rooms: list[str]


MessageSource = Callable[[], list[EventMessage]]

_batch: ContextVar[list[MessageSource] | None] = ContextVar("event_batch", default=None)


def emit_on_commit(list_messages: MessageSource) -> None:
    """Call `list_messages` after the current transaction commits, and publish its result.

    Recipients are therefore resolved at that moment. A failure is logged and does not fail the
    write.
    """

    def publish_messages() -> None:
        with bypass_row_security():
            messages = list_messages()
        for message in messages:
            publish_event(message.event, message.payload, message.rooms)

    batch = _batch.get()
    if batch is None:
        transaction.on_commit(publish_messages, robust=True)
    else:
        batch.append(list_messages)


@contextmanager
def batch_events() -> Iterator[None]:
    """Resolve the recipients of the block's events in one transaction, instead of one per event.

    A savepoint that is rolled back inside the block does not discard its events.
    """
    batch: list[MessageSource] = []
    token = _batch.set(batch)
    try:
        yield
    finally:
        _batch.reset(token)
    emit_on_commit(lambda: [message for list_messages in batch for message in list_messages()])


def publish_event(event: Event, payload: Payload, rooms: list[str]) -> None:
    # python-socketio raises in the listening process on an empty room list.
    if rooms:
        emit_event = partial(get_publisher().emit, event.value, dict(payload), to=rooms)
        REDIS_CIRCUIT_BREAKER.call_function(emit_event)
