from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.display_name import DisplayNameInputSerializer
from codetrail.accounts.services.display_name import update_display_name
from codetrail.core.validation import validate_body
from codetrail.notifications.student_events import emit_account_changed


class DisplayNameView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="update_display_name",
        request=DisplayNameInputSerializer,
        responses={204: None},
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        update_display_name(user=request.user, **validate_body(request, DisplayNameInputSerializer))
        emit_account_changed(user_ids=[request.user.id])
        return Response(status=204)
