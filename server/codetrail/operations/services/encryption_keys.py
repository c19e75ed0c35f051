"""Checks FIELD_ENCRYPTION_KEYS against the database, before a process reads or writes with them."""

from collections import Counter

from django.core.exceptions import ImproperlyConfigured

from codetrail.core.encryption import get_ciphers
from codetrail.core.row_security import bypass_row_security
from codetrail.operations.encrypted_rows import (
    build_key_id_expression,
    list_encrypted_models,
    select_rows_by_key,
)
from codetrail.operations.models import EncryptionKeyRecord
from codetrail.students.models import Student

SAMPLE_SIZE = 100


class MissingEncryptionKeyError(ImproperlyConfigured):
    def __init__(self, key_id: bytes) -> None:
        super().__init__(
            f"FIELD_ENCRYPTION_KEYS has no key with id {key_id.hex()}, which stored values use."
        )


@bypass_row_security()
def check_encryption_keys() -> None:
    """Raise if a key that stored values use is missing, and record the key that encrypts."""
    check_most_used_key()
    for record in EncryptionKeyRecord.objects.all():
        key_id = bytes.fromhex(record.key_id)
        if key_id not in get_ciphers():
            _check_key_is_unused(key_id)
            record.delete()
    EncryptionKeyRecord.objects.get_or_create(key_id=_get_encrypting_key_id())


def check_most_used_key() -> None:
    """Check a sample of student names, for a database in which no key has been recorded yet."""
    key_ids = Student.objects.values_list(build_key_id_expression("name"), flat=True)
    for key_id, _ in Counter(key_ids[:SAMPLE_SIZE]).most_common(1):
        if key_id not in get_ciphers():
            raise MissingEncryptionKeyError(key_id)


def check_recorded_keys() -> None:
    """Raise if a recorded key is missing. This reads no other table, so it works on any schema."""
    for key_id in map(bytes.fromhex, EncryptionKeyRecord.objects.values_list("key_id", flat=True)):
        if key_id not in get_ciphers():
            raise MissingEncryptionKeyError(key_id)


def delete_previous_key_records() -> None:
    EncryptionKeyRecord.objects.exclude(key_id=_get_encrypting_key_id()).delete()


def _check_key_is_unused(key_id: bytes) -> None:
    for model in list_encrypted_models():
        if select_rows_by_key(model, key_ids=[key_id]).exists():
            raise MissingEncryptionKeyError(key_id)


def _get_encrypting_key_id() -> str:
    return next(iter(get_ciphers())).hex()
