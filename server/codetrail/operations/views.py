from django.db import transaction
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

from codetrail.operations.selectors import check_dependencies


@require_safe
@transaction.non_atomic_requests
def get_readiness(request: HttpRequest) -> JsonResponse:
    """Report each dependency to the operator's monitoring. The app does not use this route."""
    results = check_dependencies()
    return JsonResponse(results, status=200 if all(results.values()) else 503)
