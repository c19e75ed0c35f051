from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.months import MonthQuerySerializer, get_requested_month
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.academy_month import get_academy_month
from codetrail.dashboards.selectors.month_student_page import get_month_student_page
from codetrail.dashboards.selectors.ungraded_lessons import get_ungraded_lesson_page
from codetrail.dashboards.serializers.academy_month import (
    AcademyMonthSerializer,
    MonthStudentPageSerializer,
    MonthStudentQuerySerializer,
    UngradedLessonPageSerializer,
    UngradedLessonQuerySerializer,
)


class AcademyMonthView(APIView):
    @extend_schema(
        operation_id="get_academy_month",
        parameters=[MonthQuerySerializer],
        responses=AcademyMonthSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        academy_month = get_academy_month(
            academy=request.user.get_academy(), month=get_requested_month(request)
        )
        return Response(AcademyMonthSerializer(academy_month).data)


class MonthStudentListView(APIView):
    @extend_schema(
        operation_id="list_month_students",
        parameters=[MonthQuerySerializer, MonthStudentQuerySerializer],
        responses=MonthStudentPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the students behind one figure of the academy's month."""
        page = get_month_student_page(
            academy=request.user.get_academy(),
            month=get_requested_month(request),
            **validate_query(request, MonthStudentQuerySerializer),
        )
        return Response(MonthStudentPageSerializer(page).data)


class UngradedLessonListView(APIView):
    @extend_schema(
        operation_id="list_ungraded_lessons",
        parameters=[MonthQuerySerializer, UngradedLessonQuerySerializer],
        responses=UngradedLessonPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the ungraded lessons of a month, oldest first."""
        page = get_ungraded_lesson_page(
            academy=request.user.get_academy(),
            month=get_requested_month(request),
            **validate_query(request, UngradedLessonQuerySerializer),
        )
        return Response(UngradedLessonPageSerializer(page).data)
