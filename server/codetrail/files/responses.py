from django.core.files.storage import default_storage
from django.http import FileResponse

from codetrail.files.content_types import DOWNLOAD_CONTENT_TYPE
from codetrail.files.storage import check_file_exists

# Each block crosses from the request's thread to the event loop, and the default is 4 KB.
RESPONSE_BLOCK_SIZE = 256 * 1024


def build_file_response(*, key: str, name: str, content_type: str) -> FileResponse:
    """Display an image or a PDF. Any other file is a download, so none runs as a page."""
    check_file_exists(key=key)
    response = FileResponse(
        default_storage.open(key),
        filename=name,
        content_type=content_type,
        as_attachment=content_type == DOWNLOAD_CONTENT_TYPE,
    )
    response.block_size = RESPONSE_BLOCK_SIZE
    return response
