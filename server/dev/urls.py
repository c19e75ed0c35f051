from django.urls import include, path

from config import urls as production_urls
from dev.outbox import EMAIL_OUTBOX, PUSH_OUTBOX
from dev.views import list_outbox_messages

urlpatterns = [
    path("", include(production_urls)),
    path("dev/emails", list_outbox_messages, {"outbox": EMAIL_OUTBOX}),
    path("dev/pushes", list_outbox_messages, {"outbox": PUSH_OUTBOX}),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500
