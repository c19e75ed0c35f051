import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from codetrail.accounts.errors import DeactivatedAccountError
from codetrail.accounts.models import SessionToken, User
from codetrail.core.deletion import delete_rows
from codetrail.core.languages import get_active_language
from codetrail.core.row_security import bypass_row_security, set_row_security_context

# Limits the writes to `last_used_at` to one per session per interval.
LAST_USED_UPDATE_INTERVAL = timedelta(hours=1)


def create_session(*, user: User) -> str:
    """Return a new bearer token for `user`. Only its hash is stored."""
    if not user.is_active:
        raise DeactivatedAccountError
    token = secrets.token_urlsafe(32)
    user.last_login = timezone.now()
    user.language = get_active_language()
    with bypass_row_security():
        SessionToken.objects.create(user=user, token_hash=hash_token(token))
        user.save(update_fields=["last_login", "language"])
    return token


def authenticate_session(*, token: str) -> SessionToken | None:
    """Return the valid session of `token`, and set its user as the row security context."""
    sessions = SessionToken.objects.filter_valid().select_related("user__academy")
    with bypass_row_security(savepoint=False):
        try:
            session = sessions.get(token_hash=hash_token(token))
        except SessionToken.DoesNotExist:
            return None
    set_row_security_user(session.user)
    if timezone.now() - session.last_used_at > LAST_USED_UPDATE_INTERVAL:
        SessionToken.objects.filter(id=session.id).update(last_used_at=timezone.now())
    return session


def set_row_security_user(user: User) -> None:
    set_row_security_context(
        user_id=user.id,
        academy_id=user.academy_id,
        role=user.role,
        local_date=user.academy.get_local_date() if user.academy else None,
    )


def delete_session(*, session: SessionToken) -> None:
    delete_rows(SessionToken.objects.filter(id=session.id))


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
