"""Orders the writes of an academy against the deletions of its students and accounts."""

from uuid import UUID

from django.db import connection

from codetrail.accounts.models import User
from codetrail.accounts.services.sessions import hash_token
from codetrail.core.advisory_locks import acquire_shared_transaction_lock, acquire_transaction_lock
from codetrail.core.row_security import bypass_row_security

# The academy's other writes queue behind an exclusive request, also while that request waits.
EXCLUSIVE_LOCK_TIMEOUT = "1500ms"


def acquire_session_write_lock(*, token: str, is_exclusive: bool) -> None:
    users = User.objects.filter(session_tokens__token_hash=hash_token(token))
    with bypass_row_security(savepoint=False):
        user = users.only("academy").first()
    if user is not None:
        acquire_write_lock(user=user, is_exclusive=is_exclusive)


def acquire_write_lock(*, user: User, is_exclusive: bool) -> None:
    """Lock the academy of `user`, or the account if it has none, until the transaction ends."""
    lock_name = get_write_lock_name(user.academy_id or user.id)
    if is_exclusive:
        with connection.cursor() as cursor:
            cursor.execute("SELECT set_config('lock_timeout', %s, true)", [EXCLUSIVE_LOCK_TIMEOUT])
        acquire_transaction_lock(lock_name)
    else:
        acquire_shared_transaction_lock(lock_name)


def get_write_lock_name(scope_id: UUID) -> str:
    return f"writes:{scope_id}"
