from dataclasses import dataclass

from django.db.models import QuerySet
from django.db.models.functions import Lower
from django.utils import timezone

from codetrail.accounts.models import STAFF_ROLES, Academy, StaffInvitation, User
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


def list_received_invitations(*, user: User) -> list[StaffInvitation]:
    invitations = StaffInvitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
    # `user` is not yet a member of the academies whose names this reads.
    with bypass_row_security():
        return list(invitations.select_related("academy").order_by("-expires_at"))
