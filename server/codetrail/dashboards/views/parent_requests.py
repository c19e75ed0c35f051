from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.pagination import PageQuerySerializer
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.parent_requests import get_parent_requests
from codetrail.dashboards.serializers.parent_requests import ParentRequestsSerializer


class ParentRequestsView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="get_parent_requests",
        parameters=[PageQuerySerializer],
        responses=ParentRequestsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, PageQuerySerializer)
        requests = get_parent_requests(staff=request.user, **query)
        return Response(ParentRequestsSerializer(requests).data)
