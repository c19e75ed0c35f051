"""A month is represented by its first day, and by "YYYY-MM" in the API."""

from calendar import monthrange
from datetime import date

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from codetrail.core.serializers import BoundedDateField
from codetrail.core.validation import validate_query

MONTH_FORMAT = "%Y-%m"


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_month_end(month: date) -> date:
    _first_weekday, day_count = monthrange(month.year, month.month)
    return month.replace(day=day_count)


@extend_schema_field({"type": "string", "pattern": r"^\d{4}-\d{2}$"})
class MonthField(BoundedDateField):
    default_error_messages = {"invalid": _("Enter a month such as 2026-06.")}

    def __init__(self, *, required: bool = True) -> None:
        super().__init__(format=MONTH_FORMAT, input_formats=[MONTH_FORMAT], required=required)


class MonthQuerySerializer(serializers.Serializer[None]):
    """`month` defaults to the academy's current month."""

    month = MonthField(required=False)


def get_requested_month(request: Request) -> date:
    month: date | None = validate_query(request, MonthQuerySerializer).get("month")
    # Authentication activates the academy's time zone.
    return month or timezone.localdate().replace(day=1)
