from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def disable_http_caching(get_response: RequestHandler) -> RequestHandler:
    """Keep responses out of the phone's unencrypted HTTP cache."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


def isolate_timezone(get_response: RequestHandler) -> RequestHandler:
    """Deactivate the academy's time zone, which authentication activates, after the request."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        with timezone.override(None):
            return get_response(request)

    return handle_request
