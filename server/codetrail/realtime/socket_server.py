"""Authenticates Socket.IO connections and authorizes their room joins."""

from collections.abc import Awaitable, Callable
from contextlib import suppress

import socketio
from django.conf import settings
from django.db import DatabaseError

from codetrail.realtime.pacing import RefetchQueue
from codetrail.realtime.rooms import get_redis_channel

# Maps each room name that the session of a token may join to that session's own room.
RoomResolver = Callable[[str], Awaitable[dict[str, str]]]


def create_socket_server(
    *, get_allowed_rooms: RoomResolver, is_process_busy: Callable[[], bool]
) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(settings.REDIS_URL, channel=get_redis_channel()),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so the origin grants no access.
        cors_allowed_origins="*",
    )
    refetch_queue = RefetchQueue(is_process_busy=is_process_busy)

    async def handle_connect(sid: str, environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            allowed_rooms = await get_allowed_rooms(token) if isinstance(token, str) else {}
        except DatabaseError as error:
            # After any other exception, the client gets no response and does not retry.
            raise socketio.exceptions.ConnectionRefusedError("Database is unavailable.") from error
        if not allowed_rooms:
            raise socketio.exceptions.ConnectionRefusedError("auth.token is missing or invalid.")
        # There is no session to save if the client has disconnected during the lookup.
        with suppress(KeyError):
            await server.save_session(sid, {"token": token, "allowed_rooms": allowed_rooms})

    async def handle_join(sid: str, room_name: object = None) -> bool:
        """Join `room_name`, and acknowledge with whether it was allowed at the connection.

        The app reconnects when its rooms change, so a mass reconnection costs one lookup per app.
        """
        socket_session = await server.get_session(sid)
        room = socket_session["allowed_rooms"].get(str(room_name))
        if room is None:
            return False
        await server.enter_room(sid, room)
        return True

    async def handle_reserve_refetch(sid: str) -> None:
        """Acknowledge when the app may refetch."""
        socket_session = await server.get_session(sid)
        await refetch_queue.wait_for_release(token=socket_session["token"])

    server.on("connect", handle_connect)
    server.on("join", handle_join)
    server.on("reserve_refetch", handle_reserve_refetch)
    return server
