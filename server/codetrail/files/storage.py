import logging

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils.translation import gettext_lazy as _

from codetrail.core.encryption import DecryptionError
from codetrail.core.errors import NotFoundError, ServerError
from codetrail.files.encryption import decrypt_content, encrypt_content
from codetrail.files.models import StoredFile

logger = logging.getLogger(__name__)


class FileNotStoredError(ServerError):
    status_code = 507
    code = "file_not_stored"
    message = _("We couldn’t store this file. Please try again later.")


class FileMissingError(NotFoundError):
    message = _("This file is no longer available. Ask the academy to attach it again.")


def write_files(row: StoredFile, contents: dict[str, bytes]) -> None:
    """Encrypt and write `contents`, by storage key. After a failure, `row` has no file."""
    try:
        # A killed process can have left part of an earlier attempt.
        _delete_files(row.list_storage_keys())
        for storage_key, content in contents.items():
            stored_content = encrypt_content(content, encryption_key=row.encryption_key)
            default_storage.save(storage_key, ContentFile(stored_content))
    except OSError as error:
        logger.exception("Cannot write the files of the row with id=%s.", row.id)
        _delete_files(row.list_storage_keys())
        raise FileNotStoredError from error


def read_file(row: StoredFile, storage_key: str) -> bytes:
    try:
        with default_storage.open(storage_key) as file:
            return decrypt_content(file.read(), encryption_key=row.encryption_key)
    except (FileNotFoundError, DecryptionError) as error:
        logger.error("The file with storage_key=%s is unreadable: %s", storage_key, error)
        raise FileMissingError from error


def check_file_exists(storage_key: str) -> None:
    if not default_storage.exists(storage_key):
        logger.error("MEDIA_ROOT has no file with storage_key=%s.", storage_key)
        raise FileMissingError


def delete_row_files(*, instance: StoredFile, **kwargs: object) -> None:
    """`post_delete` receiver. It waits for the commit, because a rollback restores the row."""
    # Django clears `instance.id` before the commit.
    storage_keys = instance.list_storage_keys()
    transaction.on_commit(lambda: _delete_files(storage_keys), robust=True)


def _delete_files(storage_keys: list[str]) -> None:
    for storage_key in storage_keys:
        if default_storage.exists(storage_key):
            default_storage.delete(storage_key)
