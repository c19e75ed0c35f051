from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from codetrail.accounts.models import STAFF_ROLES, Academy, StaffInvitation, User
from codetrail.core.row_security import bypass_row_security
from codetrail.notifications.email_scheduling import get_over_limit_email_ids
from codetrail.rosters.selectors.invitation_statuses import InvitationStatus, get_delivery_status
from codetrail.students.name_search import build_sort_key


@dataclass(frozen=True)
class StaffInvitationRow:
    invitation: StaffInvitation
    status: InvitationStatus


@dataclass(frozen=True)
class StaffDirectory:
    members: list[User]
    invitations: list[StaffInvitationRow]


def get_staff_directory(*, academy: Academy) -> StaffDirectory:
    members = academy.users.filter(role__in=STAFF_ROLES)
    rows = _list_rows(academy.staff_invitations.order_by("id"), academy_id=academy.id)
    return StaffDirectory(
        members=sorted(
            members,
            key=lambda user: (not user.is_active, build_sort_key(user.display_name), user.id),
        ),
        invitations=sorted(rows, key=lambda row: build_sort_key(row.invitation.display_name)),
    )


def get_staff_invitation_row(*, invitation: StaffInvitation) -> StaffInvitationRow:
    invitations = StaffInvitation.objects.filter(id=invitation.id)
    return _list_rows(invitations, academy_id=invitation.academy_id)[0]


def list_received_invitations(*, user: User) -> list[StaffInvitation]:
    invitations = StaffInvitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
    # `user` is not yet a member of the academies whose names this reads.
    with bypass_row_security():
        return list(invitations.select_related("academy").order_by("-expires_at"))


def _list_rows(
    invitations: QuerySet[StaffInvitation], *, academy_id: UUID
) -> list[StaffInvitationRow]:
    over_limit_ids = get_over_limit_email_ids(academy_id=academy_id)
    rows = []
    for invitation in invitations.annotate(
        email_id=F("outgoing_email"), email_status=F("outgoing_email__status")
    ):
        status = get_delivery_status(
            email_status=invitation.email_status,
            is_over_limit=invitation.email_id in over_limit_ids,
            expires_at=invitation.expires_at,
        )
        rows.append(StaffInvitationRow(invitation, status))
    return rows
