"""Limits the requests that can take seconds of CPU time, so that they cannot delay all others."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.translation import gettext_lazy as _

from codetrail.core.advisory_locks import try_transaction_lock
from codetrail.core.errors import ApiError, TooManyAttemptsError
from codetrail.core.rate_limits import HourlyRateLimit


class RequestInProgressError(TooManyAttemptsError):
    code = "request_in_progress"
    message = _("We’re still working on your last request. Please try again in a moment.")


class ServerBusyError(TooManyAttemptsError):
    code = "server_busy"
    message = _("Codetrail is busy right now. Please try again in a moment.")


def limit_exports(*, user_id: UUID) -> AbstractContextManager[None]:
    return _limit_requests("export", user_id, hourly_count=settings.EXPORTS_PER_HOUR)


def limit_previews(*, subject: str, user_id: UUID) -> AbstractContextManager[None]:
    """The previews of each `subject`, such as "roster", are counted separately."""
    return _limit_requests(f"{subject}-preview", user_id, hourly_count=settings.PREVIEWS_PER_HOUR)


@contextmanager
def _limit_requests(kind: str, user_id: UUID, *, hourly_count: int) -> Iterator[None]:
    """Refuse at once instead of waiting, because a waiting request occupies a web thread."""
    if not try_transaction_lock(f"{kind}:user:{user_id}"):
        raise RequestInProgressError
    slot_indexes = range(settings.EXPENSIVE_REQUEST_CONCURRENCY)
    if not any(try_transaction_lock(f"{kind}:slot:{index}") for index in slot_indexes):
        raise ServerBusyError
    HourlyRateLimit(name=kind, max_attempt_count=hourly_count).record_attempt(str(user_id))
    try:
        with transaction.atomic():
            yield
    except ApiError as error:
        # The block is rolled back already, and a refused input counts as an attempt.
        error.rolls_back_transaction = False
        raise
