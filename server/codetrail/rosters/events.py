from uuid import UUID

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.notifications.realtime import Event, emit_to_users


def emit_roster_changed(*, academy_id: UUID) -> None:
    """Make the staff's open apps refetch after a change to many students. It has no payload."""
    staff = User.objects.filter(academy_id=academy_id, role__in=STAFF_ROLES)
    emit_to_users(Event.ROSTER_CHANGED, {}, user_ids=staff.values_list("id", flat=True))
