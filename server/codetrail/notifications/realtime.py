"""Emits Socket.IO events after the current transaction commits, from any process.

Recipients are resolved at that moment. A failed emit is logged and does not fail the write.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from enum import StrEnum
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from codetrail.accounts.models import STAFF_ROLES, SessionToken
from codetrail.core.circuit_breaker import REDIS_CIRCUIT_BREAKER
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.publisher import get_publisher
from codetrail.notifications.rooms import get_student_room, get_user_room
from codetrail.students.selectors.guardians import get_consented_guardian_ids

# The `data` of a serializer that is also an OpenAPI component.
Payload = Mapping[str, object]


class Event(StrEnum):
    PROGRESS_UPDATED = "progress.updated"
    FEEDBACK_CREATED = "feedback.created"
    FEEDBACK_CHANGED = "feedback.changed"
    ATTENDANCE_CHANGED = "attendance.changed"
    NOTICE_CREATED = "notice.created"
    NOTICE_CHANGED = "notice.changed"
    MEETING_CHANGED = "meeting.changed"
    NOTIFICATION_CREATED = "notification.created"
    STUDENT_CHANGED = "student.changed"
    STUDENT_DELETED = "student.deleted"
    ROSTER_CHANGED = "roster.changed"
    ACCOUNT_CHANGED = "account.changed"


def emit_to_users(event: Event, payload: Payload, *, user_ids: Iterable[UUID]) -> None:
    is_recipient = Q(user_id__in=list(user_ids))

    def emit_event() -> None:
        with bypass_row_security():
            rooms = _list_user_rooms(is_recipient)
        publish_event(event, payload, rooms)

    transaction.on_commit(emit_event, robust=True)


def emit_sessions_ended(*, user_ids: Iterable[UUID]) -> None:
    """Make the open apps of `user_ids` refetch, get 401 and clear their caches.

    Call it while the sessions are still valid: it resolves the recipients before the commit.
    """
    with bypass_row_security():
        rooms = _list_user_rooms(Q(user_id__in=list(user_ids)))

    def emit_event() -> None:
        publish_event(Event.ACCOUNT_CHANGED, {}, rooms)

    transaction.on_commit(emit_event, robust=True)


def emit_per_user(event: Event, payloads: Sequence[tuple[UUID, Payload]]) -> None:
    """Emit each payload to the user whose id it is paired with."""

    def emit_events() -> None:
        with bypass_row_security():
            sessions = _list_sessions(Q(user_id__in=[user_id for user_id, _ in payloads]))
        rooms = defaultdict(list)
        for session_id, user_id in sessions:
            rooms[user_id].append(get_user_room(user_id=user_id, session_id=session_id))
        for user_id, payload in payloads:
            publish_event(event, payload, rooms[user_id])

    transaction.on_commit(emit_events, robust=True)


def emit_for_students(event: Event, payloads: Mapping[UUID, Payload], *, academy_id: UUID) -> None:
    """Emit each payload, keyed by student id, to that student's consented guardians and staff."""

    def emit_events() -> None:
        with bypass_row_security():
            staff_rooms = _list_user_rooms(Q(user__academy=academy_id, user__role__in=STAFF_ROLES))
            guardian_rooms = _get_guardian_rooms(list(payloads))
        for student_id, payload in payloads.items():
            publish_event(event, payload, guardian_rooms[student_id] + staff_rooms)

    transaction.on_commit(emit_events, robust=True)


def publish_event(event: Event, payload: Payload, rooms: list[str]) -> None:
    # python-socketio raises in the listening process on an empty room list.
    if rooms:
        emit_event = partial(get_publisher().emit, event.value, dict(payload), to=rooms)
        REDIS_CIRCUIT_BREAKER.call_function(emit_event)


def _list_sessions(condition: Q) -> list[tuple[UUID, UUID]]:
    return list(SessionToken.objects.filter_valid().filter(condition).values_list("id", "user_id"))


def _list_user_rooms(condition: Q) -> list[str]:
    return [
        get_user_room(user_id=user_id, session_id=session_id)
        for session_id, user_id in _list_sessions(condition)
    ]


def _get_guardian_rooms(student_ids: list[UUID]) -> dict[UUID, list[str]]:
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    sessions = _list_sessions(Q(user_id__in=set().union(*guardian_ids.values())))
    return {
        student_id: [
            get_student_room(student_id=student_id, session_id=session_id)
            for session_id, user_id in sessions
            if user_id in guardian_ids[student_id]
        ]
        for student_id in student_ids
    }
