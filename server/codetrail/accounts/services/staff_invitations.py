from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from codetrail.accounts.errors import AlreadyMemberError
from codetrail.accounts.models import Academy, Role, StaffInvitation, User
from codetrail.accounts.services.academies import lock_user
from codetrail.accounts.services.emails import send_email_or_raise
from codetrail.core.errors import InvalidInputError
from codetrail.core.rate_limits import HourlyRateLimit
from codetrail.core.row_security import bypass_row_security

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_LIMIT = HourlyRateLimit(name="staff-invitation", max_attempt_count=50)


@transaction.atomic
def invite_staff_member(
    *, inviter: User, email: str, display_name: str, role: str
) -> StaffInvitation:
    """Create or renew the invitation of `email`, and send it by e-mail."""
    academy = inviter.get_academy()
    _check_not_member(academy=academy, email=email)
    INVITATION_LIMIT.record_attempt(str(academy.id))
    expires_at = timezone.now() + INVITATION_LIFETIME
    invitation, _ = academy.staff_invitations.update_or_create(
        email=email, defaults={"display_name": display_name, "role": role, "expires_at": expires_at}
    )
    _send_invitation_email(invitation=invitation, inviter=inviter)
    return invitation


def revoke_invitation(*, academy: Academy, invitation_id: UUID) -> None:
    get_object_or_404(academy.staff_invitations, id=invitation_id).delete()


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
    return invitation


def _check_not_member(*, academy: Academy, email: str) -> None:
    """Only `academy` is checked, so that the response does not reveal accounts elsewhere."""
    member = academy.users.filter(email=email).first()
    if member is None:
        return
    if member.role == Role.PARENT:
        message = "This address belongs to a parent’s account. Use a different address."
    else:
        message = "This address is already on your staff list."
    raise InvalidInputError(fields={"email": message})


def _send_invitation_email(*, invitation: StaffInvitation, inviter: User) -> None:
    role_name = "an admin" if invitation.role == Role.ADMIN else "a teacher"
    send_email_or_raise(
        recipient=invitation.email,
        subject=f"Join {invitation.academy.name} on Codetrail",
        body=(
            f"{inviter.display_name} invited you to join {invitation.academy.name} "
            f"as {role_name}.\n\n"
            f"Open the Codetrail app, sign in with {invitation.email} and tap Accept. "
            f"The invitation expires in {INVITATION_LIFETIME.days} days. "
            "If you did not expect it, you can ignore this e-mail."
        ),
    )
