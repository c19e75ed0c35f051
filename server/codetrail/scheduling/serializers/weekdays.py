from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers


class WeekdaysField(serializers.ListField):
    """At least one ISO weekday. The value is sorted and has no duplicate."""

    child = serializers.IntegerField(min_value=1, max_value=7)
    default_error_messages = {"empty": _("Choose at least one day.")}

    def __init__(self, *, required: bool = True) -> None:
        super().__init__(
            allow_empty=False, max_length=7, required=required, help_text="Monday is 1."
        )

    def to_internal_value(self, data: list[Any]) -> list[int]:
        return sorted(set(super().to_internal_value(data)))
