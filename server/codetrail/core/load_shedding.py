"""Lets an overloaded web process recover, instead of serving requests that have timed out."""

from datetime import timedelta

from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone
from rest_framework.permissions import SAFE_METHODS

from codetrail.core.error_handlers import build_error_response
from codetrail.core.errors import ServerError
from codetrail.core.middleware import RequestHandler
from codetrail.core.request_limits import ServerBusyError
from codetrail.core.request_time import get_request_time

# Below the app's timeout of 15 seconds, after which it goes offline and sends probes.
MAX_READ_QUEUE_TIME = timedelta(seconds=10)


class OverloadedError(ServerError):
    status_code = 503
    code = "overloaded"
    message = ServerBusyError.message


def shed_delayed_reads(get_response: RequestHandler) -> RequestHandler:
    """Refuse a read that waited too long for a thread. The app keeps showing its cached data."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        queue_time = timezone.now() - get_request_time()
        if request.method in SAFE_METHODS and queue_time > MAX_READ_QUEUE_TIME:
            return build_error_response(OverloadedError())
        return get_response(request)

    return handle_request
