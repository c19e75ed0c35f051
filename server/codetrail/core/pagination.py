"""Pages of `{results, next_cursor}`. A cursor is the comma-separated sort key of the last item."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from django.db.models import Model, Q, QuerySet
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.core.errors import InvalidInputError
from codetrail.core.validation import validate_query

FEED_PAGE_SIZE = 30
LIST_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500

SerializerField = serializers.Field[Any, Any, Any, Any]
# By model field type, the serializer field that parses its value in a cursor.
SORT_KEY_FIELDS: dict[str, type[SerializerField]] = {
    "BooleanField": serializers.BooleanField,
    "DateField": serializers.DateField,
    "DateTimeField": serializers.DateTimeField,
    "ForeignKey": serializers.UUIDField,
    "PositiveIntegerField": serializers.IntegerField,
    "UUIDField": serializers.UUIDField,
}

Item = TypeVar("Item")
Row = TypeVar("Row", bound=Model)
# Arguments of order_by(): non-null fields of the model, which together are unique.
Ordering = tuple[str, ...]


@dataclass(frozen=True)
class Page(Generic[Item]):
    results: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str = ""
    # Enlarges the page, so that one request can refetch several pages.
    min_size: int = 0


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(allow_blank=True, default="")
    min_size = serializers.IntegerField(min_value=0, max_value=MAX_PAGE_SIZE, default=0)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        page_request = PageRequest(cursor=attrs.pop("cursor"), min_size=attrs.pop("min_size"))
        return {**attrs, "page_request": page_request}


class FeedPagination(BasePagination):
    """Paginates a generic view, newest first. Subclass it to change `ordering`."""

    ordering: Ordering = ("-created_at", "-id")

    def get_ordering(self, request: Request) -> Ordering:
        return self.ordering

    def paginate_queryset(
        self, queryset: QuerySet[Any] | Sequence[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        if not isinstance(queryset, QuerySet):
            raise TypeError("queryset must be a QuerySet. Use paginate_list() for a list.")
        ordering = self.get_ordering(request)
        page_request = validate_query(request, PageQuerySerializer)["page_request"]
        page = get_row_page(queryset, ordering=ordering, page_request=page_request)
        self.next_cursor = page.next_cursor
        return page.results

    def get_paginated_response(self, data: object) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
            "required": ["results", "next_cursor"],
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        size_schema = {"type": "integer", "minimum": 0, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "min_size", "in": "query", "schema": size_schema},
        ]


def get_row_page(
    rows: QuerySet[Row], *, ordering: Ordering, page_request: PageRequest
) -> Page[Row]:
    return build_page(
        list_rows_after(rows, ordering=ordering, page_request=page_request),
        page_request=page_request,
        get_sort_key=lambda row: [getattr(row, name.lstrip("-")) for name in ordering],
    )


def list_rows_after(
    rows: QuerySet[Row], *, ordering: Ordering, page_request: PageRequest
) -> list[Row]:
    """Return a page of `rows` and one more row, from which `build_page` detects a next page."""
    if page_request.cursor:
        rows = rows.filter(_build_keyset_condition(rows.model, ordering, page_request.cursor))
    return list(rows.order_by(*ordering)[: max(FEED_PAGE_SIZE, page_request.min_size) + 1])


def build_page(
    items: list[Item],
    *,
    get_sort_key: Callable[[Item], Sequence[object]],
    page_request: PageRequest,
    default_size: int = FEED_PAGE_SIZE,
) -> Page[Item]:
    """Return the first page of the sorted `items`."""
    page_size = max(default_size, page_request.min_size)
    results = items[:page_size]
    if len(items) <= page_size:
        return Page(results, next_cursor=None)
    return Page(results, next_cursor=",".join(map(str, get_sort_key(results[-1]))))


def paginate_list(items: list[Item], *, page_request: PageRequest) -> Page[Item]:
    """Return a page of `items`, which were sorted in Python by an encrypted field.

    The sort key is the item's 1-based index, because a cursor appears in URLs and access logs.
    """
    [offset] = _parse_cursor(page_request.cursor or "0", [serializers.IntegerField(min_value=0)])
    return build_page(
        items[offset:],
        get_sort_key=lambda item: [items.index(item) + 1],
        page_request=page_request,
        default_size=LIST_PAGE_SIZE,
    )


def _build_keyset_condition(model: type[Model], ordering: Ordering, cursor: str) -> Q:
    names = [name.lstrip("-") for name in ordering]
    field_types = [model._meta.get_field(name).get_internal_type() for name in names]
    sort_key = _parse_cursor(cursor, [SORT_KEY_FIELDS[field_type]() for field_type in field_types])
    condition = Q()
    for index in reversed(range(len(ordering))):
        lookup = f"{names[index]}__{'lt' if ordering[index].startswith('-') else 'gt'}"
        # `a >= x AND (a > x OR ...)` lets an index scan start at the cursor.
        condition = Q((f"{lookup}e", sort_key[index])) & (Q((lookup, sort_key[index])) | condition)
    return condition


def _parse_cursor(cursor: str, fields: Sequence[SerializerField]) -> list[Any]:
    try:
        values = zip(fields, cursor.split(","), strict=True)
        return [field.run_validation(value) for field, value in values]
    except (ValueError, serializers.ValidationError) as error:
        raise InvalidInputError(fields={"cursor": _("Refresh the list and try again.")}) from error
