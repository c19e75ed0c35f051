from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import models
from django.db.models import QuerySet
from django.utils import timezone

from codetrail.notifications.models import EmailStatus
from codetrail.rosters.models import GuardianInvitation
from codetrail.students.models import GuardianLink, Student
from codetrail.students.name_search import normalize_name
from codetrail.students.selectors.guardians import get_consented_guardian_ids


class InvitationStatus(models.TextChoices):
    NOT_INVITED = "not_invited"
    SENDING = "sending"
    INVITED = "invited"
    EXPIRED = "expired"
    UNDELIVERABLE = "undeliverable"
    JOINED = "joined"
    CONSENTED = "consented"


JOINED_STATUSES = {InvitationStatus.JOINED, InvitationStatus.CONSENTED}


@dataclass(frozen=True)
class InvitationRow:
    id: UUID
    student_id: UUID
    student_name: str
    email: str
    status: InvitationStatus


def list_invitations(*, students: QuerySet[Student]) -> list[InvitationRow]:
    """Return the invitations of `students`, ordered by student name."""
    links = GuardianLink.objects.filter(student__in=students)
    linked_parent_ids = {
        (student_id, email): parent_id
        for student_id, email, parent_id in links.values_list("student", "parent__email", "parent")
    }
    consented_ids = get_consented_guardian_ids(student_ids=students.values_list("id", flat=True))
    names = dict(students.values_list("id", "name"))
    invitations = GuardianInvitation.objects.filter(student_id__in=names).values_list(
        "id",
        "student_id",
        "email",
        "outgoing_email__status",
        "invite_code__expires_at",
        "invite_code__used_by",
    )

    rows = []
    for invitation_id, student_id, email, email_status, expires_at, redeemer_id in invitations:
        # A guardian can use the code with another address, or join with another code.
        parent_id = redeemer_id or linked_parent_ids.get((student_id, email))
        if parent_id is None:
            status = _get_delivery_status(email_status=email_status, expires_at=expires_at)
        elif parent_id in consented_ids[student_id]:
            status = InvitationStatus.CONSENTED
        else:
            status = InvitationStatus.JOINED
        rows.append(InvitationRow(invitation_id, student_id, names[student_id], email, status))
    return sorted(rows, key=lambda row: (normalize_name(row.student_name), row.email, row.id))


def _get_delivery_status(
    *, email_status: str | None, expires_at: datetime | None
) -> InvitationStatus:
    if expires_at is None:
        return InvitationStatus.NOT_INVITED
    if email_status == EmailStatus.FAILED:
        return InvitationStatus.UNDELIVERABLE
    if expires_at <= timezone.now():
        return InvitationStatus.EXPIRED
    if email_status == EmailStatus.PENDING:
        return InvitationStatus.SENDING
    return InvitationStatus.INVITED
