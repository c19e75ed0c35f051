from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.serializers.staff import StaffMemberInputSerializer, StaffMemberSerializer
from codetrail.administration.services.staff import update_staff_member
from codetrail.core.validation import validate_body


class StaffMemberView(APIView):
    @extend_schema(
        operation_id="update_staff_member",
        request=StaffMemberInputSerializer,
        responses=StaffMemberSerializer,
    )
    def patch(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        data = validate_body(request, StaffMemberInputSerializer)
        member = update_staff_member(academy=request.user.get_academy(), user_id=user_id, **data)
        return Response(StaffMemberSerializer(member).data)
