from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from django.urls import reverse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.accounts.permissions import IsAcademyMember, IsStaff
from codetrail.core.validation import validate_body
from codetrail.core.views import PublicAPIView
from codetrail.files.links import LinkKind, create_link_token
from codetrail.files.responses import build_file_response
from codetrail.files.serializers import SignedLinkSerializer
from codetrail.files.storage import check_file_exists, read_file
from codetrail.files.uploads import check_upload_size
from codetrail.notices.limits import MAX_ATTACHMENT_MEGABYTES
from codetrail.notices.models import Attachment
from codetrail.notices.selectors.notices import get_linked_attachment
from codetrail.notices.serializers.attachments import (
    AttachmentSerializer,
    AttachmentUploadSerializer,
)
from codetrail.notices.services.attachments import create_attachment, delete_unattached_upload


class AttachmentUploadView(APIView):
    permission_classes = [IsStaff]
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="upload_attachment",
        request=AttachmentUploadSerializer,
        responses={201: AttachmentSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store a file. It is deleted after 24 hours unless a notice is saved with its id."""
        check_upload_size(request, max_megabytes=MAX_ATTACHMENT_MEGABYTES)
        values = validate_body(request, AttachmentUploadSerializer)
        attachment = create_attachment(uploader=request.user, **values)
        return Response(AttachmentSerializer(attachment).data, status=201)


class AttachmentView(APIView):
    permission_classes = [IsStaff]

    @extend_schema(operation_id="delete_unattached_upload", responses={204: None})
    def delete(self, request: AuthenticatedRequest, attachment_id: UUID) -> Response:
        """Delete an upload of the caller that belongs to no notice."""
        delete_unattached_upload(uploader=request.user, attachment_id=attachment_id)
        return Response(status=204)


class AttachmentLinkView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="get_attachment_link", responses=SignedLinkSerializer)
    def get(self, request: AuthenticatedRequest, attachment_id: UUID) -> Response:
        attachment = get_object_or_404(Attachment, id=attachment_id)
        check_file_exists(attachment.storage_key)
        token = create_link_token(
            kind=LinkKind.ATTACHMENT, resource_id=attachment.id, session=request.auth
        )
        url = request.build_absolute_uri(reverse("attachment-file", kwargs={"token": token}))
        return Response(SignedLinkSerializer({"url": url}).data)


class AttachmentFileView(PublicAPIView):
    # A browser opens this link.
    requires_app_version = False

    @extend_schema(
        operation_id="download_attachment", responses={(200, "*/*"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, token: str) -> FileResponse:
        attachment = get_linked_attachment(token=token)
        return build_file_response(
            content=read_file(attachment, attachment.storage_key),
            name=attachment.name,
            content_type=attachment.content_type,
        )
