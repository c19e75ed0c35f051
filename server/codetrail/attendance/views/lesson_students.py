"""Actions on one student of one lesson."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.serializers.check_ins import AttendanceRecordSerializer
from codetrail.attendance.serializers.history import AttendanceRemovalQuerySerializer
from codetrail.attendance.services.alerts import send_missing_alert
from codetrail.attendance.services.corrections import delete_attendance
from codetrail.attendance.services.excuses import excuse_lessons
from codetrail.core.validation import validate_query


class LessonAttendanceView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="delete_attendance",
        parameters=[AttendanceRemovalQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest, lesson_id: UUID, student_id: UUID) -> Response:
        query = validate_query(request, AttendanceRemovalQuerySerializer)
        delete_attendance(lesson_id=lesson_id, student_id=student_id, user=request.user, **query)
        return Response(status=204)


class ExcuseView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="excuse_absence", request=None, responses=AttendanceRecordSerializer
    )
    def post(self, request: AuthenticatedRequest, lesson_id: UUID, student_id: UUID) -> Response:
        [record] = excuse_lessons(student_id=student_id, lesson_ids=[lesson_id], user=request.user)
        return Response(AttendanceRecordSerializer(record).data)


class MissingAlertView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="send_missing_alert", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, lesson_id: UUID, student_id: UUID) -> Response:
        send_missing_alert(lesson_id=lesson_id, student_id=student_id)
        return Response(status=204)
