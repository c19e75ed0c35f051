from collections.abc import Iterable
from uuid import UUID

from codetrail.accounts.models import STAFF_ROLES, User
from codetrail.notices.models import Notice
from codetrail.notices.serializers.notices import NoticeSerializer
from codetrail.notifications.realtime import Event, emit_to_users


def emit_notice_event(event: Event, *, notice: Notice, guardian_ids: Iterable[UUID]) -> None:
    """Emit the current state of `notice` to `guardian_ids` and the academy's staff."""
    staff = User.objects.filter(academy=notice.academy_id, role__in=STAFF_ROLES)
    user_ids = [*guardian_ids, *staff.values_list("id", flat=True)]
    emit_to_users(event, NoticeSerializer(notice).data, user_ids=user_ids)
