"""Deletes rows that other tables reference."""

from typing import Any

from django.db import transaction
from django.db.models import ForeignObjectRel, Model, QuerySet

from codetrail.core.row_security import bypass_row_security


@transaction.atomic
def delete_rows(rows: QuerySet[Any]) -> None:
    """Delete those of `rows` that the caller may write, with every row that depends on them.

    Django cascades with queries of its own. Under row security they would miss another user's
    dependent rows, and without the lock those that a concurrent transaction inserts.
    """
    # PostgreSQL locks only the rows that the caller's write policies allow.
    locked_rows = rows.select_for_update(of=["self"]).order_by("pk")
    ids = list(locked_rows.values_list("pk", flat=True))
    if ids:
        with bypass_row_security():
            rows.model._base_manager.filter(pk__in=ids).delete()


def list_reverse_relations(model: type[Model]) -> list[ForeignObjectRel]:
    fields = model._meta.get_fields(include_hidden=True)
    return [field for field in fields if isinstance(field, ForeignObjectRel)]
