from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_body
from codetrail.privacy.serializers.consents import ConsentInputSerializer
from codetrail.privacy.services.consents import unlink_guardian, withdraw_consent
from codetrail.students.models import GuardianLink
from codetrail.students.services.consents import grant_consent


class ConsentView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="grant_consent", request=ConsentInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        link = get_object_or_404(request.user.guardian_links, student_id=student_id)
        grant_consent(link=link, **validate_body(request, ConsentInputSerializer))
        return Response(status=204)

    @extend_schema(operation_id="withdraw_consent", responses={204: None})
    def delete(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        withdraw_consent(link=get_object_or_404(request.user.guardian_links, student_id=student_id))
        return Response(status=204)


class GuardianLinkView(APIView):
    is_exclusive = True

    @extend_schema(operation_id="unlink_guardian", responses={204: None})
    def delete(self, request: AuthenticatedRequest, guardian_link_id: UUID) -> Response:
        unlink_guardian(link=get_object_or_404(GuardianLink, id=guardian_link_id))
        return Response(status=204)
