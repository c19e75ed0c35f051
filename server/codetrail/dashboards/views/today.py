from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.today import get_today_dashboard
from codetrail.dashboards.selectors.unscheduled_students import search_unscheduled_students
from codetrail.dashboards.serializers.today import (
    TodaySerializer,
    UnscheduledStudentQuerySerializer,
    UnscheduledStudentSerializer,
)


class TodayView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="get_today", responses=TodaySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(TodaySerializer(get_today_dashboard(staff=request.user)).data)


class UnscheduledStudentListView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="search_unscheduled_students",
        parameters=[UnscheduledStudentQuerySerializer],
        responses=UnscheduledStudentSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the first 100 matching students who have no lesson today."""
        query = validate_query(request, UnscheduledStudentQuerySerializer)
        students = search_unscheduled_students(academy=request.user.get_academy(), **query)
        return Response(UnscheduledStudentSerializer(students, many=True).data)
