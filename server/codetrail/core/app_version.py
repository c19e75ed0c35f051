"""Refuses the API requests of an app that is older than `settings.MIN_APP_VERSION`."""

import re
from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.utils.deprecation import MiddlewareMixin

from codetrail.core.error_handlers import build_error_response
from codetrail.core.errors import OutdatedAppError

APP_VERSION_HEADER = "App-Version"
VERSION_PATTERN = re.compile(r"([0-9]{1,9})\.([0-9]{1,9})\.([0-9]{1,9})")


class MinAppVersionMiddleware(MiddlewareMixin):
    """Applies to every `APIView` that does not set `requires_app_version = False`."""

    def process_view(
        self, request: HttpRequest, view: Callable[..., object], *view_arguments: object
    ) -> JsonResponse | None:
        version = _parse_version(request.headers.get(APP_VERSION_HEADER, ""))
        if _requires_app_version(view) and version < _parse_version(settings.MIN_APP_VERSION):
            return build_error_response(OutdatedAppError())
        return None


def _requires_app_version(view: Callable[..., object]) -> bool:
    # `APIView.as_view` sets `cls`, which the views of public pages lack.
    return hasattr(view, "cls") and getattr(view.cls, "requires_app_version", True)


def _parse_version(text: str) -> tuple[int, ...]:
    """Return the major, minor and patch number. Malformed `text` sorts before every version."""
    match = VERSION_PATTERN.match(text)
    return tuple(int(number) for number in match.groups()) if match else ()
