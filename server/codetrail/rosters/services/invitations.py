from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import Academy, User
from codetrail.core.deletion import delete_rows
from codetrail.core.errors import ConflictError
from codetrail.core.rate_limits import HourlyRateLimit
from codetrail.notifications.email_scheduling import get_over_limit_email_ids
from codetrail.notifications.models import EmailKind, EmailStatus, OutgoingEmail
from codetrail.notifications.services.email_queue import queue_emails
from codetrail.rosters.guardian_emails import hash_guardian_email
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.selectors.invitation_groups import (
    InvitationGroup,
    count_guardians,
    group_invitations,
)
from codetrail.rosters.selectors.invitation_statuses import JOINED_STATUSES
from codetrail.rosters.selectors.invitations import list_invitations
from codetrail.rosters.services.removed_guardians import delete_removals, record_removals
from codetrail.students.errors import ArchivedStudentError
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import InviteCode, Student

# Each limit applies per academy.
GROUP_LIMIT = HourlyRateLimit(name="group-invitation", max_attempt_count=10)
SINGLE_INVITATION_LIMIT = HourlyRateLimit(name="single-invitation", max_attempt_count=200)
ADDRESS_LIMIT = HourlyRateLimit(name="invited-address", max_attempt_count=10)


@dataclass(frozen=True)
class GroupInvitationResult:
    guardian_count: int
    over_limit_count: int


class GuardianJoinedError(ConflictError):
    code = "guardian_joined"
    message = _("This guardian has already joined.")


@transaction.atomic
def invite_group(
    *, academy: Academy, group: InvitationGroup, invitation_ids: list[UUID] | None = None
) -> GroupInvitationResult:
    GROUP_LIMIT.record_attempt(str(academy.id))
    rows = group_invitations(academy=academy)[group]
    if invitation_ids is not None:
        selected_ids = set(invitation_ids)
        rows = [row for row in rows if row.id in selected_ids]
    _queue_invitations(academy_id=academy.id, invitation_ids=[row.id for row in rows])
    guardian_count = count_guardians(rows)
    # The new e-mails are the last in the academy's queue.
    over_limit_count = min(len(get_over_limit_email_ids(academy_id=academy.id)), guardian_count)
    return GroupInvitationResult(guardian_count, over_limit_count)


@transaction.atomic
def invite_guardian(*, student: Student, email: str) -> None:
    """Queue the invitation of `email` for `student`, for the first time or again."""
    delete_removals(student=student, email=email)
    invitation, _is_created = student.invitations.get_or_create(
        email_hash=hash_guardian_email(email), defaults={"email": email}
    )
    send_invitation(invitation=invitation)


@transaction.atomic
def send_invitation(*, invitation: GuardianInvitation) -> None:
    student = invitation.student
    if student.archived:
        raise ArchivedStudentError
    SINGLE_INVITATION_LIMIT.record_attempt(str(student.academy_id))
    ADDRESS_LIMIT.record_attempt(f"{student.academy_id}:{invitation.email}")
    rows = list_invitations(students=Student.objects.filter(id=student.id))
    if any(row.id == invitation.id and row.status in JOINED_STATUSES for row in rows):
        raise GuardianJoinedError
    _queue_invitations(academy_id=student.academy_id, invitation_ids=[invitation.id])


@transaction.atomic
def revoke_invitation(*, invitation: GuardianInvitation) -> None:
    record_removals([(invitation.student_id, invitation.email)])
    _delete_with_codes(GuardianInvitation.objects.filter(id=invitation.id))
    emit_roster_changed(academy_id=invitation.student.academy_id)


def delete_guardian_invitations(*, parent: User, student_id: UUID | None = None) -> None:
    """Delete the invitations of `parent` for one student, or for all if `student_id` is None."""
    invitations = GuardianInvitation.objects.filter(
        Q(email_hash=hash_guardian_email(parent.email)) | Q(invite_code__used_by=parent),
        student__academy=parent.get_academy(),
    )
    links = parent.guardian_links.all()
    if student_id is not None:
        invitations = invitations.filter(student_id=student_id)
        links = links.filter(student_id=student_id)
    record_removals(
        [
            *invitations.values_list("student", "email"),
            *links.values_list("student", "parent__email"),
        ]
    )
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
    record_removals(parent.guardian_links.values_list("student", "parent__email"))


@transaction.atomic
def _delete_with_codes(invitations: QuerySet[GuardianInvitation]) -> None:
    _lock_invitations(invitations)
    delete_rows(InviteCode.objects.filter(invitation__in=invitations))
    invitations.delete()


def _queue_invitations(*, academy_id: UUID, invitation_ids: list[UUID]) -> None:
    """Queue one e-mail per address. An invitation with a pending e-mail keeps that one."""
    rows = GuardianInvitation.objects.filter(id__in=invitation_ids)
    _lock_invitations(rows)
    invitations = list(rows.exclude(outgoing_email__status=EmailStatus.PENDING))
    emails = {
        email_hash: OutgoingEmail(academy_id=academy_id, kind=EmailKind.GUARDIAN_INVITATION)
        for email_hash in {invitation.email_hash for invitation in invitations}
    }
    queue_emails(list(emails.values()))
    for invitation in invitations:
        invitation.outgoing_email = emails[invitation.email_hash]
    # An upsert of the locked rows is faster than the CASE expression of bulk_update.
    GuardianInvitation.objects.bulk_create(
        invitations, update_conflicts=True, unique_fields=["id"], update_fields=["outgoing_email"]
    )
    emit_roster_changed(academy_id=academy_id)


def _lock_invitations(invitations: QuerySet[GuardianInvitation]) -> None:
    """Wait for the transactions that are assigning an e-mail or a code to one of `invitations`."""
    list(invitations.select_for_update(of=["self"]).order_by("id").values_list("id"))
