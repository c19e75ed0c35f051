"""Signed tokens that let the viewer, which sends no session token, fetch one file."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import SessionToken, User
from codetrail.accounts.services.sessions import set_row_security_user
from codetrail.core.errors import NotFoundError
from codetrail.core.row_security import bypass_row_security

TOKEN_LIFETIME = timedelta(minutes=5)


class LinkKind(StrEnum):
    """The signature's salt, which makes a token valid on only one route."""

    ATTACHMENT = "attachment"
    EXPORT = "export"


class ExpiredLinkError(NotFoundError):
    message = _("This link has expired. Open the file again in Codetrail.")


@dataclass(frozen=True)
class SignedLink:
    user: User
    resource_id: UUID


def create_link_token(*, kind: LinkKind, resource_id: UUID, session: SessionToken) -> str:
    return TimestampSigner(salt=kind).sign(f"{resource_id}.{session.id}")


def authenticate_link(*, kind: LinkKind, token: str) -> SignedLink:
    """Set the user of the session that requested `token` as the row security context."""
    try:
        signed_ids = TimestampSigner(salt=kind).unsign(token, max_age=TOKEN_LIFETIME)
    except BadSignature as error:
        raise ExpiredLinkError from error
    resource_id, session_id = signed_ids.split(".")
    sessions = SessionToken.objects.filter_valid().select_related("user__academy")
    with bypass_row_security():
        session = sessions.filter(id=session_id).first()
    if session is None:
        raise ExpiredLinkError
    set_row_security_user(session.user)
    return SignedLink(user=session.user, resource_id=UUID(resource_id))
