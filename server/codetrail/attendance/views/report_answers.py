from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.attendance.serializers.absence_reports import LessonBatchInputSerializer
from codetrail.attendance.services.absence_reports import decline_absence_reports
from codetrail.attendance.services.excuses import excuse_lessons, undo_excuses
from codetrail.core.validation import validate_body
from codetrail.students.models import Student


class ExcuseBatchView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="excuse_lessons", request=LessonBatchInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, LessonBatchInputSerializer)
        excuse_lessons(student_id=student.id, user=request.user, **data)
        return Response(status=204)


class ExcuseUndoView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="undo_excuses", request=LessonBatchInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, LessonBatchInputSerializer)
        undo_excuses(student_id=student.id, user=request.user, **data)
        return Response(status=204)


class ReportDeclineView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="decline_absence_reports",
        request=LessonBatchInputSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, LessonBatchInputSerializer)
        decline_absence_reports(student=student, **data)
        return Response(status=204)
