from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Lower
from django.utils import timezone

from codetrail.accounts.models import STAFF_ROLES, Academy, Role, StaffInvitation, User
from codetrail.core.row_security import bypass_row_security


@dataclass(frozen=True)
class StaffDirectory:
    members: QuerySet[User]
    invitations: QuerySet[StaffInvitation]


def get_staff_directory(*, academy: Academy) -> StaffDirectory:
    members = academy.users.filter(role__in=STAFF_ROLES)
    return StaffDirectory(
        members=members.order_by("-is_active", Lower("display_name"), "id"),
        invitations=academy.staff_invitations.order_by(Lower("display_name"), "id"),
    )


def list_staff_ids(*, academy_id: UUID) -> list[UUID]:
    """Return the ids of the academy's active teachers and admins."""
    staff = User.objects.filter(academy=academy_id, role__in=STAFF_ROLES, is_active=True)
    return list(staff.values_list("id", flat=True))


def list_admin_ids(*, academy_id: UUID) -> list[UUID]:
    """Return the ids of the academy's active admins."""
    admins = User.objects.filter(academy=academy_id, role=Role.ADMIN, is_active=True)
    return list(admins.values_list("id", flat=True))


def has_other_admin(*, academy_id: UUID, user: User) -> bool:
    return any(admin_id != user.id for admin_id in list_admin_ids(academy_id=academy_id))


def list_received_invitations(*, user: User) -> list[StaffInvitation]:
    invitations = StaffInvitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
    # `user` is not yet a member of the academies whose names this reads.
    with bypass_row_security():
        return list(invitations.select_related("academy").order_by("-expires_at"))
