"""Errors that services raise. The app shows `message` to the user and branches on `code`."""

from collections.abc import Mapping

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise


class ApiError(Exception):
    status_code: int
    code: str
    message: StrOrPromise
    # False commits the request's transaction, which keeps a recorded failed attempt.
    rolls_back_transaction = True

    def __init__(
        self,
        message: StrOrPromise | None = None,
        *,
        fields: Mapping[str, StrOrPromise] | None = None,
    ) -> None:
        self.message = message or self.message
        self.fields = fields or {}
        # The exception's text reaches logs, and `message` can contain a child's name.
        super().__init__(self.code)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    message = _("Your session has ended. Please sign in again.")


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = _("Your account isn’t allowed to do this.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = _("This is no longer available.")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = _("This was changed by someone else. Please try again.")


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = _("This is too large to send. The limit is 2 MB.")


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = _("Please check what you entered.")


class OutdatedAppError(ApiError):
    # Version 1.0.0 of the app discards its session or drafts after a 401, 403 or 404.
    status_code = 426
    code = "app_outdated"
    message = _("This version of Codetrail is too old. Update it in your phone’s app store.")


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    message = _("Too many attempts. Please try again in an hour.")


class TooManyDailyAttemptsError(TooManyAttemptsError):
    message = _("Too many attempts. Please try again in 24 hours.")


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = _("Something went wrong on our side. Please try again.")


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    message = _("Codetrail is unavailable right now. Please try again in a few minutes.")
