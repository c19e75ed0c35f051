from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from codetrail.accounts.errors import LastAdminError
from codetrail.accounts.models import STAFF_ROLES, Academy, Role, User
from codetrail.core.row_security import bypass_row_security


@transaction.atomic
def update_staff_member(
    *, academy: Academy, user_id: UUID, role: str | None = None, is_active: bool | None = None
) -> User:
    """Change the member's `role`, `is_active` or both. Deactivation ends every session."""
    member = get_object_or_404(academy.users.filter(role__in=STAFF_ROLES), id=user_id)
    if role == Role.TEACHER or is_active is False:
        check_other_admin_exists(user=member)
    if role is not None:
        member.role = role
        member.save(update_fields=["role"])
    if is_active is not None:
        member.is_active = is_active
        member.save(update_fields=["is_active"])
    if not member.is_active:
        with bypass_row_security():
            member.session_tokens.all().delete()
    return member


@bypass_row_security()
def check_other_admin_exists(*, user: User) -> None:
    """Raise LastAdminError unless the academy has an active admin other than `user`."""
    # Lock the academy so that two admins cannot remove each other concurrently.
    academy = Academy.objects.select_for_update(no_key=True).get(id=user.get_academy().id)
    if not academy.users.filter(role=Role.ADMIN, is_active=True).exclude(id=user.id).exists():
        raise LastAdminError
