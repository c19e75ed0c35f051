from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from codetrail.accounts.models import SessionToken, User
from codetrail.accounts.services.sessions import authenticate_session


class AuthenticatedRequest(Request):
    """Type of the request in a view that requires a session."""

    user: User
    auth: SessionToken


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = authenticate_session(token=key)
        if session is None:
            raise AuthenticationFailed
        if session.user.academy is not None:
            # Serializers format timestamps with the active time zone's UTC offset.
            timezone.activate(session.user.academy.get_zone())
        return session.user, session
