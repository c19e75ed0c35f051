from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from codetrail.accounts.events import (
    emit_academy_changed,
    emit_sessions_ended,
)
from codetrail.accounts.models import STAFF_ROLES, Academy, Role, User
from codetrail.accounts.services.staff import check_other_admin_exists
from codetrail.core.deletion import delete_rows
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.services.release import cancel_teacher_meetings


@transaction.atomic
def update_staff_member(
    *, academy: Academy, user_id: UUID, role: str | None = None, is_active: bool | None = None
) -> User:
    """Change the member's `role`, `is_active` or both. None leaves a value unchanged."""
    member = get_object_or_404(academy.users.filter(role__in=STAFF_ROLES), id=user_id)
    if member.role == Role.ADMIN and (role == Role.TEACHER or is_active is False):
        check_other_admin_exists(user=member)
    if role is not None:
        member.role = role
        member.save(update_fields=["role"])
    if is_active is False:
        cancel_teacher_meetings(teacher=member)
        _end_sessions(member)
    if is_active is not None:
        member.is_active = is_active
        member.save(update_fields=["is_active"])
    emit_academy_changed(academy_id=academy.id)
    return member


def _end_sessions(member: User) -> None:
    emit_sessions_ended(user_ids=[member.id])
    # Deleting the sessions keeps a later reactivation from making them valid again.
    with bypass_row_security():
        delete_rows(member.session_tokens.all())
