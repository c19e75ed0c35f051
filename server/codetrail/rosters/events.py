from uuid import UUID

from codetrail.accounts.selectors.staff import list_staff_ids
from codetrail.notifications.realtime import Event, emit_to_users


def emit_roster_changed(*, academy_id: UUID) -> None:
    """Make the staff's open apps refetch after a change to many students. It has no payload."""
    emit_to_users(Event.ROSTER_CHANGED, {}, user_ids=list_staff_ids(academy_id=academy_id))
