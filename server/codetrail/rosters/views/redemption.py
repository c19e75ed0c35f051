from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.rosters.services.redemption import redeem_invite_code
from codetrail.students.serializers.invite_codes import InviteCodeRedemptionSerializer
from codetrail.students.serializers.students import ChildSerializer


class InviteCodeRedemptionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="redeem_invite_code",
        request=InviteCodeRedemptionSerializer,
        responses=ChildSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, InviteCodeRedemptionSerializer)
        child = redeem_invite_code(user=request.user, **data)
        return Response(ChildSerializer(child).data)
