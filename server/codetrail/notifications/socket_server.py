"""Authenticates Socket.IO connections and authorizes their room joins."""

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import DatabaseError, close_old_connections, transaction

from codetrail.accounts.models import Role
from codetrail.accounts.services.sessions import authenticate_session
from codetrail.notifications.rooms import get_redis_channel, get_student_room, get_user_room
from codetrail.students.models import Student


def create_socket_server() -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(settings.REDIS_URL, channel=get_redis_channel()),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants no access.
        cors_allowed_origins="*",
    )

    async def handle_connect(sid: str, environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            is_authenticated = isinstance(token, str) and await _get_allowed_rooms(token)
        except DatabaseError as error:
            # After any other exception, the client gets no response and does not retry.
            raise socketio.exceptions.ConnectionRefusedError("Database is unavailable.") from error
        if not is_authenticated:
            raise socketio.exceptions.ConnectionRefusedError("auth.token is missing or invalid.")
        await server.save_session(sid, {"token": token})

    async def handle_join(sid: str, room_name: object = None) -> bool:
        """Join `room_name`, and acknowledge with whether the join was allowed."""
        socket_session = await server.get_session(sid)
        try:
            allowed_rooms = await _get_allowed_rooms(socket_session["token"])
        except DatabaseError:
            # The client reconnects and joins its rooms again.
            await server.disconnect(sid)
            return False
        room = allowed_rooms.get(str(room_name))
        if room is None or not server.manager.is_connected(sid, "/"):
            return False
        await server.enter_room(sid, room)
        return True

    server.on("connect", handle_connect)
    server.on("join", handle_join)
    return server


@sync_to_async
def _get_allowed_rooms(token: str) -> dict[str, str]:
    """Map each room name that the session of `token` may join to that session's own room."""
    # No request_started signal schedules the connection's health check here.
    close_old_connections()
    with transaction.atomic():
        session = authenticate_session(token=token)
        if session is None:
            return {}
        user = session.user
        rooms = {f"user:{user.id}": get_user_room(user_id=user.id, session_id=session.id)}
        if user.role == Role.PARENT:
            # Row security excludes the children without this parent's consent.
            children = Student.objects.filter(guardian_links__parent=user)
            for student_id in children.values_list("id", flat=True):
                room = get_student_room(student_id=student_id, session_id=session.id)
                rooms[f"student:{student_id}"] = room
        return rooms
