from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.sign_in import (
    EmailCodeRequestSerializer,
    EmailCodeVerificationSerializer,
    SessionSerializer,
)
from codetrail.accounts.services.email_codes import request_email_code, verify_email_code
from codetrail.accounts.services.sessions import delete_session
from codetrail.accounts.throttles import SignInThrottle
from codetrail.core.validation import validate_body
from codetrail.core.views import PublicAPIView


class EmailCodeRequestView(PublicAPIView):
    throttle_classes = [SignInThrottle]

    @extend_schema(
        operation_id="request_email_code", request=EmailCodeRequestSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        request_email_code(**validate_body(request, EmailCodeRequestSerializer))
        return Response(status=204)


class EmailCodeVerificationView(PublicAPIView):
    @extend_schema(
        operation_id="verify_email_code",
        request=EmailCodeVerificationSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        token = verify_email_code(**validate_body(request, EmailCodeVerificationSerializer))
        return Response(SessionSerializer({"token": token}).data)


class SessionView(APIView):
    permission_classes = [IsAuthenticated]
    # Signing out of an outdated app must also stop its pushes.
    requires_app_version = False

    @extend_schema(operation_id="delete_session", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_session(session=request.auth)
        return Response(status=204)
