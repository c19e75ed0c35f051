from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.errors import AlreadyMemberError
from codetrail.accounts.events import emit_academy_changed
from codetrail.accounts.models import Academy, Role, StaffInvitation, User
from codetrail.accounts.services.academies import lock_user
from codetrail.core.deletion import delete_rows
from codetrail.core.errors import InvalidInputError
from codetrail.core.rate_limits import HourlyRateLimit
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.models import EmailKind, EmailStatus, OutgoingEmail
from codetrail.notifications.services.email_queue import queue_emails

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_LIMIT = HourlyRateLimit(name="staff-invitation", max_attempt_count=50)


@transaction.atomic
def invite_staff_member(
    *, academy: Academy, email: str, display_name: str, role: str
) -> StaffInvitation:
    """Create or renew the invitation of `email`, and queue its e-mail."""
    _check_not_member(academy=academy, email=email)
    INVITATION_LIMIT.record_attempt(str(academy.id))
    expires_at = timezone.now() + INVITATION_LIFETIME
    invitation, _is_created = academy.staff_invitations.update_or_create(
        email=email, defaults={"display_name": display_name, "role": role, "expires_at": expires_at}
    )
    _queue_email(invitation)
    emit_academy_changed(academy_id=academy.id)
    return invitation


@transaction.atomic
def resend_invitation(*, academy: Academy, invitation_id: UUID) -> None:
    """Renew the invitation with its stored values, which a colleague may have changed."""
    invitations = academy.staff_invitations.select_for_update(no_key=True)
    invitation = get_object_or_404(invitations, id=invitation_id)
    invite_staff_member(
        academy=academy,
        email=invitation.email,
        display_name=invitation.display_name,
        role=invitation.role,
    )


def revoke_invitation(*, academy: Academy, invitation_id: UUID) -> None:
    invitation = get_object_or_404(academy.staff_invitations, id=invitation_id)
    delete_rows(StaffInvitation.objects.filter(id=invitation.id))
    emit_academy_changed(academy_id=academy.id)


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: UUID) -> Academy:
    user = lock_user(user=user)
    if user.academy is not None:
        raise AlreadyMemberError
    invitation = _consume_invitation(user=user, invitation_id=invitation_id)
    user.academy_id = invitation.academy_id
    user.role = invitation.role
    user.display_name = invitation.display_name
    with bypass_row_security():
        user.save()
        return invitation.academy


def decline_invitation(*, user: User, invitation_id: UUID) -> None:
    _consume_invitation(user=user, invitation_id=invitation_id)


@bypass_row_security()
def _consume_invitation(*, user: User, invitation_id: UUID) -> StaffInvitation:
    invitations = StaffInvitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
    invitation = get_object_or_404(invitations.select_for_update(), id=invitation_id)
    invitation.delete()
    emit_academy_changed(academy_id=invitation.academy_id)
    return invitation


def _check_not_member(*, academy: Academy, email: str) -> None:
    """Only `academy` is checked, so that the response does not reveal accounts elsewhere."""
    member = academy.users.filter(email=email).first()
    if member is None:
        return
    if member.role == Role.PARENT:
        message = _("This address belongs to a parent’s account. Use a different address.")
    else:
        message = _("This address is already on your staff list.")
    raise InvalidInputError(fields={"email": message})


@bypass_row_security()
def _queue_email(invitation: StaffInvitation) -> None:
    """Replace the e-mail of `invitation`, unless it is still pending."""
    previous_emails = OutgoingEmail.objects.filter(staff_invitation=invitation)
    if previous_emails.filter(status=EmailStatus.PENDING).exists():
        return
    previous_emails.update(staff_invitation=None)
    email = OutgoingEmail(
        academy_id=invitation.academy_id,
        kind=EmailKind.STAFF_INVITATION,
        staff_invitation=invitation,
    )
    queue_emails([email])
