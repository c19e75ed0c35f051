from io import BytesIO

from django.http import FileResponse, HttpResponse
from drf_spectacular.types import OpenApiTypes

from codetrail.files.content_types import DOWNLOAD_CONTENT_TYPE
from codetrail.files.models import StoredPhoto
from codetrail.files.storage import read_file

# Each block crosses from the request's thread to the event loop, and the default is 4 KB.
RESPONSE_BLOCK_SIZE = 256 * 1024
PHOTO_CONTENT_TYPE = "image/jpeg"
# The `responses` argument of extend_schema for a view that returns a photo or a thumbnail.
PHOTO_RESPONSES = {(200, PHOTO_CONTENT_TYPE): OpenApiTypes.BINARY}


def build_file_response(*, content: bytes, name: str, content_type: str) -> FileResponse:
    """Display an image or a PDF. Any other file is a download, so none runs as a page."""
    response = FileResponse(
        BytesIO(content),
        filename=name,
        content_type=content_type,
        as_attachment=content_type == DOWNLOAD_CONTENT_TYPE,
    )
    response.block_size = RESPONSE_BLOCK_SIZE
    return response


def build_photo_response(photo: StoredPhoto) -> HttpResponse:
    return HttpResponse(read_file(photo, photo.storage_key), PHOTO_CONTENT_TYPE)


def build_thumbnail_response(photo: StoredPhoto) -> HttpResponse:
    return HttpResponse(read_file(photo, photo.thumbnail_storage_key), PHOTO_CONTENT_TYPE)
