"""Arrive and Leave for one student."""

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.serializers.check_ins import (
    AttendanceRecordSerializer,
    CheckInInputSerializer,
)
from codetrail.attendance.services.single_check_ins import record_arrival, record_departure
from codetrail.core.validation import validate_body


class ArrivalView(APIView):
    permission_classes = [IsStaff]
    reuses_query_plans = True

    @extend_schema(
        operation_id="record_arrival",
        request=CheckInInputSerializer,
        responses=AttendanceRecordSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Record the arrival at the server's time. A second arrival is ignored."""
        data = validate_body(request, CheckInInputSerializer)
        record = record_arrival(user=request.user, **data)
        return Response(AttendanceRecordSerializer(record).data)


class DepartureView(APIView):
    permission_classes = [IsStaff]
    reuses_query_plans = True

    @extend_schema(
        operation_id="record_departure",
        request=CheckInInputSerializer,
        responses=AttendanceRecordSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Record the departure at the server's time. A second departure is ignored."""
        data = validate_body(request, CheckInInputSerializer)
        record = record_departure(user=request.user, **data)
        return Response(AttendanceRecordSerializer(record).data)
