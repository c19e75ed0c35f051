from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_body
from codetrail.privacy.selectors.deletion_requests import (
    list_academy_requests,
    list_parent_requests,
)
from codetrail.privacy.serializers.deletion import (
    AdminDeletionRequestSerializer,
    DeletionConfirmationSerializer,
    DeletionRejectionSerializer,
    DeletionRequestInputSerializer,
    DeletionRequestSerializer,
)
from codetrail.privacy.services.deletion_decisions import (
    complete_deletion_request,
    reject_deletion_request,
)
from codetrail.privacy.services.deletion_requests import (
    cancel_deletion_request,
    create_deletion_request,
)


class OwnDeletionRequestListView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="list_own_deletion_requests", responses=DeletionRequestSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        deletion_requests = list_parent_requests(parent=request.user)
        return Response(DeletionRequestSerializer(deletion_requests, many=True).data)

    @extend_schema(
        operation_id="create_deletion_request",
        request=DeletionRequestInputSerializer,
        responses={201: DeletionRequestSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, DeletionRequestInputSerializer)
        deletion_request = create_deletion_request(parent=request.user, **data)
        return Response(DeletionRequestSerializer(deletion_request).data, status=201)


class OwnDeletionRequestView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="cancel_deletion_request", responses={204: None})
    def delete(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        deletion_request = get_object_or_404(request.user.deletion_requests, id=request_id)
        cancel_deletion_request(request=deletion_request)
        return Response(status=204)


class DeletionRequestListView(APIView):
    @extend_schema(
        operation_id="list_deletion_requests", responses=AdminDeletionRequestSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        deletion_requests = list_academy_requests(academy=request.user.get_academy())
        return Response(AdminDeletionRequestSerializer(deletion_requests, many=True).data)


class DeletionCompletionView(APIView):
    is_exclusive = True

    @extend_schema(
        operation_id="complete_deletion_request",
        request=DeletionConfirmationSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        data = validate_body(request, DeletionConfirmationSerializer)
        complete_deletion_request(academy=request.user.get_academy(), request_id=request_id, **data)
        return Response(status=204)


class DeletionRejectionView(APIView):
    @extend_schema(
        operation_id="reject_deletion_request",
        request=DeletionRejectionSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        data = validate_body(request, DeletionRejectionSerializer)
        reject_deletion_request(academy=request.user.get_academy(), request_id=request_id, **data)
        return Response(status=204)
