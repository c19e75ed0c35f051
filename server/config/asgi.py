"""Entry point of the web process: the HTTP API and Socket.IO on one port."""

import os

import django
import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

from codetrail.core.row_security import APPLICATION_ROLE


def configure_web_database() -> None:
    """Pool connections and open them as the role to which row security applies."""
    options = settings.DATABASES["default"]["OPTIONS"]
    # Django's `assume_role` option deadlocks with the pool, so the role is a startup parameter.
    options["options"] = f"-c role={APPLICATION_ROLE}"
    # Socket.IO handlers query on one additional thread.
    options["pool"] = {"min_size": 1, "max_size": settings.WEB_THREAD_COUNT + 1, "timeout": 10}


def create_application() -> socketio.ASGIApp:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    configure_web_database()
    django.setup(set_prefix=False)
    # This module imports models, which requires django.setup().
    from codetrail.notifications.socket_server import create_socket_server

    http_application = WSGIMiddleware(WSGIHandler(), workers=settings.WEB_THREAD_COUNT)
    return socketio.ASGIApp(create_socket_server(), http_application)


application = create_application()
