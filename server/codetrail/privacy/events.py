from codetrail.accounts.events import emit_account_changed, emit_to_staff
from codetrail.accounts.models import Academy
from codetrail.accounts.selectors.staff import list_admin_ids
from codetrail.privacy.models import DeletionRequest
from codetrail.realtime.events import Event


def emit_deletion_request_changed(*, request: DeletionRequest) -> None:
    """Make the open apps of the admins and the requester refetch."""
    user_ids = list_admin_ids(academy_id=request.academy_id)
    if request.parent_id is not None:
        user_ids.append(request.parent_id)
    emit_account_changed(user_ids=user_ids)


def emit_student_deleted(*, academy: Academy) -> None:
    """Make the staff's open apps discard their cached screens. The event has no payload."""
    emit_to_staff(Event.STUDENT_DELETED, {}, academy_id=academy.id)
