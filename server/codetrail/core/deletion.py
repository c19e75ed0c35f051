"""Deletes rows that other tables reference."""

from collections.abc import Iterator
from typing import Any

from django.db import transaction
from django.db.models import SET_NULL, ForeignObjectRel, Model, QuerySet

from codetrail.core.row_security import bypass_row_security

BATCH_SIZE = 1000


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


def generate_deletion_batches(rows: QuerySet[Any]) -> Iterator[QuerySet[Any]]:
    """Yield `rows` and the rows that depend on them, dependents first, BATCH_SIZE at a time.

    The caller must delete each batch before it requests the next.
    """
    while ids := list(rows.order_by().values_list("pk", flat=True)[:BATCH_SIZE]):
        # In reverse order of the apps, fewer foreign keys are set to null before their deletion.
        for relation in reversed(list_reverse_relations(rows.model)):
            if relation.on_delete is not SET_NULL:
                lookup = {f"{relation.field.name}__in": ids}
                dependent_rows = relation.field.model._base_manager.filter(**lookup)
                yield from generate_deletion_batches(dependent_rows)
        yield rows.model._base_manager.filter(pk__in=ids)


def list_reverse_relations(model: type[Model]) -> list[ForeignObjectRel]:
    fields = model._meta.get_fields(include_hidden=True)
    return [field for field in fields if isinstance(field, ForeignObjectRel)]
