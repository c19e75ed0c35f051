from asgiref.sync import sync_to_async
from django.db import close_old_connections, transaction

from codetrail.accounts.models import Role
from codetrail.accounts.services.sessions import authenticate_session
from codetrail.realtime.rooms import get_student_room, get_user_room
from codetrail.students.models import Student


@sync_to_async
def get_allowed_rooms(token: str) -> dict[str, str]:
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
