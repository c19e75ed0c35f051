"""What a parent does with a deletion request."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import User
from codetrail.core.errors import NotFoundError
from codetrail.privacy.confirmation import check_confirmation
from codetrail.privacy.errors import RequestClosedError
from codetrail.privacy.events import emit_deletion_request_changed
from codetrail.privacy.models import DeletionRequest, DeletionStatus
from codetrail.privacy.services.deletion_alerts import notify_admins_of_request

RESPONSE_PERIOD = timedelta(days=30)


@transaction.atomic
def create_deletion_request(
    *, parent: User, student_id: UUID | None, confirmation: str
) -> DeletionRequest:
    """Request deletion of a linked child, or of the account. A pending request is reused."""
    check_confirmation(confirmation)
    if student_id is not None and not parent.guardian_links.filter(student=student_id).exists():
        raise NotFoundError
    academy = parent.get_academy()
    request, is_created = DeletionRequest.objects.filter(student=student_id).get_or_create(
        academy=academy,
        parent=parent,
        status=DeletionStatus.PENDING,
        defaults={"student_id": student_id, "due_on": academy.get_local_date() + RESPONSE_PERIOD},
    )
    if is_created:
        notify_admins_of_request(request=request)
        emit_deletion_request_changed(request=request)
    return request


def cancel_deletion_request(*, request: DeletionRequest) -> None:
    pending_request = DeletionRequest.objects.filter(id=request.id, status=DeletionStatus.PENDING)
    deleted_count, _ = pending_request.delete()
    if deleted_count == 0:
        raise RequestClosedError
    emit_deletion_request_changed(request=request)
