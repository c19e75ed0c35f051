from django.conf import settings
from django.db import transaction

from codetrail.accounts.errors import AcademyCreationClosedError, AlreadyMemberError
from codetrail.accounts.models import Academy, Role, User
from codetrail.core.row_security import bypass_row_security


@transaction.atomic
def create_academy(
    *, user: User, name: str, timezone: str, admin_name: str, phone_number: str = ""
) -> Academy:
    """Create an academy with `user` as its admin. A retry returns the same academy."""
    user = lock_user(user=user)
    if user.role == Role.ADMIN and user.get_academy().name == name:
        return user.get_academy()
    if user.academy is not None:
        raise AlreadyMemberError
    if not settings.ALLOW_ACADEMY_CREATION:
        raise AcademyCreationClosedError
    user.role = Role.ADMIN
    user.display_name = admin_name
    with bypass_row_security():
        user.academy = Academy.objects.create(
            name=name, timezone=timezone, language=user.language, phone_number=phone_number
        )
        user.save()
    return user.academy


def lock_user(*, user: User) -> User:
    """Reload `user` under a row lock, so that concurrent requests cannot join two academies."""
    with bypass_row_security():
        return User.objects.select_for_update().prefetch_related("academy").get(id=user.id)
