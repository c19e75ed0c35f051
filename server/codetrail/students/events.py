from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db.models import UUIDField, Value

from codetrail.accounts.events import emit_account_changed, emit_to_staff
from codetrail.accounts.models import STAFF_ROLES, SessionToken
from codetrail.core.row_security import bypass_row_security
from codetrail.realtime.events import Event, EventMessage, Payload, emit_on_commit
from codetrail.realtime.rooms import get_student_room, get_user_room
from codetrail.students.models import GuardianLink, Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.students.serializers.students import StudentSerializer


def emit_for_students(event: Event, payloads: Mapping[UUID, Payload], *, academy_id: UUID) -> None:
    """Emit each payload, keyed by student id, to that student's consented guardians and staff."""
    emit_events_for_students({event: payloads}, academy_id=academy_id)


def emit_events_for_students(
    payloads_by_event: Mapping[Event, Mapping[UUID, Payload]], *, academy_id: UUID
) -> None:
    """Like `emit_for_students`, with one lookup of the recipients for all events."""

    def list_messages() -> list[EventMessage]:
        rooms = _get_student_rooms(set().union(*payloads_by_event.values()), academy_id)
        return [
            EventMessage(event, payload, rooms[student_id])
            for event, payloads in payloads_by_event.items()
            for student_id, payload in payloads.items()
        ]

    if any(payloads_by_event.values()):
        emit_on_commit(list_messages)


def emit_student_changed(*, student: Student) -> None:
    payloads = {student.id: StudentSerializer(student).data}
    emit_for_students(Event.STUDENT_CHANGED, payloads, academy_id=student.academy_id)


def emit_guardian_accounts_changed(*, student_ids: Iterable[UUID]) -> None:
    """Make the open apps of the students' consented guardians refetch."""
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    emit_account_changed(user_ids=set().union(*guardian_ids.values()))


def emit_roster_changed(*, academy_id: UUID) -> None:
    """Make the staff's open apps refetch after a change to many students. It has no payload."""
    emit_to_staff(Event.ROSTER_CHANGED, {}, academy_id=academy_id)


def emit_access_changed(*, link: GuardianLink) -> None:
    emit_account_changed(user_ids=[link.parent_id])
    # A guardian who has withdrawn can no longer read the student.
    with bypass_row_security():
        student = link.student
    emit_student_changed(student=student)


def _get_student_rooms(student_ids: set[UUID], academy_id: UUID) -> dict[UUID, list[str]]:
    """Return, by student id, the rooms of the consented guardians and of all staff."""
    sessions = SessionToken.objects.filter_valid()
    links = GuardianLink.objects.filter_consented().filter(student__in=student_ids)
    guardian_rows = sessions.filter(user__guardian_links__in=links).values_list(
        "id", "user", "user__guardian_links__student"
    )
    staff_rows = sessions.filter(user__academy=academy_id, user__role__in=STAFF_ROLES).values_list(
        "id", "user", Value(None, output_field=UUIDField())
    )
    staff_rooms: list[str] = []
    guardian_rooms = defaultdict(list)
    for session_id, user_id, child_id in guardian_rows.union(staff_rows):
        if child_id:
            room = get_student_room(student_id=child_id, session_id=session_id)
            guardian_rooms[child_id].append(room)
        else:
            staff_rooms.append(get_user_room(user_id=user_id, session_id=session_id))
    return {student_id: staff_rooms + guardian_rooms[student_id] for student_id in student_ids}
