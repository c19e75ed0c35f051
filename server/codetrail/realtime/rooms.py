"""Socket.IO room names.

A client joins `user:{id}` or `student:{id}`. The server keeps one room per session behind each
name and selects the allowed sessions when it emits, so revoked access needs no socket cleanup.
"""

from uuid import UUID

from django.conf import settings


def get_user_room(*, user_id: UUID, session_id: UUID) -> str:
    return f"user:{user_id}:{session_id}"


def get_student_room(*, student_id: UUID, session_id: UUID) -> str:
    return f"student:{student_id}:{session_id}"


def get_redis_channel() -> str:
    return f"{settings.REDIS_KEY_PREFIX}socketio"
