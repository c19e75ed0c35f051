from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.sign_in import EmailCodeVerificationSerializer
from codetrail.administration.serializers.credentials import OtherSessionsQuerySerializer
from codetrail.administration.services.email_change import change_email
from codetrail.administration.services.other_sessions import delete_other_sessions
from codetrail.core.validation import validate_body, validate_query


class OtherSessionsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="delete_other_sessions",
        parameters=[OtherSessionsQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, OtherSessionsQuerySerializer)
        delete_other_sessions(session=request.auth, **query)
        return Response(status=204)


class EmailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="change_email", request=EmailCodeVerificationSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Request `code` for the new address with the purpose `email_change`."""
        values = validate_body(request, EmailCodeVerificationSerializer)
        restore_url = request.build_absolute_uri(reverse("email-restore"))
        change_email(user=request.user, restore_url=restore_url, **values)
        return Response(status=204)
