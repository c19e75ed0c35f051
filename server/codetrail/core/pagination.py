from typing import Any
from urllib.parse import parse_qs, urlsplit

from rest_framework.pagination import CursorPagination
from rest_framework.response import Response


class FeedPagination(CursorPagination):
    """Pages of `{results, next_cursor}`, newest first. Subclass it to change `ordering`."""

    ordering: str | tuple[str, ...] = ("-created_at", "-id")
    page_size = 30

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
