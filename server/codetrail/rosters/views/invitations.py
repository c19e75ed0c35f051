from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body, validate_query
from codetrail.rosters.models import GuardianInvitation
from codetrail.rosters.selectors.invitation_groups import get_invitation_page
from codetrail.rosters.serializers.invitations import (
    GroupInvitationInputSerializer,
    GroupInvitationResultSerializer,
    GuardianInvitationInputSerializer,
    GuardianInvitationPageSerializer,
    InvitationPageQuerySerializer,
)
from codetrail.rosters.services.invitations import (
    invite_group,
    invite_guardian,
    revoke_invitation,
    send_invitation,
)
from codetrail.students.models import Student


class InvitationListView(APIView):
    @extend_schema(
        operation_id="list_guardian_invitations",
        parameters=[InvitationPageQuerySerializer],
        responses=GuardianInvitationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, InvitationPageQuerySerializer)
        page = get_invitation_page(academy=request.user.get_academy(), **query)
        return Response(GuardianInvitationPageSerializer(page).data)

    @extend_schema(
        operation_id="invite_guardian_group",
        request=GroupInvitationInputSerializer,
        responses=GroupInvitationResultSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, GroupInvitationInputSerializer)
        result = invite_group(academy=request.user.get_academy(), **data)
        return Response(GroupInvitationResultSerializer(result).data)


class StudentInvitationListView(APIView):
    @extend_schema(
        operation_id="invite_guardian",
        request=GuardianInvitationInputSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, GuardianInvitationInputSerializer)
        invite_guardian(student=student, **data)
        return Response(status=204)


class InvitationView(APIView):
    @extend_schema(operation_id="revoke_guardian_invitation", responses={204: None})
    def delete(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        revoke_invitation(invitation=get_object_or_404(GuardianInvitation, id=invitation_id))
        return Response(status=204)


class InvitationSendView(APIView):
    @extend_schema(operation_id="send_guardian_invitation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        send_invitation(invitation=get_object_or_404(GuardianInvitation, id=invitation_id))
        return Response(status=204)
