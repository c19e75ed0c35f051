from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.validation import validate_body
from codetrail.students.models import Student
from codetrail.students.serializers.paper_consents import (
    PaperConsentBatchSerializer,
    PaperConsentInputSerializer,
)
from codetrail.students.services.paper_consents import (
    add_paper_consent,
    add_paper_consents,
    remove_paper_consent,
)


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


class PaperConsentListView(APIView):
    @extend_schema(
        operation_id="add_paper_consents",
        request=PaperConsentBatchSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        data = validate_body(request, PaperConsentBatchSerializer)
        add_paper_consents(academy=request.user.get_academy(), **data)
        return Response(status=204)
