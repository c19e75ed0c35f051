"""Model fields that are stored encrypted. SQL cannot filter, order or aggregate their values."""

import logging
from typing import Any, TypeVar

from django.core.exceptions import FieldError
from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.core.encryption import HEADER_SIZE, DecryptionError, decrypt_text, encrypt_text
from codetrail.core.unreadable_values import (
    UnreadableDate,
    UnreadableResult,
    UnreadableText,
    UnreadableValue,
)

logger = logging.getLogger(__name__)

_SetType = TypeVar("_SetType")
_GetType = TypeVar("_GetType")


class EncryptedField(models.Field[_SetType, _GetType]):
    def db_type(self, connection: BaseDatabaseWrapper) -> str:
        return "bytea"

    def get_db_prep_value(
        self, value: object, connection: BaseDatabaseWrapper, prepared: bool = False
    ) -> bytes | None:
        if isinstance(value, UnreadableValue):
            return value.stored_value
        return None if value is None else encrypt_text(str(self.to_python(value)))

    def from_db_value(
        self, value: bytes | None, expression: object, connection: BaseDatabaseWrapper
    ) -> object:
        if value is None:
            return None
        try:
            return self.to_python(decrypt_text(value))
        except DecryptionError as error:
            prefix = value[:HEADER_SIZE].hex()
            logger.error("The value of %s with prefix=%s is unreadable: %s", self, prefix, error)
        if self.null:
            return None
        placeholder = self.build_placeholder()
        placeholder.stored_value = value
        return placeholder

    def build_placeholder(self) -> UnreadableValue:
        return UnreadableResult()

    def get_lookup(self, lookup_name: str) -> type[models.Lookup[Any]] | None:
        if lookup_name != "isnull":
            raise FieldError(f"Lookup {lookup_name!r} is not supported on encrypted field {self}.")
        return super().get_lookup(lookup_name)


class EncryptedTextField(EncryptedField[_SetType, _GetType], models.TextField[_SetType, _GetType]):
    def build_placeholder(self) -> UnreadableValue:
        return UnreadableResult() if self.choices else UnreadableText(_("(Unreadable)"))


class EncryptedIntegerField(
    EncryptedField[_SetType, _GetType], models.IntegerField[_SetType, _GetType]
):
    pass


class EncryptedDateField(EncryptedField[_SetType, _GetType], models.DateField[_SetType, _GetType]):
    def build_placeholder(self) -> UnreadableValue:
        return UnreadableDate.fromordinal(timezone.localdate().toordinal())
