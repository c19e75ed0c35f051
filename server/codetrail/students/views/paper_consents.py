from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.models import Role
from codetrail.accounts.permissions import IsAdmin, IsParent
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
    remove_paper_consent_as_guardian,
)


class IsDeleteRequest(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.method == "DELETE"


class PaperConsentView(APIView):
    permission_classes = [IsAdmin | (IsParent & IsDeleteRequest)]

    @extend_schema(
        operation_id="add_paper_consent", request=PaperConsentInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        student = get_object_or_404(Student, id=student_id)
        add_paper_consent(student=student, **validate_body(request, PaperConsentInputSerializer))
        return Response(status=204)

    @extend_schema(operation_id="remove_paper_consent", responses={204: None})
    def delete(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        if request.user.role == Role.PARENT:
            link = get_object_or_404(request.user.guardian_links, student_id=student_id)
            remove_paper_consent_as_guardian(link=link)
        else:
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
