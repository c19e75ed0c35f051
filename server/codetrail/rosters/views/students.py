from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.rosters.services.students import (
    add_paper_consent,
    archive_student,
    remove_paper_consent,
    restore_student,
)
from codetrail.students.models import Student
from codetrail.students.serializers.students import (
    PaperConsentInputSerializer,
)


class StudentArchiveView(APIView):
    @extend_schema(operation_id="archive_student", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        archive_student(student=get_object_or_404(Student, id=student_id))
        return Response(status=204)

    @extend_schema(operation_id="restore_student", responses={204: None})
    def delete(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        restore_student(student=get_object_or_404(Student, id=student_id))
        return Response(status=204)


class PaperConsentView(APIView):
    @extend_schema(
        operation_id="add_paper_consent", request=PaperConsentInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        add_paper_consent(student=student, **validate_body(request, PaperConsentInputSerializer))
        return Response(status=204)

    @extend_schema(operation_id="remove_paper_consent", responses={204: None})
    def delete(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        remove_paper_consent(student=get_object_or_404(Student, id=student_id))
        return Response(status=204)
