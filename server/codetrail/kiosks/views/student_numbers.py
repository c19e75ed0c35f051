from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsStaff
from codetrail.core.validation import validate_body
from codetrail.kiosks.serializers.student_numbers import (
    StudentNumberReplacementSerializer,
    StudentNumberSerializer,
)
from codetrail.kiosks.services.student_numbers import replace_student_number
from codetrail.students.models import Student


class StudentNumberView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(
        operation_id="replace_student_number",
        request=StudentNumberReplacementSerializer,
        responses=StudentNumberSerializer,
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        data = validate_body(request, StudentNumberReplacementSerializer)
        number = replace_student_number(student=student, **data)
        return Response(StudentNumberSerializer({"number": number}).data)
