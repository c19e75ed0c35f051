from codetrail.accounts.models import STAFF_ROLES, Academy, Role
from codetrail.notifications.realtime import Event, emit_to_users
from codetrail.notifications.student_events import emit_account_changed
from codetrail.privacy.models import DeletionRequest


def emit_deletion_request_changed(*, request: DeletionRequest) -> None:
    """Make the open apps of the admins and the requester refetch."""
    user_ids = list(request.academy.users.filter(role=Role.ADMIN).values_list("id", flat=True))
    if request.parent_id is not None:
        user_ids.append(request.parent_id)
    emit_account_changed(user_ids=user_ids)


def emit_student_deleted(*, academy: Academy) -> None:
    """Make the staff's open apps discard their cached screens. The event has no payload."""
    staff_ids = academy.users.filter(role__in=STAFF_ROLES).values_list("id", flat=True)
    emit_to_users(Event.STUDENT_DELETED, {}, user_ids=staff_ids)
