from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.attendance.selectors.months import get_attendance_month
from codetrail.attendance.serializers.days import AttendanceMonthSerializer
from codetrail.attendance.views.month_query import get_requested_month
from codetrail.core.months import MonthQuerySerializer
from codetrail.students.models import Student


class AttendanceMonthView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="get_attendance_month",
        parameters=[MonthQuerySerializer],
        responses=AttendanceMonthSerializer,
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student.objects.only("id"), id=student_id)
        attendance_month = get_attendance_month(
            student_id=student.id, month=get_requested_month(request), viewer=request.user
        )
        return Response(AttendanceMonthSerializer(attendance_month).data)
