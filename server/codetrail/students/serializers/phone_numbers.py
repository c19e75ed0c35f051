from collections.abc import Callable
from functools import cached_property

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from codetrail.core.serializers import cache_per_response
from codetrail.students.phone_numbers import (
    format_example_number,
    format_phone_number,
    parse_phone_number,
)
from codetrail.students.phone_regions import get_phone_region

MAX_INPUT_LENGTH = 50


class StoredPhoneNumberField(serializers.CharField):
    """Converts between a number as the academy's country writes it and the storage format."""

    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        is_too_long = len(text) > MAX_INPUT_LENGTH
        phone_number = None if is_too_long else parse_phone_number(text, region=self._region)
        if phone_number is None:
            raise serializers.ValidationError(_build_error_message(self._region))
        return phone_number

    def to_representation(self, value: str) -> str:
        return self._format_number(value, region=self._region)

    @cached_property
    def _format_number(self) -> Callable[..., str]:
        # Formatting is slow, and a response has each contact's number in two fields.
        return cache_per_response(format_phone_number, field=self)

    @cached_property
    def _region(self) -> str | None:
        # Authentication activates the academy's time zone.
        return get_phone_region(timezone.get_current_timezone_name())


class GuardianPhoneSerializer(serializers.Serializer):
    phone_number = StoredPhoneNumberField()


def _build_error_message(region: str | None) -> str:
    if example := format_example_number(region):
        return _("Enter a number like %(example)s, or start with + and the country code.") % {
            "example": example
        }
    return _("Enter one whole number, as you would dial it.")
