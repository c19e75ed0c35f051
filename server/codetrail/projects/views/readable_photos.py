from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember
from codetrail.core.validation import validate_body
from codetrail.files.serializers import PhotoIdListSerializer
from codetrail.projects.models import ProjectPhoto


class ReadablePhotoListView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(
        operation_id="filter_readable_photos",
        request=PhotoIdListSerializer,
        responses=PhotoIdListSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Return those of `photo_ids` that the caller may read. The app deletes the others."""
        photo_ids = validate_body(request, PhotoIdListSerializer)["photo_ids"]
        readable_ids = ProjectPhoto.objects.filter(id__in=photo_ids).values_list("id", flat=True)
        return Response(PhotoIdListSerializer({"photo_ids": readable_ids}).data)
