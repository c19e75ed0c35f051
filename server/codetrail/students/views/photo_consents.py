from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsParent
from codetrail.core.validation import validate_body
from codetrail.students.selectors.guardians import get_child
from codetrail.students.serializers.photo_consents import PhotoConsentInputSerializer
from codetrail.students.serializers.students import ChildSerializer
from codetrail.students.services.photo_consents import answer_photo_consent


class PhotoConsentView(APIView):
    permission_classes = [IsParent]

    @extend_schema(
        operation_id="answer_photo_consent",
        request=PhotoConsentInputSerializer,
        responses=ChildSerializer,
    )
    def put(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        link = get_object_or_404(request.user.guardian_links, student_id=student_id)
        answer_photo_consent(link=link, **validate_body(request, PhotoConsentInputSerializer))
        return Response(ChildSerializer(get_child(parent=request.user, student_id=student_id)).data)
