"""Streams a ZIP archive, so that only one of its members is in memory at a time."""

import re
from collections.abc import Iterable, Iterator
from zipfile import ZIP_DEFLATED, ZipFile

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes

ARCHIVE_CONTENT_TYPE = "application/zip"
# The `responses` argument of extend_schema for a view that returns an archive.
ARCHIVE_RESPONSES = {(200, ARCHIVE_CONTENT_TYPE): OpenApiTypes.BINARY}
# File systems allow 255 bytes, and a character takes up to 4.
MAX_SEGMENT_LENGTH = 60
RESERVED_CHARACTERS = re.compile(r'[\x00-\x1f/\\:*?"<>|]')

# The path in the archive, and the content.
ArchiveMember = tuple[str, bytes]


class OutputBuffer:
    """Has no `seek`, so ZipFile never rewrites bytes that have already been sent."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, chunk: bytes) -> int:
        self.chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def pop_content(self) -> bytes:
        content = b"".join(self.chunks)
        self.chunks.clear()
        return content


def build_archive_response(
    *, file_name: str, members: Iterable[ArchiveMember]
) -> StreamingHttpResponse:
    """`members` is read after the request's transaction has ended, so it must run no query."""
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return StreamingHttpResponse(
        _generate_archive(members),
        content_type=ARCHIVE_CONTENT_TYPE,
        headers={"Content-Disposition": disposition},
    )


def sanitize_path_segment(text: str) -> str:
    # Windows does not allow a trailing dot or space.
    return RESERVED_CHARACTERS.sub("_", text)[:MAX_SEGMENT_LENGTH].rstrip(". ")


def _generate_archive(members: Iterable[ArchiveMember]) -> Iterator[bytes]:
    output = OutputBuffer()
    # JPEGs do not compress, but some readers accept a streamed member only in the deflate format.
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=0) as archive:
        for path, content in members:
            archive.writestr(path, content)
            yield output.pop_content()
    yield output.pop_content()
