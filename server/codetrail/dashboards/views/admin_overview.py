from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.dashboards.selectors.admin_overview import get_admin_overview
from codetrail.dashboards.serializers.admin_overview import AdminOverviewSerializer


class AdminOverviewView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="get_admin_overview", responses=AdminOverviewSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AdminOverviewSerializer(get_admin_overview(user=request.user)).data)
