"""Encrypts the files in place, with the keys that the previous migration has committed.

Each file is replaced atomically and an encrypted one is skipped, so an interrupted run can restart.
"""

import logging
import os
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured
from django.core.files.storage import default_storage
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.migrations.state import StateApps

from codetrail.core.encryption import DecryptionError
from codetrail.files.encryption import decrypt_content, encrypt_content

logger = logging.getLogger(__name__)


def encrypt_files(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for path, encryption_key in list_files(apps):
        content = path.read_bytes()
        if not is_encrypted(content, encryption_key):
            replace_file(path, encrypt_content(content, encryption_key=encryption_key))


def decrypt_files(apps: StateApps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for path, encryption_key in list_files(apps):
        content = path.read_bytes()
        if is_encrypted(content, encryption_key):
            replace_file(path, decrypt_content(content, encryption_key=encryption_key))


def list_files(apps: StateApps) -> list[tuple[Path, str]]:
    """Return the path and the encryption key of each attachment whose file exists."""
    rows = apps.get_model("notices", "Attachment").objects.values_list("file", "encryption_key")
    files = []
    for storage_key, encryption_key in rows:
        if default_storage.exists(storage_key):
            files.append((Path(default_storage.path(storage_key)), encryption_key))
        else:
            logger.warning("MEDIA_ROOT has no file with storage_key=%s.", storage_key)
    # With an unmounted volume, the migration would be recorded while every file is still plain.
    if rows and not files:
        raise ImproperlyConfigured(
            "MEDIA_ROOT has none of the attachments' files. Correct it and repeat `migrate`. If the"
            " files are lost, first run `DELETE FROM notices_attachment`."
        )
    return files


def is_encrypted(content: bytes, encryption_key: str) -> bool:
    try:
        decrypt_content(content, encryption_key=encryption_key)
    except DecryptionError:
        return False
    return True


def replace_file(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f"{path.name}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


class Migration(migrations.Migration):
    dependencies = [("notices", "0005_attachment_encryption_key")]

    operations = [migrations.RunPython(encrypt_files, decrypt_files)]
