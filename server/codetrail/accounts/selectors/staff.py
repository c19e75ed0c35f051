from uuid import UUID

from codetrail.accounts.models import STAFF_ROLES, Role, User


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
