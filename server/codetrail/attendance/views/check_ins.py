"""Arrive and Leave for one student."""

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.selectors.default_lessons import (
    get_arrival_lesson_id,
    get_departure_lesson_id,
)
from codetrail.attendance.selectors.records import get_student_record
from codetrail.attendance.serializers.check_ins import (
    AttendanceRecordSerializer,
    CheckInInputSerializer,
)
from codetrail.attendance.services.check_ins import record_arrivals, record_departures
from codetrail.core.validation import validate_body


class ArrivalView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="record_arrival",
        request=CheckInInputSerializer,
        responses=AttendanceRecordSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Record the arrival at the server's time. A second arrival is ignored."""
        data = validate_body(request, CheckInInputSerializer)
        student_id = data["student_id"]
        lesson_id = data.get("lesson_id") or get_arrival_lesson_id(
            student_id=student_id, today=request.user.get_academy().get_today()
        )
        record_arrivals(lesson_id=lesson_id, student_ids=[student_id], user=request.user)
        _, record = get_student_record(lesson_id=lesson_id, student_id=student_id)
        return Response(AttendanceRecordSerializer(record).data)


class DepartureView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="record_departure",
        request=CheckInInputSerializer,
        responses=AttendanceRecordSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Record the departure at the server's time. A second departure is ignored."""
        data = validate_body(request, CheckInInputSerializer)
        student_id = data["student_id"]
        lesson_id = data.get("lesson_id") or get_departure_lesson_id(
            student_id=student_id, today=request.user.get_academy().get_today()
        )
        record_departures(lesson_id=lesson_id, student_ids=[student_id], user=request.user)
        _, record = get_student_record(lesson_id=lesson_id, student_id=student_id)
        return Response(AttendanceRecordSerializer(record).data)
