"""Signed tokens that let the viewer, which sends no session token, fetch one file."""

from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

from codetrail.core.errors import NotFoundError

TOKEN_LIFETIME = timedelta(minutes=5)
TOKEN_SALT = "attachment-link"


def create_link_token(*, file_id: UUID) -> str:
    return TimestampSigner(salt=TOKEN_SALT).sign(str(file_id))


def get_linked_file_id(*, token: str) -> UUID:
    try:
        return UUID(TimestampSigner(salt=TOKEN_SALT).unsign(token, max_age=TOKEN_LIFETIME))
    except BadSignature as error:
        raise NotFoundError("This link has expired. Open the file again in Codetrail.") from error
