from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.academies import AcademySerializer
from codetrail.core.validation import validate_body
from codetrail.rosters.selectors.staff import (
    get_staff_directory,
    get_staff_invitation_row,
    list_received_invitations,
)
from codetrail.rosters.serializers.staff import (
    ReceivedInvitationSerializer,
    StaffDirectorySerializer,
    StaffInvitationInputSerializer,
    StaffInvitationSerializer,
)
from codetrail.rosters.services.staff_invitations import (
    accept_invitation,
    decline_invitation,
    invite_staff_member,
    resend_invitation,
    revoke_invitation,
)


class StaffListView(APIView):
    @extend_schema(operation_id="get_staff_directory", responses=StaffDirectorySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        directory = get_staff_directory(academy=request.user.get_academy())
        return Response(StaffDirectorySerializer(directory).data)


class InvitationListView(APIView):
    @extend_schema(
        operation_id="invite_staff_member",
        request=StaffInvitationInputSerializer,
        responses={201: StaffInvitationSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, StaffInvitationInputSerializer)
        invitation = invite_staff_member(academy=request.user.get_academy(), **data)
        row = get_staff_invitation_row(invitation=invitation)
        return Response(StaffInvitationSerializer(row).data, status=201)


class InvitationView(APIView):
    @extend_schema(operation_id="revoke_staff_invitation", responses={204: None})
    def delete(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        revoke_invitation(academy=request.user.get_academy(), invitation_id=invitation_id)
        return Response(status=204)


class InvitationResendView(APIView):
    @extend_schema(operation_id="resend_staff_invitation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        resend_invitation(academy=request.user.get_academy(), invitation_id=invitation_id)
        return Response(status=204)


class ReceivedInvitationListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="list_received_invitations", responses=ReceivedInvitationSerializer(many=True)
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        invitations = list_received_invitations(user=request.user)
        return Response(ReceivedInvitationSerializer(invitations, many=True).data)


class InvitationAcceptView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="accept_staff_invitation", request=None, responses=AcademySerializer
    )
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        academy = accept_invitation(user=request.user, invitation_id=invitation_id)
        return Response(AcademySerializer(academy).data)


class InvitationDeclineView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="decline_staff_invitation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, invitation_id: UUID) -> Response:
        decline_invitation(user=request.user, invitation_id=invitation_id)
        return Response(status=204)
