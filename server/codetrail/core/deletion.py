"""Deletes rows that other tables reference."""

from collections.abc import Iterable, Iterator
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


def delete_in_batches(rows: QuerySet[Any]) -> Iterator[int]:
    """Delete `rows` after the rows that depend on them, and yield the size of each batch."""
    relations = list_reverse_relations(rows.model)
    cascades = [relation for relation in relations if relation.on_delete is not SET_NULL]
    while True:
        ids: Iterable[object] = rows.order_by().values_list("pk", flat=True)[:BATCH_SIZE]
        # A subquery is faster, but only a list selects the same rows in several statements.
        if cascades:
            ids = list(ids)
            yield from _delete_dependent_rows(ids, cascades)
        deleted_count, _ = rows.model._base_manager.filter(pk__in=ids).delete()
        if deleted_count == 0:
            return
        yield deleted_count


def list_reverse_relations(model: type[Model]) -> list[ForeignObjectRel]:
    fields = model._meta.get_fields(include_hidden=True)
    return [field for field in fields if isinstance(field, ForeignObjectRel)]


def _delete_dependent_rows(ids: list[object], relations: list[ForeignObjectRel]) -> Iterator[int]:
    if not ids:
        return
    # In reverse order of the apps, fewer foreign keys are set to null before their deletion.
    for relation in reversed(relations):
        lookup = {f"{relation.field.name}__in": ids}
        yield from delete_in_batches(relation.field.model._base_manager.filter(**lookup))
