"""Serializers and fields that more than one app uses."""

import copy
import re
import unicodedata
from collections.abc import Callable
from datetime import date
from functools import cache
from typing import Any, TypeVar

from django.core.validators import URLValidator
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from codetrail.core.limits import MAX_NAME_LENGTH

MIN_YEAR = 1900
MAX_YEAR = 2200
CLOCK_TIME_FORMAT = "%H:%M"
# These are the parent of other fields, which a shallow copy would share between requests.
NESTING_FIELDS = (serializers.BaseSerializer, serializers.ListField, serializers.DictField)

validate_web_url = URLValidator(
    schemes=["http", "https"], message=_("Enter a link that starts with http:// or https://.")
)

_Function = TypeVar("_Function", bound=Callable[..., object])


def cache_per_response(function: _Function, *, field: serializers.Field) -> _Function:
    """Cache the results of `function` for all fields of the response that `field` is part of."""
    cached_functions = vars(field.root).setdefault("_cached_functions", {})
    cached_function: _Function = cached_functions.setdefault(function, cache(function))
    return cached_function


class NameField(serializers.CharField):
    """A one-line name or title, normalized to NFC with single spaces."""

    def __init__(self, *, required: bool = True, allow_blank: bool = False) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, required=required, allow_blank=allow_blank)

    def to_internal_value(self, data: str) -> str:
        text = unicodedata.normalize("NFC", super().to_internal_value(data))
        return " ".join(text.split())


class LowercaseEmailField(serializers.EmailField):
    default_error_messages = {"invalid": _("Enter a valid e-mail address.")}

    def __init__(self, *, required: bool = True, allow_blank: bool = False) -> None:
        super().__init__(max_length=254, required=required, allow_blank=allow_blank)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CodeField(serializers.CharField):
    """A typed or pasted code, normalized to upper case without spaces or dashes."""

    def __init__(self) -> None:
        super().__init__(max_length=32)

    def to_internal_value(self, data: str) -> str:
        text = unicodedata.normalize("NFKC", super().to_internal_value(data))
        return re.sub(r"[\s\u2010-\u2015-]", "", text).upper()


class BoundedDateField(serializers.DateField):
    """An input date within a range in which date arithmetic cannot overflow."""

    def to_internal_value(self, data: date | str) -> date:
        value = super().to_internal_value(data)
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            raise serializers.ValidationError(
                _("Choose a year from %(min_year)s to %(max_year)s.")
                % {"min_year": MIN_YEAR, "max_year": MAX_YEAR}
            )
        return value


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class ClockTimeField(serializers.TimeField):
    """A local time of the academy as "HH:MM". OpenAPI's `time` format requires a UTC offset."""

    format = CLOCK_TIME_FORMAT
    input_formats = [CLOCK_TIME_FORMAT]


class NonFutureDateField(BoundedDateField):
    def to_internal_value(self, data: date | str) -> date:
        value = super().to_internal_value(data)
        # Authentication activates the academy's time zone.
        if value > timezone.localdate():
            raise serializers.ValidationError(_("Choose today or an earlier date."))
        return value


class RelatedIdField(serializers.PrimaryKeyRelatedField):
    """Resolves an id in the input through `queryset`, to which row security applies.

    Foreign key constraints bypass row security, so an unresolved id could name another
    academy's row.
    """

    default_error_messages = {"does_not_exist": _("This is no longer available.")}

    def __init__(
        self,
        *,
        queryset: QuerySet[Any],
        source: str | None = None,
        required: bool = True,
        allow_null: bool = False,
    ) -> None:
        super().__init__(
            queryset=queryset,
            source=source,
            required=required,
            allow_null=allow_null,
            pk_field=serializers.UUIDField(),
        )


# The base of every serializer that parses no input. A docstring would enter the OpenAPI file.
class ResponseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        """DRF's deep copy constructs each field again, which takes as long as serializing."""
        return {
            name: copy.deepcopy(field) if isinstance(field, NESTING_FIELDS) else copy.copy(field)
            for name, field in self._declared_fields.items()
        }


class PageSerializer(ResponseSerializer):
    next_cursor = serializers.CharField(allow_null=True)
