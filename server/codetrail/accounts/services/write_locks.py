"""Orders the writes of an academy against the deletions of its students and accounts."""

from django.db import connection

from codetrail.accounts.models import SessionToken
from codetrail.accounts.services.sessions import hash_session_token
from codetrail.core.row_security import bypass_row_security

# The academy's other writes queue behind an exclusive request, also while that request waits.
EXCLUSIVE_LOCK_TIMEOUT = "1500ms"


def acquire_write_lock(*, token: str, is_exclusive: bool) -> None:
    """Lock the academy of the session `token` until the transaction ends.

    An account without an academy has a lock of its own.
    """
    sessions = SessionToken.objects.filter(token_hash=hash_session_token(token))
    with bypass_row_security():
        owner_ids = sessions.values_list("user__academy_id", "user_id").first()
    if owner_ids is None:
        return
    academy_id, user_id = owner_ids
    lock_name = f"writes:{academy_id or user_id}"
    with connection.cursor() as cursor:
        if is_exclusive:
            cursor.execute("SELECT set_config('lock_timeout', %s, true)", [EXCLUSIVE_LOCK_TIMEOUT])
            cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [lock_name])
        else:
            cursor.execute("SELECT pg_advisory_xact_lock_shared(hashtext(%s))", [lock_name])
