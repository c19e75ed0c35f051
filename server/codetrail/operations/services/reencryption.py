"""Rewrites stored values with the first key of FIELD_ENCRYPTION_KEYS, while the server runs."""

import time

from django.db import transaction
from django.db.models import Model

from codetrail.core.encryption import get_ciphers
from codetrail.core.unreadable_values import is_readable
from codetrail.operations.encrypted_rows import list_encrypted_fields, select_rows_by_key

BATCH_SIZE = 200
LOCKED_ROW_DELAY_SECONDS = 0.1


def reencrypt_rows(*, model: type[Model]) -> int:
    """Rewrite `model` until no readable value uses a previous key, and return the row count."""
    _, *previous_key_ids = get_ciphers()
    outdated_rows = select_rows_by_key(model, key_ids=previous_key_ids)
    row_count = 0
    corrupt_row_ids: list[object] = []
    while row_ids := list(
        outdated_rows.exclude(pk__in=corrupt_row_ids).values_list("pk", flat=True)
    ):
        for index in range(0, len(row_ids), BATCH_SIZE):
            rows = _reencrypt_unlocked_rows(model, row_ids[index : index + BATCH_SIZE])
            row_count += len(rows)
            corrupt_row_ids.extend(row.pk for row in rows if not is_readable(row))
        time.sleep(LOCKED_ROW_DELAY_SECONDS)
    return row_count


@transaction.atomic
def _reencrypt_unlocked_rows(model: type[Model], row_ids: list[object]) -> list[Model]:
    # The lock prevents overwriting a concurrent edit. Skipping locked rows prevents a deadlock.
    unlocked_rows = model._base_manager.select_for_update(skip_locked=True, no_key=True)
    rows = list(unlocked_rows.filter(pk__in=row_ids))
    model._base_manager.bulk_update(rows, list_encrypted_fields(model))
    return rows
