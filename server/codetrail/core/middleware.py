from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone, translation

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


def activate_request_language(get_response: RequestHandler) -> RequestHandler:
    """Use `Accept-Language`, or the `lang` parameter with which the app opens a public page.

    Unlike Django's `LocaleMiddleware`, this deactivates the language after the request.
    """

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        language = request.GET.get("lang", "")
        if language not in dict(settings.LANGUAGES):
            language = translation.get_language_from_request(request)
        with translation.override(language):
            return get_response(request)

    return handle_request
