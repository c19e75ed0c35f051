from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.grading_classes import list_grading_classes
from codetrail.dashboards.selectors.grading_selection import find_grading_sheet
from codetrail.dashboards.serializers.grading import (
    GradingPart,
    GradingQuerySerializer,
    GradingSerializer,
)


class GradingView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="get_grading", parameters=[GradingQuerySerializer], responses=GradingSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(request, GradingQuerySerializer)
        part = query.pop("part", None)
        teacher = request.user
        classes = [] if part == GradingPart.SHEET else list_grading_classes(teacher=teacher)
        sheet = (
            None if part == GradingPart.CLASSES else find_grading_sheet(teacher=teacher, **query)
        )
        return Response(GradingSerializer({"classes": classes, "sheet": sheet}).data)
