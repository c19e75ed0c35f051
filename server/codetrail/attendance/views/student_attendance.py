from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember, IsStaff
from codetrail.attendance.selectors.history import get_attendance_history
from codetrail.attendance.selectors.months import get_attendance_month
from codetrail.attendance.serializers.check_ins import AttendanceRecordSerializer
from codetrail.attendance.serializers.days import AttendanceMonthSerializer
from codetrail.attendance.serializers.history import (
    AttendanceHistorySerializer,
    AttendanceInputSerializer,
)
from codetrail.attendance.services.corrections import save_attendance
from codetrail.core.months import MonthQuerySerializer, get_requested_month
from codetrail.core.validation import validate_body
from codetrail.students.models import Student
from codetrail.students.selectors.visibility import check_student_visible


class AttendanceMonthView(APIView):
    permission_classes = [IsAcademyMember]
    reuses_query_plans = True

    @extend_schema(
        operation_id="get_attendance_month",
        parameters=[MonthQuerySerializer],
        responses=AttendanceMonthSerializer,
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        attendance_month = get_attendance_month(
            student_id=student_id, month=get_requested_month(request), viewer=request.user
        )
        if not attendance_month.days:
            check_student_visible(student_id=student_id)
        return Response(AttendanceMonthSerializer(attendance_month).data)


class AttendanceHistoryView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="get_attendance_history",
        parameters=[MonthQuerySerializer],
        responses=AttendanceHistorySerializer,
    )
    def get(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        history = get_attendance_history(student=student, month=get_requested_month(request))
        return Response(AttendanceHistorySerializer(history).data)

    @extend_schema(
        operation_id="save_attendance",
        request=AttendanceInputSerializer,
        responses=AttendanceRecordSerializer,
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        """Enter or replace the student's attendance for one class and date."""
        data = validate_body(request, AttendanceInputSerializer)
        record = save_attendance(student_id=student_id, user=request.user, **data)
        return Response(AttendanceRecordSerializer(record).data)
