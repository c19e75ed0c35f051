from dataclasses import asdict
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.students.models import InviteCode, Student
from codetrail.students.serializers.invite_codes import (
    InviteCodeInputSerializer,
    InviteCodeRedemptionSerializer,
    InviteCodeSerializer,
)
from codetrail.students.serializers.students import LinkedChildSerializer
from codetrail.students.services.invite_codes import create_invite_code, revoke_invite_code
from codetrail.students.services.redemption import redeem_invite_code


class InviteCodeListView(APIView):
    @extend_schema(
        operation_id="create_invite_code",
        request=InviteCodeInputSerializer,
        responses={201: InviteCodeSerializer},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, InviteCodeInputSerializer)
        invite_code = create_invite_code(invite_code_id=data["id"], student=student)
        return Response(InviteCodeSerializer(invite_code).data, status=201)


class InviteCodeView(APIView):
    @extend_schema(operation_id="revoke_invite_code", responses={204: None})
    def delete(self, request: AuthenticatedRequest, invite_code_id: UUID) -> Response:
        invite_code = get_object_or_404(InviteCode, id=invite_code_id, used_by=None)
        revoke_invite_code(invite_code=invite_code)
        return Response(status=204)


class InviteCodeRedemptionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="redeem_invite_code",
        request=InviteCodeRedemptionSerializer,
        responses=LinkedChildSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, InviteCodeRedemptionSerializer)
        child, academy = redeem_invite_code(user=request.user, **data)
        return Response(LinkedChildSerializer({**asdict(child), "academy": academy}).data)
