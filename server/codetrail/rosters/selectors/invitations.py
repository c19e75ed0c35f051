from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from codetrail.notifications.email_scheduling import get_over_limit_email_ids
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.selectors.invitation_statuses import InvitationStatus, get_delivery_status
from codetrail.students.models import GuardianLink, Student
from codetrail.students.name_search import build_sort_key
from codetrail.students.selectors.guardians import get_consented_guardian_ids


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
    academy_id = students.values_list("academy", flat=True).first()
    over_limit_ids = get_over_limit_email_ids(academy_id=academy_id) if academy_id else set()
    invitations = GuardianInvitation.objects.filter(student_id__in=names).values(
        "id",
        "student_id",
        "email",
        "outgoing_email",
        "outgoing_email__status",
        "invite_code__expires_at",
        "invite_code__used_by",
    )

    rows = []
    for invitation in invitations:
        student_id, email = invitation["student_id"], invitation["email"]
        # A guardian can use the code with another address, or join with another code.
        parent_id = invitation["invite_code__used_by"] or linked_parent_ids.get((student_id, email))
        if parent_id is None:
            status = get_delivery_status(
                email_status=invitation["outgoing_email__status"],
                is_over_limit=invitation["outgoing_email"] in over_limit_ids,
                expires_at=invitation["invite_code__expires_at"],
            )
        elif parent_id in consented_ids[student_id]:
            status = InvitationStatus.CONSENTED
        else:
            status = InvitationStatus.JOINED
        rows.append(InvitationRow(invitation["id"], student_id, names[student_id], email, status))
    return sorted(rows, key=lambda row: (build_sort_key(row.student_name), row.email, row.id))
