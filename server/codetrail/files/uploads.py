from datetime import timedelta

from django.utils.translation import gettext_lazy as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from codetrail.core.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
# Allows for the boundaries, headers and text fields of a multipart body.
MULTIPART_OVERHEAD_SIZE = 64 * 1024
UNATTACHED_UPLOAD_LIFETIME = timedelta(hours=24)


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    """A file in a multipart body. React Native percent-encodes the part's file name."""

    default_error_messages = {"empty": _("This file is empty.")}


def check_upload_size(request: Request, *, max_megabytes: int) -> None:
    """Refuse a `file` part over `max_megabytes`, unread if Content-Length already exceeds it."""
    max_size = max_megabytes * BYTES_PER_MEGABYTE
    message = _("This file is too large. The limit is %(limit)s MB.") % {"limit": max_megabytes}
    if int(request.headers.get("Content-Length") or 0) > max_size + MULTIPART_OVERHEAD_SIZE:
        raise PayloadTooLargeError(message)
    file = request.FILES.get("file")
    if file and file.size and file.size > max_size:
        raise PayloadTooLargeError(message)
