"""Idempotent creation of rows whose id the app generates."""

from typing import TypeVar
from uuid import UUID

from django.db import IntegrityError
from django.db.models import Model, QuerySet
from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError

_Model = TypeVar("_Model", bound=Model)


class AlreadyCreatedError(ConflictError):
    code = "already_created"
    message = _(
        "Your first try was saved, and its details now differ from this form. Go back and"
        " open it to make changes."
    )


def get_or_create_by_id(
    queryset: QuerySet[_Model], *, id: UUID, **values: object
) -> tuple[_Model, bool]:
    """Return the row of `queryset` with `id`, created from `values` if missing, and `is_created`.

    Raises ConflictError if `id` belongs to a row that `queryset` or row security excludes.
    """
    try:
        return queryset.get_or_create(id=id, defaults=values)
    except IntegrityError as error:
        raise ConflictError from error


def check_retried_values(row: Model, **values: object) -> None:
    """Refuse a retry whose `values` differ from `row`, which a colleague may have edited since."""
    if any(getattr(row, field_name) != value for field_name, value in values.items()):
        raise AlreadyCreatedError
