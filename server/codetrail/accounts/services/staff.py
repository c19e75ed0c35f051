from codetrail.accounts.errors import LastAdminError
from codetrail.accounts.models import Academy, Role, User
from codetrail.core.row_security import bypass_row_security


@bypass_row_security()
def check_other_admin_exists(*, user: User) -> None:
    """Raise LastAdminError unless the academy has an active admin other than `user`."""
    # Lock the academy so that two admins cannot remove each other concurrently.
    academy = Academy.objects.select_for_update(no_key=True).get(id=user.get_academy().id)
    if not academy.users.filter(role=Role.ADMIN, is_active=True).exclude(id=user.id).exists():
        raise LastAdminError
