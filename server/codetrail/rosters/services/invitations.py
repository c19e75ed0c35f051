from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from codetrail.accounts.models import Academy, User
from codetrail.core.deletion import delete_rows
from codetrail.core.errors import ConflictError
from codetrail.core.rate_limits import HourlyRateLimit
from codetrail.notifications.models import EmailKind, OutgoingEmail
from codetrail.notifications.services.email_queue import queue_emails
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.selectors.invitation_groups import (
    InvitationGroup,
    count_guardians,
    group_invitations,
)
from codetrail.rosters.selectors.invitations import JOINED_STATUSES, list_invitations
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import InviteCode, Student
from codetrail.students.services.invite_codes import create_invite_codes

# Each limit applies per academy.
GROUP_LIMIT = HourlyRateLimit(name="group-invitation", max_attempt_count=10)
SINGLE_INVITATION_LIMIT = HourlyRateLimit(name="single-invitation", max_attempt_count=200)
ADDRESS_LIMIT = HourlyRateLimit(name="invited-address", max_attempt_count=10)


class GuardianJoinedError(ConflictError):
    code = "guardian_joined"
    message = "This guardian has already joined."


@transaction.atomic
def invite_group(*, academy: Academy, group: InvitationGroup) -> int:
    """Queue the invitations of `group`, and return the number of guardians who get an e-mail."""
    GROUP_LIMIT.record_attempt(str(academy.id))
    rows = group_invitations(academy=academy)[group]
    _queue_invitations(academy_id=academy.id, invitation_ids=[row.id for row in rows])
    return count_guardians(rows)


@transaction.atomic
def invite_guardian(*, student: Student, email: str) -> None:
    """Queue the invitation of `email` for `student`, for the first time or again."""
    SINGLE_INVITATION_LIMIT.record_attempt(str(student.academy_id))
    ADDRESS_LIMIT.record_attempt(f"{student.academy_id}:{email}")
    invitation, _ = student.invitations.get_or_create(
        email_hash=hash_guardian_email(email), defaults={"email": email}
    )
    rows = list_invitations(students=Student.objects.filter(id=student.id))
    if any(row.id == invitation.id and row.status in JOINED_STATUSES for row in rows):
        raise GuardianJoinedError
    _queue_invitations(academy_id=student.academy_id, invitation_ids=[invitation.id])


def revoke_invitation(*, invitation: GuardianInvitation) -> None:
    _delete_with_codes(GuardianInvitation.objects.filter(id=invitation.id))
    emit_roster_changed(academy_id=invitation.student.academy_id)


def delete_guardian_invitations(*, parent: User, student_id: UUID | None = None) -> None:
    """Delete the invitations of `parent` for one student, or for all if `student_id` is None."""
    invitations = GuardianInvitation.objects.filter(
        Q(email_hash=hash_guardian_email(parent.email)) | Q(invite_code__used_by=parent),
        student__academy=parent.get_academy(),
    )
    if student_id is not None:
        invitations = invitations.filter(student_id=student_id)
    _delete_with_codes(invitations)


def close_joined_invitations(*, parent: User) -> None:
    """Prevent further codes to the address of `parent` for a linked child. Call it before a change.

    An invitation whose code is unused counts as joined only through that address.
    """
    invitations = GuardianInvitation.objects.filter(
        email_hash=hash_guardian_email(parent.email), student__guardian_links__parent=parent
    )
    InviteCode.objects.filter(invitation__in=invitations, used_by=None).update(used_by=parent)
    invitations.filter(invite_code=None).delete()


@transaction.atomic
def _delete_with_codes(invitations: QuerySet[GuardianInvitation]) -> None:
    delete_rows(InviteCode.objects.filter(invitation__in=invitations))
    invitations.delete()


def _queue_invitations(*, academy_id: UUID, invitation_ids: list[UUID]) -> None:
    # Lock the rows, so that a concurrent request finds the codes assigned below.
    locked_rows = GuardianInvitation.objects.select_for_update().filter(id__in=invitation_ids)
    invitations = list(locked_rows.order_by("id").prefetch_related("student", "invite_code"))
    _assign_new_codes(invitations)
    _assign_new_emails(invitations, academy_id=academy_id)
    # An upsert of the locked rows is faster than the CASE expression of bulk_update.
    GuardianInvitation.objects.bulk_create(
        invitations,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["invite_code", "outgoing_email"],
    )
    emit_roster_changed(academy_id=academy_id)


def _assign_new_codes(invitations: list[GuardianInvitation]) -> None:
    """Create a code for each of `invitations` whose code is missing or has expired."""
    invitations = [
        invitation
        for invitation in invitations
        if invitation.invite_code is None or invitation.invite_code.expires_at <= timezone.now()
    ]
    codes = create_invite_codes(students=[invitation.student for invitation in invitations])
    for invitation, code in zip(invitations, codes, strict=True):
        invitation.invite_code = code


def _assign_new_emails(invitations: list[GuardianInvitation], *, academy_id: UUID) -> None:
    """Queue one e-mail per address. A pending e-mail that loses all its invitations is skipped."""
    emails = {
        email_hash: OutgoingEmail(academy_id=academy_id, kind=EmailKind.GUARDIAN_INVITATION)
        for email_hash in {invitation.email_hash for invitation in invitations}
    }
    queue_emails(list(emails.values()))
    for invitation in invitations:
        invitation.outgoing_email = emails[invitation.email_hash]
