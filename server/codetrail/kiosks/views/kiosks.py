from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.kiosks.models import Kiosk
from codetrail.kiosks.serializers.kiosks import (
    KioskEditSerializer,
    KioskInputSerializer,
    KioskSerializer,
    KioskTokenSerializer,
)
from codetrail.kiosks.services.kiosks import create_kiosk, rename_kiosk, resume_kiosk, revoke_kiosk


class KioskListView(APIView):
    @extend_schema(operation_id="list_kiosks", responses=KioskSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        kiosks = request.user.get_academy().kiosks.order_by("created_at", "id")
        return Response(KioskSerializer(kiosks, many=True).data)

    @extend_schema(
        operation_id="create_kiosk",
        request=KioskInputSerializer,
        responses={201: KioskTokenSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Turn the calling device into a kiosk. This ends the caller's session."""
        token = create_kiosk(session=request.auth, **validate_body(request, KioskInputSerializer))
        return Response(KioskTokenSerializer({"token": token}).data, status=201)


class KioskView(APIView):
    @extend_schema(operation_id="get_kiosk", responses=KioskSerializer)
    def get(self, request: AuthenticatedRequest, kiosk_id: UUID) -> Response:
        return Response(KioskSerializer(get_object_or_404(Kiosk, id=kiosk_id)).data)

    @extend_schema(
        operation_id="rename_kiosk", request=KioskEditSerializer, responses=KioskSerializer
    )
    def put(self, request: AuthenticatedRequest, kiosk_id: UUID) -> Response:
        kiosk = rename_kiosk(kiosk_id=kiosk_id, **validate_body(request, KioskEditSerializer))
        return Response(KioskSerializer(kiosk).data)

    @extend_schema(operation_id="revoke_kiosk", responses={204: None})
    def delete(self, request: AuthenticatedRequest, kiosk_id: UUID) -> Response:
        revoke_kiosk(kiosk_id=kiosk_id)
        return Response(status=204)


class KioskPauseView(APIView):
    @extend_schema(operation_id="resume_kiosk", responses={204: None})
    def delete(self, request: AuthenticatedRequest, kiosk_id: UUID) -> Response:
        resume_kiosk(kiosk_id=kiosk_id)
        return Response(status=204)
