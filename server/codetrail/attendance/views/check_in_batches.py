"""Arrive, Leave and Undo for several students. Each response lists the records that changed."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.serializers.check_ins import (
    ArrivalBatchInputSerializer,
    AttendanceRecordSerializer,
    StudentBatchInputSerializer,
)
from codetrail.attendance.services.check_ins import (
    record_arrivals,
    record_departures,
    undo_arrivals,
    undo_departures,
)
from codetrail.core.validation import validate_body


class ArrivalBatchView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="record_arrivals",
        request=ArrivalBatchInputSerializer,
        responses=AttendanceRecordSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest, lesson_id: UUID) -> Response:
        data = validate_body(request, ArrivalBatchInputSerializer)
        records = record_arrivals(lesson_id=lesson_id, user=request.user, **data)
        return Response(AttendanceRecordSerializer(records, many=True).data)


class DepartureBatchView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="record_departures",
        request=StudentBatchInputSerializer,
        responses=AttendanceRecordSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest, lesson_id: UUID) -> Response:
        data = validate_body(request, StudentBatchInputSerializer)
        records = record_departures(lesson_id=lesson_id, user=request.user, **data)
        return Response(AttendanceRecordSerializer(records, many=True).data)


class ArrivalUndoView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="undo_arrivals",
        request=StudentBatchInputSerializer,
        responses=AttendanceRecordSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest, lesson_id: UUID) -> Response:
        data = validate_body(request, StudentBatchInputSerializer)
        records = undo_arrivals(lesson_id=lesson_id, user=request.user, **data)
        return Response(AttendanceRecordSerializer(records, many=True).data)


class DepartureUndoView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="undo_departures",
        request=StudentBatchInputSerializer,
        responses=AttendanceRecordSerializer(many=True),
    )
    def post(self, request: AuthenticatedRequest, lesson_id: UUID) -> Response:
        data = validate_body(request, StudentBatchInputSerializer)
        records = undo_departures(lesson_id=lesson_id, user=request.user, **data)
        return Response(AttendanceRecordSerializer(records, many=True).data)
