from django.utils import timezone
from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from codetrail.kiosks.errors import RevokedKioskError
from codetrail.kiosks.models import Kiosk
from codetrail.kiosks.services.tokens import authenticate_kiosk


class KioskRequest(Request):
    """Type of the request in a view that requires a kiosk token."""

    auth: Kiosk


class KioskTokenAuthentication(TokenAuthentication):
    """Sets no user and no row security context, so the policies show a kiosk no row."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[None, Kiosk]:
        kiosk = authenticate_kiosk(token=key)
        if kiosk is None:
            raise RevokedKioskError
        timezone.activate(kiosk.academy.get_zone())
        return None, kiosk


class KioskTokenScheme(TokenScheme):
    """Distinguishes kiosk tokens from session tokens in the OpenAPI file."""

    target_class = "codetrail.kiosks.authentication.KioskTokenAuthentication"
    name = "kioskTokenAuth"
    priority = 1


class IsKiosk(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.auth, Kiosk)
