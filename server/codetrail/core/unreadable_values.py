"""Placeholders for stored values that cannot be decrypted, so that one fails no whole query."""

from collections.abc import Iterable, Iterator
from datetime import date
from typing import Any, TypeVar

from django.db import models

_Model = TypeVar("_Model", bound=models.Model)


class UnreadableValue:
    # Saving the placeholder writes these bytes back, so a key that is found later still reads them.
    stored_value: bytes


class UnreadableText(UnreadableValue, str):
    """Is shown in place of the text."""


class UnreadableDate(UnreadableValue, date):
    """Equals today's date."""


class UnreadableResult(UnreadableValue):
    """A number or a status. No substitute would be true, so `ResultQuerySet` omits its row."""


class ResultQuerySet(models.QuerySet[_Model]):
    def __iter__(self) -> Iterator[Any]:
        for row in super().__iter__():
            if UnreadableResult not in map(type, _get_values(row)):
                yield row


class ResultManager(models.Manager[_Model]):
    """The manager of every model that has a required encrypted number or status."""

    def get_queryset(self) -> models.QuerySet[_Model]:
        return ResultQuerySet(self.model, using=self._db)


def is_readable(row: object) -> bool:
    """Return whether `row`, which is a model instance or one value, has no placeholder."""
    return not any(isinstance(value, UnreadableValue) for value in _get_values(row))


def _get_values(row: object) -> Iterable[object]:
    match row:
        case tuple():
            return row
        case dict():
            return row.values()
        case models.Model():
            return vars(row).values()
    return [row]
