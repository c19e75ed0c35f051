from codetrail.accounts.errors import LastAdminError
from codetrail.accounts.models import User
from codetrail.accounts.selectors.academies import lock_academy
from codetrail.accounts.selectors.staff import has_other_admin
from codetrail.core.row_security import bypass_row_security


@bypass_row_security()
def check_other_admin_exists(*, user: User) -> None:
    """Raise LastAdminError unless the academy has an active admin other than `user`."""
    # Lock the academy so that two admins cannot remove each other concurrently.
    academy = lock_academy(academy_id=user.get_academy().id)
    if not has_other_admin(academy_id=academy.id, user=user):
        raise LastAdminError
