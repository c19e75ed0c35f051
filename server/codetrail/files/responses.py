from django.core.files import File
from django.http import FileResponse

from codetrail.files.content_types import DOWNLOAD_CONTENT_TYPE

# Each block crosses from the request's thread to the event loop, and the default is 4 KB.
RESPONSE_BLOCK_SIZE = 256 * 1024


def build_file_response(*, file: File[bytes], name: str, content_type: str) -> FileResponse:
    """Display an image or a PDF. Any other file is a download, so none runs as a page."""
    response = FileResponse(
        file.open(),
        filename=name,
        content_type=content_type,
        as_attachment=content_type == DOWNLOAD_CONTENT_TYPE,
    )
    response.block_size = RESPONSE_BLOCK_SIZE
    return response
