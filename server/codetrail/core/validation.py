from typing import Any

from rest_framework.exceptions import ParseError
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    try:
        data = request.data
    except RecursionError as error:
        raise ParseError("JSON nesting exceeds the recursion limit.") from error
    return _get_validated_data(serializer_class(data=data))


def validate_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.query_params.dict()))


def _get_validated_data(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
