"""The files that iOS and Android fetch from PASSKEY_DOMAIN. They are not part of the API."""

from django.db import transaction
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

from codetrail.passkeys.association import build_android_asset_links, build_apple_association


@require_safe
@transaction.non_atomic_requests
def get_apple_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_apple_association())


@require_safe
@transaction.non_atomic_requests
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_android_asset_links(), safe=False)
