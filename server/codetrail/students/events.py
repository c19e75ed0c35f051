from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.events import emit_account_changed, emit_to_staff
from codetrail.accounts.models import STAFF_ROLES, SessionToken, User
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
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    recipients = User.objects.filter(
        Q(academy=academy_id, role__in=STAFF_ROLES) | Q(id__in=set().union(*guardian_ids.values()))
    )
    sessions = SessionToken.objects.filter_valid().filter(user__in=recipients)
    rooms: dict[UUID, list[str]] = {student_id: [] for student_id in student_ids}
    for session_id, user_id, role in sessions.values_list("id", "user", "user__role"):
        for student_id, student_rooms in rooms.items():
            if role in STAFF_ROLES:
                student_rooms.append(get_user_room(user_id=user_id, session_id=session_id))
            elif user_id in guardian_ids[student_id]:
                student_rooms.append(get_student_room(student_id=student_id, session_id=session_id))
    return rooms
