"""Renders invitations when they are sent, which is also when their validity period starts.

Anyone can create an academy and invite any address, so no name reaches a subject or forms a link.
"""

from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from codetrail.accounts.models import Role, StaffInvitation
from codetrail.core.link_breaking import break_links
from codetrail.core.unreadable_values import is_readable
from codetrail.notifications.models import OutgoingEmail
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.services.staff_invitations import INVITATION_LIFETIME
from codetrail.students.models import Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.services.invite_codes import create_invite_codes


def render_guardian_email(email: OutgoingEmail) -> EmailMessage | None:
    """Render the codes of the invitations that `email` still has, which are for one address."""
    invitations = [invitation for invitation in _lock_invitations(email) if _is_open(invitation)]
    if not invitations:
        return None
    for invitation in invitations:
        _assign_valid_code(invitation)
    invitations.sort(key=lambda invitation: build_sort_key(invitation.student.name))
    academy = invitations[0].student.academy
    with timezone.override(academy.get_zone()), translation.override(academy.language):
        subject = _("Your Codetrail invite code")
        body = render_to_string(
            "rosters/invitation_email.txt", {"academy": academy, "invitations": invitations}
        )
    return EmailMessage(subject=subject, body=break_links(body.strip()), to=[invitations[0].email])


def render_staff_email(email: OutgoingEmail) -> EmailMessage | None:
    invitations = StaffInvitation.objects.filter(outgoing_email=email)
    invitations.update(expires_at=timezone.now() + INVITATION_LIFETIME)
    invitation = invitations.select_related("academy").first()
    if invitation is None:
        return None
    with translation.override(invitation.academy.language):
        subject = _("Join an academy on Codetrail")
        body = _build_staff_body(invitation)
    return EmailMessage(subject=subject, body=break_links(body), to=[invitation.email])


def _build_staff_body(invitation: StaffInvitation) -> str:
    names = {"academy": invitation.academy.name}
    if invitation.role == Role.ADMIN:
        introduction = _("%(academy)s invites you to join it on Codetrail as an admin.") % names
    else:
        introduction = _("%(academy)s invites you to join it on Codetrail as a teacher.") % names
    instructions = _(
        "Open the Codetrail app, sign in with this e-mail address and tap Accept. "
        "The invitation expires in %(count)s days. "
        "If you did not expect it, you can ignore this e-mail."
    ) % {"count": INVITATION_LIFETIME.days}
    return f"{introduction}\n\n{instructions}"


def _lock_invitations(email: OutgoingEmail) -> list[GuardianInvitation]:
    # Archiving and deleting a student also lock the student before the invitations.
    students = Student.objects.filter(invitations__outgoing_email=email, archived=False)
    locked_students = list(students.select_for_update(of=["self"], no_key=True).order_by("id"))
    invitations = email.guardian_invitations.filter(student__in=locked_students)
    return list(invitations.select_for_update().order_by("id"))


def _is_open(invitation: GuardianInvitation) -> bool:
    is_redeemed = (
        invitation.invite_code is not None and invitation.invite_code.used_by_id is not None
    )
    is_linked = invitation.student.guardian_links.filter(parent__email=invitation.email).exists()
    return is_readable(invitation) and not is_redeemed and not is_linked


def _assign_valid_code(invitation: GuardianInvitation) -> None:
    code = invitation.invite_code
    if code is None or code.expires_at <= timezone.now() or not is_readable(code):
        [invitation.invite_code] = create_invite_codes(students=[invitation.student])
        invitation.save(update_fields=["invite_code"])
