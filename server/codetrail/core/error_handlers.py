"""Converts every error to the response body `{code, message, fields}`."""

import sys

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError, connection, transaction
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions

from codetrail.core.errors import (
    ApiError,
    DatabaseUnavailableError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServerError,
    UnauthenticatedError,
)
from codetrail.core.views import PublicAPIView


def handle_api_exception(exception: Exception, context: dict[str, object]) -> JsonResponse | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    if error.rolls_back_transaction and not isinstance(context["view"], PublicAPIView):
        transaction.set_rollback(True)
    return build_error_response(error)


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    # A deadlock or a statement timeout is also an OperationalError, but leaves a connection open.
    if isinstance(sys.exception(), OperationalError) and connection.connection is None:
        return build_error_response(DatabaseUnavailableError())
    return build_error_response(ServerError())


def build_error_response(error: ApiError) -> JsonResponse:
    body = {"code": error.code, "message": error.message, "fields": error.fields}
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else {}
    return JsonResponse(body, status=error.status_code, headers=headers)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            fields = _flatten_messages(exception.detail, path=[])
            return InvalidInputError(fields.pop("", None), fields=fields)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return UnauthenticatedError()
        case exceptions.PermissionDenied():
            return ForbiddenError()
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case RequestDataTooBig():
            return PayloadTooLargeError()
        case exceptions.APIException():
            return _ProtocolError(exception)
    return None


class _ProtocolError(ApiError):
    """A malformed body, an unsupported method or an unsupported media type."""

    def __init__(self, exception: exceptions.APIException) -> None:
        self.status_code = exception.status_code
        self.code = exception.default_code
        super().__init__(str(exception.detail))


def _flatten_messages(detail: object, *, path: list[str]) -> dict[str, str]:
    """Map each field's dotted path, such as `entries.0.score`, to its first message."""
    if isinstance(detail, list) and detail and isinstance(detail[0], str):
        return {".".join(path): str(detail[0])}
    if isinstance(detail, list):
        detail = dict(enumerate(detail))
    if not isinstance(detail, dict):
        return {".".join(path): str(detail)}
    messages: dict[str, str] = {}
    for key, child in detail.items():
        child_path = path if key == "non_field_errors" else [*path, str(key)]
        messages.update(_flatten_messages(child, path=child_path))
    return messages
