from collections.abc import Callable
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar

from django.db import transaction
from rest_framework.response import Response
from rest_framework.views import APIView

from codetrail.core.validation import validate_query
from codetrail.timetable.serializers.changes import PreviewQuerySerializer

View = TypeVar("View", bound=APIView)
Parameters = ParamSpec("Parameters")


def allow_preview(
    handler: Callable[Concatenate[View, Parameters], Response],
) -> Callable[Concatenate[View, Parameters], Response]:
    """With `?preview=true`, roll back everything that `handler` writes, sends and emits.

    A preview thus runs the same code as the write, and cannot differ from it.
    """

    @wraps(handler)
    def handle_request(
        view: View, /, *args: Parameters.args, **kwargs: Parameters.kwargs
    ) -> Response:
        is_preview = validate_query(view.request, PreviewQuerySerializer)["preview"]
        response = handler(view, *args, **kwargs)
        if is_preview:
            transaction.set_rollback(True)
        return response

    return handle_request
