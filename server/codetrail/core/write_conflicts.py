"""Responds with 409 to a write that PostgreSQL rolled back because of a concurrent one."""

import logging

from django.http import HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin
from django.utils.translation import gettext_lazy as _
from psycopg import errors
from rest_framework.permissions import SAFE_METHODS

from codetrail.core.error_handlers import build_error_response
from codetrail.core.errors import ConflictError

logger = logging.getLogger(__name__)

CONCURRENCY_ERRORS = (
    errors.DeadlockDetected,
    errors.LockNotAvailable,
    # The referenced row was deleted after the request read it.
    errors.ForeignKeyViolation,
)


class ConcurrentWriteError(ConflictError):
    code = "concurrent_write"
    message = _("Someone else was saving at the same moment. Please try again.")


class WriteConflictMiddleware(MiddlewareMixin):
    """Foreign keys are checked at the commit, which the API's exception handler does not cover."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> JsonResponse | None:
        cause = exception.__cause__
        if request.method in SAFE_METHODS or not isinstance(cause, CONCURRENCY_ERRORS):
            return None
        logger.warning("A write was rolled back.", exc_info=exception)
        return build_error_response(ConcurrentWriteError())
