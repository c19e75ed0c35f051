from codetrail.accounts.models import Role
from codetrail.notifications.student_events import emit_account_changed
from codetrail.students.models import DeletionRequest


def emit_deletion_request_changed(*, request: DeletionRequest) -> None:
    """Make the open apps of the admins and the requester refetch."""
    user_ids = list(request.academy.users.filter(role=Role.ADMIN).values_list("id", flat=True))
    if request.parent_id is not None:
        user_ids.append(request.parent_id)
    emit_account_changed(user_ids=user_ids)
