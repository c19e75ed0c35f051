from collections.abc import Sequence
from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class FeedPagination(CursorPagination):
    """Pages of `{results, next_cursor}`, newest first. Subclass it to change `ordering`."""

    ordering: str | tuple[str, ...] = ("-created_at", "-id")
    page_size = 30

    def paginate_queryset(
        self, queryset: QuerySet[Any] | Sequence[Any], request: Request, view: APIView | None = None
    ) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (DataError, ValidationError) as error:
            # The base class filters by the cursor's position without validating it.
            raise NotFound from error

    def get_paginated_response(self, data: object) -> Response:
        return Response({"results": data, "next_cursor": self._get_next_cursor()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
            "required": ["results", "next_cursor"],
        }

    def _get_next_cursor(self) -> str | None:
        next_url = self.get_next_link()
        if next_url is None:
            return None
        return parse_qs(urlsplit(next_url).query)[self.cursor_query_param][0]
