from collections.abc import Iterable
from uuid import UUID

from codetrail.accounts.events import emit_to_staff, emit_to_users
from codetrail.accounts.models import User
from codetrail.accounts.selectors.staff import list_staff_ids
from codetrail.notices.models import Notice
from codetrail.notices.serializers.notices import NoticeSerializer
from codetrail.realtime.events import Event


def emit_notice_event(
    event: Event, *, notice: Notice, guardian_ids: Iterable[UUID], **fields: str
) -> None:
    """Emit the current state of `notice`, plus `fields`, to `guardian_ids` and all staff."""
    user_ids = [*guardian_ids, *list_staff_ids(academy_id=notice.academy_id)]
    emit_to_users(event, {**NoticeSerializer(notice).data, **fields}, user_ids=user_ids)


def emit_readership_changed(*, parent: User) -> None:
    """Make the staff's open apps refetch the read counts. The event has no payload."""
    emit_to_staff(Event.READERSHIP_CHANGED, {}, academy_id=parent.get_academy().id)
