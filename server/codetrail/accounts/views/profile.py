from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.profile import (
    DisplayNameInputSerializer,
    LanguageInputSerializer,
)
from codetrail.accounts.services.profile import update_display_name, update_language
from codetrail.core.validation import validate_body


class DisplayNameView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="update_display_name",
        request=DisplayNameInputSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        update_display_name(user=request.user, **validate_body(request, DisplayNameInputSerializer))
        return Response(status=204)


class LanguageView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="update_language", request=LanguageInputSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        update_language(user=request.user, **validate_body(request, LanguageInputSerializer))
        return Response(status=204)
