from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.grading_selection import get_grading
from codetrail.dashboards.serializers.grading import GradingQuerySerializer, GradingSerializer


class GradingView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="get_grading", parameters=[GradingQuerySerializer], responses=GradingSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, GradingQuerySerializer)
        return Response(GradingSerializer(get_grading(teacher=request.user, **query)).data)
