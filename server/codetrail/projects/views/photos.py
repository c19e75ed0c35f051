from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember, IsStaff, IsStaffOrParentReadOnly
from codetrail.core.validation import validate_body
from codetrail.files.images import MAX_PHOTO_MEGABYTES
from codetrail.files.responses import (
    PHOTO_RESPONSES,
    build_photo_response,
    build_thumbnail_response,
)
from codetrail.files.serializers import PictureSerializer
from codetrail.files.uploads import check_upload_size
from codetrail.projects.models import ProjectPhoto
from codetrail.projects.serializers import PhotoUploadSerializer
from codetrail.projects.services.photos import delete_unattached_photo, upload_photo
from codetrail.students.models import Student


class PhotoUploadView(APIView):
    permission_classes = [IsStaff]
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="upload_photo",
        request=PhotoUploadSerializer,
        responses={201: PictureSerializer},
    )
    def post(self, request: AuthenticatedRequest, student_id: UUID) -> Response:
        """Store a photo. It is deleted after 24 hours unless a project is saved with its id."""
        student = get_object_or_404(Student, id=student_id)
        check_upload_size(request, max_megabytes=MAX_PHOTO_MEGABYTES)
        values = validate_body(request, PhotoUploadSerializer)
        photo = upload_photo(uploader=request.user, student=student, **values)
        return Response(PictureSerializer(photo).data, status=201)


class PhotoView(APIView):
    permission_classes = [IsStaffOrParentReadOnly]

    @extend_schema(operation_id="download_photo", responses=PHOTO_RESPONSES)
    def get(self, request: AuthenticatedRequest, photo_id: UUID) -> HttpResponse:
        return build_photo_response(get_object_or_404(ProjectPhoto, id=photo_id))

    @extend_schema(operation_id="delete_unattached_photo", responses={204: None})
    def delete(self, request: AuthenticatedRequest, photo_id: UUID) -> Response:
        """Delete an upload of the caller that belongs to no project."""
        delete_unattached_photo(uploader=request.user, photo_id=photo_id)
        return Response(status=204)


class ThumbnailView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="download_thumbnail", responses=PHOTO_RESPONSES)
    def get(self, request: AuthenticatedRequest, photo_id: UUID) -> HttpResponse:
        return build_thumbnail_response(get_object_or_404(ProjectPhoto, id=photo_id))
