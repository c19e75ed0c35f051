"""Signed tokens that let the viewer, which sends no session token, fetch one attachment."""

from datetime import timedelta

from django.core.signing import BadSignature, TimestampSigner
from django.shortcuts import get_object_or_404

from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security
from codetrail.notices.models import Attachment

TOKEN_LIFETIME = timedelta(minutes=5)
TOKEN_SALT = "attachment-link"


def create_link_token(*, attachment: Attachment) -> str:
    return TimestampSigner(salt=TOKEN_SALT).sign(str(attachment.id))


def get_linked_attachment(*, token: str) -> Attachment:
    try:
        attachment_id = TimestampSigner(salt=TOKEN_SALT).unsign(token, max_age=TOKEN_LIFETIME)
    except BadSignature as error:
        raise NotFoundError("This link has expired. Open the file again in Codetrail.") from error
    with bypass_row_security():
        return get_object_or_404(Attachment, id=attachment_id)
