from collections.abc import Iterable
from typing import Any

from django.apps import apps
from django.db.models import BinaryField, Func, Model, Q, QuerySet
from django.db.models.lookups import In

from codetrail.core.encrypted_fields import EncryptedField
from codetrail.core.encryption import KEY_ID_SIZE


def list_encrypted_models() -> list[type[Model]]:
    return [model for model in apps.get_models() if list_encrypted_fields(model)]


def list_encrypted_fields(model: type[Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, EncryptedField)]


def build_key_id_expression(field_name: str) -> Func:
    return Func(field_name, 1, KEY_ID_SIZE, function="SUBSTRING", output_field=BinaryField())


def select_rows_by_key(model: type[Model], *, key_ids: Iterable[bytes]) -> QuerySet[Any]:
    """Return the rows of `model` in which a value is encrypted with one of `key_ids`."""
    uses_key = Q()
    for field_name in list_encrypted_fields(model):
        uses_key |= Q(In(build_key_id_expression(field_name), list(key_ids)))
    return model._base_manager.filter(uses_key)
