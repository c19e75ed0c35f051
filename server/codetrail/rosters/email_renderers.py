from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.utils import timezone

from codetrail.notifications.models import OutgoingEmail


def render_guardian_invitation(email: OutgoingEmail) -> EmailMessage | None:
    """Render the codes of the invitations that `email` still has, which are for one address."""
    invitations = list(email.guardian_invitations.select_related("student__academy", "invite_code"))
    if not invitations:
        return None
    invitations.sort(key=lambda invitation: invitation.student.name)
    academy = invitations[0].student.academy
    with timezone.override(academy.get_zone()):
        body = render_to_string(
            "rosters/invitation_email.txt", {"academy": academy, "invitations": invitations}
        )
    return EmailMessage(
        subject=f"Your invite code from {academy.name}",
        body=body.strip(),
        to=[invitations[0].email],
    )
