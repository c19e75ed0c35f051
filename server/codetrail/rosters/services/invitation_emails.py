"""Sends queued invitations. The queue is in PostgreSQL, so an outage only delays them."""

from datetime import timedelta

from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.core.emails import EmailResult, send_email
from codetrail.rosters.models import GuardianInvitation, InvitationDelivery
from codetrail.students.events import emit_roster_changed

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=1)


def send_invitation_batch() -> bool:
    """Send up to BATCH_SIZE e-mails, and return whether another batch should follow at once."""
    academy_ids = set()
    for _ in range(BATCH_SIZE):
        invitation = _select_due_invitations().select_related("student__academy").first()
        if invitation is None:
            break
        academy_ids.add(invitation.student.academy_id)
        if _send_guardian_email(invitation) == EmailResult.TEMPORARY_FAILURE:
            return False
    for academy_id in academy_ids:
        emit_roster_changed(academy_id=academy_id)
    return _select_due_invitations().exists()


def _select_due_invitations() -> QuerySet[GuardianInvitation]:
    queued_invitations = GuardianInvitation.objects.filter(delivery=InvitationDelivery.QUEUED)
    return queued_invitations.filter(queued_at__lte=timezone.now()).order_by("queued_at")


def _send_guardian_email(invitation: GuardianInvitation) -> EmailResult:
    """Send one e-mail with the codes of `invitation` and of its siblings' invitations."""
    academy = invitation.student.academy
    invitations = list(
        _select_due_invitations()
        .filter(email_hash=invitation.email_hash, student__academy=academy)
        .select_related("student", "invite_code")
    )
    result = send_email(
        recipient=invitation.email,
        subject=f"Your invite code from {academy.name}",
        body=_render_body(academy, invitations),
    )
    rows = GuardianInvitation.objects.filter(id__in=[row.id for row in invitations])
    match result:
        case EmailResult.SENT:
            rows.update(delivery=InvitationDelivery.SENT)
        case EmailResult.PERMANENT_FAILURE:
            rows.update(delivery=InvitationDelivery.REFUSED)
        case EmailResult.TEMPORARY_FAILURE:
            rows.update(queued_at=timezone.now() + RETRY_DELAY)
    return result


def _render_body(academy: Academy, invitations: list[GuardianInvitation]) -> str:
    context = {
        "academy": academy,
        "invitations": sorted(invitations, key=lambda invitation: invitation.student.name),
    }
    with timezone.override(academy.get_zone()):
        return render_to_string("rosters/invitation_email.txt", context).strip()
