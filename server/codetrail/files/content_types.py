"""Decides from a file's first bytes whether a browser may display it. Its name is not trusted."""

import re

DOWNLOAD_CONTENT_TYPE = "application/octet-stream"
# SVG is absent because it can contain scripts.
INLINE_SIGNATURES = {
    "application/pdf": rb"%PDF-",
    "image/gif": rb"GIF8[79]a",
    "image/jpeg": rb"\xff\xd8\xff",
    "image/png": rb"\x89PNG\r\n\x1a\n",
    "image/webp": rb"RIFF....WEBP",
}


def detect_content_type(content: bytes) -> str:
    for content_type, signature in INLINE_SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            return content_type
    return DOWNLOAD_CONTENT_TYPE
