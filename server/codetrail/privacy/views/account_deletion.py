from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_body
from codetrail.privacy.serializers.deletion import DeletionConfirmationSerializer
from codetrail.privacy.services.academy_deletion import delete_academy
from codetrail.privacy.services.deletion import delete_own_account


class AccountDeletionView(APIView):
    # A parent's account is deleted through a deletion request.
    permission_classes = [IsAuthenticated, ~IsParent]
    is_exclusive = True

    @extend_schema(
        operation_id="delete_account", request=DeletionConfirmationSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, DeletionConfirmationSerializer)
        delete_own_account(user=request.user, **data)
        return Response(status=204)


class AcademyDeletionView(APIView):
    is_exclusive = True

    @extend_schema(
        operation_id="delete_academy", request=DeletionConfirmationSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, DeletionConfirmationSerializer)
        delete_academy(admin=request.user, **data)
        return Response(status=204)
