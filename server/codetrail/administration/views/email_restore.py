from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from codetrail.administration.services.email_restore import get_email_change, restore_email
from codetrail.core.errors import ApiError
from codetrail.privacy.views.pages import render_page

TEMPLATE_NAME = "administration/email_restore.html"


# The credential is `token`, and not a cookie that another site could use.
@csrf_exempt
@transaction.non_atomic_requests
@require_http_methods(["GET", "HEAD", "POST"])
def handle_email_restore(request: HttpRequest) -> HttpResponse:
    """Only a POST restores the address, because mail scanners open links."""
    token = request.GET.get("token", "")
    is_submitted = request.method == "POST"
    try:
        change = restore_email(token=token) if is_submitted else get_email_change(token=token)
    except ApiError as error:
        error_context = {"error_message": error.message}
        return render_page(request, TEMPLATE_NAME, error_context, status=error.status_code)
    context = {"email": change.previous_email, "is_restored": is_submitted}
    return render_page(request, TEMPLATE_NAME, context)
