from codetrail.accounts.models import Academy
from codetrail.notifications.models import EmailKind, EmailStatus
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.services.removed_guardians import record_removals
from codetrail.students.models import GuardianLink, Student
from codetrail.students.services.invite_codes import create_invite_codes

# Guardians who have not joined, by student name.
INVITED_EMAILS = {"Hana Seo": "jiho.seo@example.com", "Mina Park": "paul.park@example.com"}
UNINVITED_EMAILS = {"Noah Lee": "susan.lee@example.com", "Omar Aziz": "farid.aziz@example.com"}
REFUSED_EMAILS = {"Noah Lee": "mrak.lee@example.com"}
REMOVED_EMAILS = {"Mina Park": "pual.park@example.com"}


def seed_invitations(*, academy: Academy) -> None:
    students = {student.name: student for student in academy.students.all()}
    links = GuardianLink.objects.filter(student__academy=academy).select_related(
        "student", "parent"
    )
    invitations = [_build_invitation(link.student, link.parent.email) for link in links]
    for name, email in UNINVITED_EMAILS.items():
        invitations.append(_build_invitation(students[name], email))
    for name, email in INVITED_EMAILS.items():
        invitation = _build_invitation(students[name], email)
        [invitation.invite_code] = create_invite_codes(students=[students[name]])
        invitations.append(invitation)
    for name, email in REFUSED_EMAILS.items():
        invitation = _build_invitation(students[name], email)
        invitation.outgoing_email = academy.outgoing_emails.create(
            kind=EmailKind.GUARDIAN_INVITATION, status=EmailStatus.FAILED
        )
        invitations.append(invitation)
    GuardianInvitation.objects.bulk_create(invitations)
    record_removals((students[name].id, email) for name, email in REMOVED_EMAILS.items())


def _build_invitation(student: Student, email: str) -> GuardianInvitation:
    return GuardianInvitation(student=student, email=email, email_hash=hash_guardian_email(email))
