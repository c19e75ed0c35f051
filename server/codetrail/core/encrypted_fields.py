"""Model fields that are stored encrypted. SQL cannot filter, order or aggregate their values."""

from typing import Any, TypeVar

from django.core.exceptions import FieldError
from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper

from codetrail.core.encryption import decrypt_text, encrypt_text

_SetType = TypeVar("_SetType")
_GetType = TypeVar("_GetType")


class EncryptedField(models.Field[_SetType, _GetType]):
    def db_type(self, connection: BaseDatabaseWrapper) -> str:
        return "bytea"

    def get_db_prep_value(
        self, value: object, connection: BaseDatabaseWrapper, prepared: bool = False
    ) -> bytes | None:
        return None if value is None else encrypt_text(str(self.to_python(value)))

    def from_db_value(
        self, value: bytes | None, expression: object, connection: BaseDatabaseWrapper
    ) -> object:
        return None if value is None else self.to_python(decrypt_text(value))

    def get_lookup(self, lookup_name: str) -> type[models.Lookup[Any]] | None:
        if lookup_name != "isnull":
            raise FieldError(f"Lookup {lookup_name!r} is not supported on encrypted field {self}.")
        return super().get_lookup(lookup_name)


class EncryptedTextField(EncryptedField[_SetType, _GetType], models.TextField[_SetType, _GetType]):
    pass


class EncryptedIntegerField(
    EncryptedField[_SetType, _GetType], models.IntegerField[_SetType, _GetType]
):
    pass


class EncryptedDateField(EncryptedField[_SetType, _GetType], models.DateField[_SetType, _GetType]):
    pass
