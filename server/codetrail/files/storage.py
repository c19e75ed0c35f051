import logging

from django.core.files import File
from django.core.files.storage import default_storage

from codetrail.core.errors import NotFoundError, ServerError

logger = logging.getLogger(__name__)


class FileNotStoredError(ServerError):
    status_code = 507
    code = "file_not_stored"
    message = "We couldn’t store this file. Please try again later."


class FileMissingError(NotFoundError):
    message = "This file is no longer available. Ask the academy to attach it again."


def store_file(*, key: str, content: File[bytes]) -> None:
    """Write `content` under `key`, and leave no partial file if that fails."""
    try:
        # A killed process can have left part of an earlier attempt.
        default_storage.delete(key)
        default_storage.save(key, content)
    except OSError as error:
        logger.exception("Cannot write the file with key=%s.", key)
        if default_storage.exists(key):
            default_storage.delete(key)
        raise FileNotStoredError from error


def check_file_exists(*, key: str) -> None:
    if not default_storage.exists(key):
        logger.error("MEDIA_ROOT has no file with key=%s.", key)
        raise FileMissingError
