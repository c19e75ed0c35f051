from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.models import STAFF_ROLES, SessionToken
from codetrail.core.row_security import bypass_row_security
from codetrail.realtime.events import Event, EventMessage, Payload, emit_on_commit
from codetrail.realtime.pacing import get_broadcast_fields
from codetrail.realtime.rooms import get_user_room


def emit_to_users(event: Event, payload: Payload, *, user_ids: Iterable[UUID]) -> None:
    is_recipient = Q(user_id__in=list(user_ids))
    emit_on_commit(lambda: [_build_message(event, payload, list_user_rooms(is_recipient))])


def emit_to_staff(event: Event, payload: Payload, *, academy_id: UUID) -> None:
    is_staff = Q(user__academy=academy_id, user__role__in=STAFF_ROLES)
    emit_on_commit(lambda: [_build_message(event, payload, list_user_rooms(is_staff))])


def emit_academy_changed(*, academy_id: UUID) -> None:
    """Make the staff's open apps refetch after a change to the courses, classes or staff."""
    emit_to_staff(Event.ACCOUNT_CHANGED, {}, academy_id=academy_id)


def emit_account_changed(*, user_ids: Iterable[UUID]) -> None:
    """Make the open apps of `user_ids` refetch `GET /me`. The event has no payload."""
    emit_to_users(Event.ACCOUNT_CHANGED, {}, user_ids=user_ids)


def emit_sessions_ended(*, user_ids: Iterable[UUID]) -> None:
    """Make the open apps of `user_ids` refetch, get 401 and clear their caches.

    Call it while the sessions are still valid: it resolves the recipients before the commit.
    """
    with bypass_row_security():
        rooms = list_user_rooms(Q(user_id__in=list(user_ids)))
    emit_on_commit(lambda: [_build_message(Event.ACCOUNT_CHANGED, {}, rooms)])


def list_user_rooms(condition: Q) -> list[str]:
    """Return the room of each valid session that matches `condition`."""
    sessions = SessionToken.objects.filter_valid().filter(condition)
    return [
        get_user_room(user_id=user_id, session_id=session_id)
        for session_id, user_id in sessions.values_list("id", "user_id")
    ]


def _build_message(event: Event, payload: Payload, rooms: list[str]) -> EventMessage:
    return EventMessage(event, {**payload, **get_broadcast_fields(session_count=len(rooms))}, rooms)
