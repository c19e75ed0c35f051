from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.core.months import MonthQuerySerializer
from codetrail.core.validation import validate_query
from codetrail.dashboards.selectors.monthly_report import get_monthly_report
from codetrail.dashboards.serializers.monthly_report import MonthlyReportSerializer
from codetrail.students.models import Student


class MonthlyReportView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="get_monthly_report",
        parameters=[MonthQuerySerializer],
        responses=MonthlyReportSerializer,
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        current_month = request.user.get_academy().get_today().replace(day=1)
        month = validate_query(request, MonthQuerySerializer).get("month", current_month)
        report = get_monthly_report(student=student, month=month)
        return Response(MonthlyReportSerializer(report).data)
