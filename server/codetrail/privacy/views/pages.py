"""The public pages that the app stores require."""

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import get_language
from django.views.decorators.http import require_safe


@transaction.non_atomic_requests
@require_safe
def render_public_page(request: HttpRequest, template_name: str) -> HttpResponse:
    context = {
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
        "language": get_language(),
        "languages": settings.LANGUAGES,
    }
    return render(request, template_name, context)
