"""Rewrites stored values with the first key of FIELD_ENCRYPTION_KEYS, while the server runs."""

import time

from django.apps import apps
from django.db import transaction
from django.db.models import BinaryField, Model, Q
from django.db.models.functions import Substr
from django.db.models.lookups import Exact

from codetrail.core.encrypted_fields import EncryptedField
from codetrail.core.encryption import KEY_ID_SIZE, get_ciphers

BATCH_SIZE = 200
LOCKED_ROW_DELAY_SECONDS = 0.1


def list_encrypted_models() -> list[type[Model]]:
    return [model for model in apps.get_models() if _list_encrypted_fields(model)]


def reencrypt_rows(*, model: type[Model]) -> int:
    """Rewrite the rows of `model` until none uses a previous key, and return their count."""
    row_count = 0
    while row_ids := _list_outdated_row_ids(model):
        for index in range(0, len(row_ids), BATCH_SIZE):
            row_count += _reencrypt_unlocked_rows(model, row_ids[index : index + BATCH_SIZE])
        time.sleep(LOCKED_ROW_DELAY_SECONDS)
    return row_count


def _list_encrypted_fields(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, EncryptedField)]


def _list_outdated_row_ids(model: type[Model]) -> list[object]:
    current_key_id = next(iter(get_ciphers()))
    uses_previous_key = Q()
    for field_name in _list_encrypted_fields(model):
        key_id = Substr(field_name, 1, KEY_ID_SIZE, output_field=BinaryField())
        uses_previous_key |= ~Q(Exact(key_id, current_key_id))
    return list(model._base_manager.filter(uses_previous_key).values_list("pk", flat=True))


@transaction.atomic
def _reencrypt_unlocked_rows(model: type[Model], row_ids: list[object]) -> int:
    # The lock prevents overwriting a concurrent edit. Skipping locked rows prevents a deadlock.
    rows = model._base_manager.select_for_update(skip_locked=True, no_key=True)
    return rows.bulk_update(rows.filter(pk__in=row_ids), _list_encrypted_fields(model))
