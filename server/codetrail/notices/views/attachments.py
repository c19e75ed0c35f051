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
from codetrail.core.uploads import check_upload_size
from codetrail.core.validation import validate_body
from codetrail.core.views import PublicAPIView
from codetrail.notices.content_types import DOWNLOAD_CONTENT_TYPE
from codetrail.notices.limits import MAX_ATTACHMENT_MEGABYTES
from codetrail.notices.models import Attachment
from codetrail.notices.selectors.attachment_links import create_link_token, get_linked_attachment
from codetrail.notices.serializers.attachments import (
    AttachmentLinkSerializer,
    AttachmentSerializer,
    AttachmentUploadSerializer,
)
from codetrail.notices.services.attachments import create_attachment

# Each block crosses from the request's thread to the event loop, and the default is 4 KB.
RESPONSE_BLOCK_SIZE = 256 * 1024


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


class AttachmentLinkView(APIView):
    permission_classes = [IsAcademyMember]

    @extend_schema(operation_id="get_attachment_link", responses=AttachmentLinkSerializer)
    def get(self, request: AuthenticatedRequest, attachment_id: UUID) -> Response:
        token = create_link_token(attachment=get_object_or_404(Attachment, id=attachment_id))
        url = request.build_absolute_uri(reverse("attachment-file", kwargs={"token": token}))
        return Response(AttachmentLinkSerializer({"url": url}).data)


class AttachmentFileView(PublicAPIView):
    @extend_schema(
        operation_id="download_attachment", responses={(200, "*/*"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, token: str) -> FileResponse:
        """Display an image or a PDF. Any other file is a download, so none runs as a page."""
        attachment = get_linked_attachment(token=token)
        response = FileResponse(
            attachment.file.open(),
            filename=attachment.name,
            content_type=attachment.content_type,
            as_attachment=attachment.content_type == DOWNLOAD_CONTENT_TYPE,
        )
        response.block_size = RESPONSE_BLOCK_SIZE
        return response
