"""Entry point of the web process: the HTTP API and Socket.IO on one port."""

import os

import django
import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

from codetrail.core.row_security import APPLICATION_ROLE
from codetrail.realtime.socket_server import create_socket_server


def configure_web_database() -> None:
    """Keep one connection per thread, opened as the role to which row security applies."""
    database = settings.DATABASES["default"]
    # psycopg's pool backs off after each dropped connection, and times out if all were dropped.
    database["CONN_MAX_AGE"] = None
    # Row policies inflate cost estimates, so JIT would spend 60 ms on queries that take 1 ms.
    database["OPTIONS"]["options"] = f"-c role={APPLICATION_ROLE} -c jit=off"


def create_application() -> socketio.ASGIApp:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    configure_web_database()
    django.setup(set_prefix=False)
    # This module imports models, which requires django.setup().
    from codetrail.students.socket_rooms import get_allowed_rooms

    http_application = WSGIMiddleware(WSGIHandler(), workers=settings.WEB_THREAD_COUNT)
    socket_server = create_socket_server(get_allowed_rooms=get_allowed_rooms)
    return socketio.ASGIApp(socket_server, http_application)


application = create_application()
