from collections.abc import Callable, Mapping
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar

from django.db import transaction
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.accounts.authentication import AuthenticatedRequest
from codetrail.core.request_limits import limit_previews
from codetrail.core.validation import validate_query
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.serializers.changes import (
    PreviewQuerySerializer,
    TimetableChangeSerializer,
)

View = TypeVar("View", bound=APIView)
Parameters = ParamSpec("Parameters")


def allow_preview(
    handler: Callable[Concatenate[View, AuthenticatedRequest, Parameters], Response],
) -> Callable[Concatenate[View, AuthenticatedRequest, Parameters], Response]:
    """With `?preview=true`, roll back everything that `handler` writes, sends and emits.

    A preview thus runs the same code as the write, and cannot differ from it.
    """

    @wraps(handler)
    def handle_request(
        view: View,
        request: AuthenticatedRequest,
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Response:
        if not validate_query(request, PreviewQuerySerializer)["preview"]:
            return handler(view, request, *args, **kwargs)
        with (
            limit_previews(subject=handler.__qualname__, user_id=request.user.id),
            transaction.atomic(),
        ):
            response = handler(view, request, *args, **kwargs)
            transaction.set_rollback(True)
        return response

    return handle_request


def build_change_response(
    change: TimetableChange, record: Mapping[str, object] | None = None, *, status: int = 200
) -> Response:
    """Return a `TimetableWriteSerializer` body, with the fields of the saved `record`."""
    body = {**(record or {}), "timetable_change": TimetableChangeSerializer(change).data}
    return Response(body, status=status)
