from uuid import UUID

from django.utils import timezone

from codetrail.accounts.events import emit_to_users
from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.meetings.models import MeetingSlot
from codetrail.meetings.serializers import MeetingSlotSerializer
from codetrail.realtime.events import Event


def emit_meeting_changed(*, slot: MeetingSlot, parent_id: UUID | None) -> None:
    """Emit `slot` to its teacher, the admins, and the parent who holds or last held it."""
    user_ids = [slot.teacher_id, *list_admin_ids(academy_id=slot.academy_id)]
    if parent_id is not None:
        user_ids.append(parent_id)
    # The worker has no active time zone.
    with timezone.override(slot.academy.get_zone()):
        emit_to_users(Event.MEETING_CHANGED, MeetingSlotSerializer(slot).data, user_ids=user_ids)
