"""What an admin does with a deletion request. Repeating a decision changes nothing."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.privacy.confirmation import check_confirmation
from codetrail.privacy.errors import PendingChildRequestError, RequestClosedError
from codetrail.privacy.events import emit_deletion_request_changed
from codetrail.privacy.models import DeletionRequest, DeletionStatus
from codetrail.privacy.services.deletion import delete_student, delete_user
from codetrail.privacy.services.guardian_emails import (
    queue_outcome_email,
    queue_student_deleted_emails,
)


@transaction.atomic
def complete_deletion_request(*, academy: Academy, request_id: UUID, confirmation: str) -> None:
    request = _lock_request(academy=academy, request_id=request_id)
    if request.status == DeletionStatus.DONE:
        return
    if request.status == DeletionStatus.REJECTED:
        raise RequestClosedError
    check_confirmation(confirmation, expected_text=request.subject_name)
    if request.student is not None:
        queue_student_deleted_emails(student=request.student)
        _complete_and_anonymize(request.student.deletion_requests.all())
        delete_student(student=request.student)
    elif request.parent is not None:
        _check_no_pending_child_request(request.parent)
        _complete_and_anonymize(request.parent.deletion_requests.all())
        delete_user(user=request.parent)


@transaction.atomic
def reject_deletion_request(*, academy: Academy, request_id: UUID, reason: str) -> None:
    request = _lock_request(academy=academy, request_id=request_id)
    if request.status == DeletionStatus.REJECTED:
        return
    if request.status == DeletionStatus.DONE:
        raise RequestClosedError
    request.rejection_reason = reason
    _close_request(request, status=DeletionStatus.REJECTED)


def _lock_request(*, academy: Academy, request_id: UUID) -> DeletionRequest:
    return get_object_or_404(academy.deletion_requests.select_for_update(), id=request_id)


def _check_no_pending_child_request(parent: User) -> None:
    pending_requests = parent.deletion_requests.filter(status=DeletionStatus.PENDING)
    if pending_requests.exclude(student=None).exists():
        raise PendingChildRequestError


def _complete_and_anonymize(requests: QuerySet[DeletionRequest]) -> None:
    """Mark the pending `requests` as done, and keep only the dates and status of all."""
    for request in requests.filter(status=DeletionStatus.PENDING):
        _close_request(request, status=DeletionStatus.DONE)
    requests.update(parent=None, student=None, rejection_reason="")


def _close_request(request: DeletionRequest, *, status: DeletionStatus) -> None:
    request.status = status
    request.closed_at = timezone.now()
    request.save()
    emit_deletion_request_changed(request=request)
    queue_outcome_email(request=request)
