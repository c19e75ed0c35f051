"""Repeats a request that may have failed because rows changed between two of its queries."""

import logging

from django.db import DatabaseError
from django.http import HttpRequest, HttpResponseBase
from psycopg.errors import InsufficientPrivilege
from rest_framework.permissions import SAFE_METHODS

from codetrail.core.middleware import RequestHandler

logger = logging.getLogger(__name__)

IS_RETRY_KEY = "codetrail.is_retry"


class RequestRetryMiddleware:
    """The retry reads the committed change and responds to it. A bug fails again and is a 500."""

    def __init__(self, get_response: RequestHandler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        return self.get_response(request)

    def process_exception(
        self, request: HttpRequest, exception: Exception
    ) -> HttpResponseBase | None:
        if IS_RETRY_KEY in request.META or not _is_retryable(request, exception):
            return None
        logger.warning("A request was rolled back and is retried.", exc_info=exception)
        request.META[IS_RETRY_KEY] = True
        return self.get_response(request)


def _is_retryable(request: HttpRequest, exception: Exception) -> bool:
    if request.method in SAFE_METHODS:
        # A read takes no lock, so a row that one query returns can be missing from the next.
        return not isinstance(exception, DatabaseError)
    # A policy reads other rows, such as a consent, which can change after the view's own check.
    return isinstance(exception.__cause__, InsufficientPrivilege)
