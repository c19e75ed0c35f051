from django.template.loader import render_to_string
from django.utils import timezone

from codetrail.core.emails import EmailResult, send_email
from codetrail.privacy.models import DeletionRequest, DeletionStatus


def send_outcome_emails() -> None:
    """E-mail the outcome of each closed request, and then discard the requester's address."""
    requests = DeletionRequest.objects.filter(outcome_email__isnull=False)
    for request in requests.select_related("academy"):
        result = send_email(
            recipient=str(request.outcome_email),
            subject=f"Your deletion request to {request.academy.name}",
            body=_render_body(request),
        )
        if result != EmailResult.TEMPORARY_FAILURE:
            requests.filter(id=request.id).update(outcome_email=None)


def _render_body(request: DeletionRequest) -> str:
    is_done = request.status == DeletionStatus.DONE
    template_name = "deletion_done_email.txt" if is_done else "deletion_rejected_email.txt"
    with timezone.override(request.academy.get_zone()):
        return render_to_string(f"privacy/{template_name}", {"request": request}).strip()
