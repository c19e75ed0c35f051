from typing import Any

from django.db import transaction
from django.db.models import QuerySet


@transaction.atomic
def lock_and_delete_rows(rows: QuerySet[Any]) -> None:
    """Delete `rows` after the transactions that have locked them end.

    Django cascades before it deletes a row. Without the lock, it would miss a dependent row that
    such a transaction inserts, and the foreign key would then reject the deletion.
    """
    list(rows.select_for_update(of=["self"]).order_by("pk").only("pk"))
    rows.delete()
