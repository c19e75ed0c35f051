"""Signed tokens that let the viewer, which sends no session token, fetch one file."""

from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

from codetrail.accounts.models import SessionToken
from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security, set_row_security_context

TOKEN_LIFETIME = timedelta(minutes=5)
TOKEN_SALT = "file-link"


class ExpiredLinkError(NotFoundError):
    message = "This link has expired. Open the file again in Codetrail."


def create_link_token(*, file_id: UUID, session_id: UUID) -> str:
    return TimestampSigner(salt=TOKEN_SALT).sign(f"{file_id}.{session_id}")


def authenticate_link(*, token: str) -> UUID:
    """Return the file id of `token`, and set its session's user as the row security context."""
    try:
        signed_ids = TimestampSigner(salt=TOKEN_SALT).unsign(token, max_age=TOKEN_LIFETIME)
    except BadSignature as error:
        raise ExpiredLinkError from error
    file_id, session_id = signed_ids.split(".")
    sessions = SessionToken.objects.filter_valid().select_related("user")
    with bypass_row_security():
        session = sessions.filter(id=session_id).first()
    if session is None:
        raise ExpiredLinkError
    user = session.user
    set_row_security_context(user_id=user.id, academy_id=user.academy_id, role=user.role)
    return UUID(file_id)
