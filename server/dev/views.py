from django.http import HttpRequest, JsonResponse

from dev.outbox import Outbox
from dev.seed.logins import SEEDED_LOGINS

LOOPBACK_ADDRESSES = {"127.0.0.1", "::1"}


def list_outbox_messages(request: HttpRequest, outbox: Outbox) -> JsonResponse:
    messages = outbox.list_messages()
    if request.META["REMOTE_ADDR"] not in LOOPBACK_ADDRESSES:
        messages = [message for message in messages if message["to"] in SEEDED_LOGINS]
    if "to" in request.GET:
        messages = [message for message in messages if message["to"] == request.GET["to"]]
    return JsonResponse(messages, safe=False)
