from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.attendance.selectors.absence_reports import get_absence_overview
from codetrail.attendance.serializers.absence_reports import (
    AbsenceOverviewSerializer,
    AbsenceReportInputSerializer,
)
from codetrail.attendance.services.absence_reports import (
    create_absence_reports,
    withdraw_absence_report,
)
from codetrail.core.validation import validate_body
from codetrail.students.models import Student


class AbsenceReportListView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="get_absence_overview", responses=AbsenceOverviewSerializer)
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        overview = get_absence_overview(parent=request.user, student_id=student.id)
        return Response(AbsenceOverviewSerializer(overview).data)

    @extend_schema(
        operation_id="create_absence_reports",
        request=AbsenceReportInputSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, AbsenceReportInputSerializer)
        create_absence_reports(parent=request.user, student=student, **data)
        return Response(status=204)


class AbsenceReportView(APIView):
    permission_classes = [IsParent]

    @extend_schema(operation_id="withdraw_absence_report", responses={204: None})
    def delete(self, request: AuthenticatedRequest, report_id: UUID) -> Response:
        withdraw_absence_report(parent=request.user, report_id=report_id)
        return Response(status=204)
