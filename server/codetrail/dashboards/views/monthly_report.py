from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.core.months import MonthQuerySerializer, get_requested_month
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
        report = get_monthly_report(
            student=student,
            month=get_requested_month(request),
            today=request.user.get_academy().get_local_date(),
        )
        return Response(MonthlyReportSerializer(report).data)
