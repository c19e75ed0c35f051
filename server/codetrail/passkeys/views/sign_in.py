from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from codetrail.accounts.serializers.sign_in import SessionSerializer
from codetrail.accounts.throttles import SignInThrottle
from codetrail.core.validation import validate_body
from codetrail.core.views import PublicAPIView
from codetrail.passkeys.serializers import (
    PasskeyAssertionSerializer,
    PasskeySignInOptionsSerializer,
)
from codetrail.passkeys.services.sign_in import create_sign_in_options, verify_passkey


class SignInOptionsView(PublicAPIView):
    throttle_classes = [SignInThrottle]

    @extend_schema(
        operation_id="create_passkey_sign_in_options",
        request=None,
        responses=PasskeySignInOptionsSerializer,
    )
    def post(self, request: Request) -> Response:
        return Response(PasskeySignInOptionsSerializer(create_sign_in_options()).data)


class PasskeyVerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verify_passkey",
        request=PasskeyAssertionSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        token = verify_passkey(credential=validate_body(request, PasskeyAssertionSerializer))
        return Response(SessionSerializer({"token": token}).data)
