"""The public pages that the app stores require."""

from collections.abc import Mapping

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from codetrail.core.languages import get_active_language


@transaction.non_atomic_requests
@require_safe
def render_public_page(request: HttpRequest, template_name: str) -> HttpResponse:
    return render_page(request, template_name, {})


def render_page(
    request: HttpRequest, template_name: str, context: Mapping[str, object], *, status: int = 200
) -> HttpResponse:
    """Render a template that extends privacy/base.html."""
    base_context = {
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
        "language": get_active_language(),
        "languages": settings.LANGUAGES,
    }
    return render(request, template_name, {**base_context, **context}, status=status)
