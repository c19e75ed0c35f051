from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db.models import Q

from codetrail.accounts.events import (
    emit_account_changed,
    emit_to_staff,
    list_sessions,
    list_staff_rooms,
)
from codetrail.core.row_security import bypass_row_security
from codetrail.realtime.events import Event, EventMessage, Payload, emit_on_commit
from codetrail.realtime.rooms import get_student_room
from codetrail.students.models import GuardianLink, Student
from codetrail.students.selectors.guardians import get_consented_guardian_ids
from codetrail.students.serializers.students import StudentSerializer


def emit_for_students(event: Event, payloads: Mapping[UUID, Payload], *, academy_id: UUID) -> None:
    """Emit each payload, keyed by student id, to that student's consented guardians and staff."""

    def list_messages() -> list[EventMessage]:
        staff_rooms = list_staff_rooms(academy_id=academy_id)
        guardian_rooms = _get_guardian_rooms(list(payloads))
        return [
            EventMessage(payload, guardian_rooms[student_id] + staff_rooms)
            for student_id, payload in payloads.items()
        ]

    emit_on_commit(event, list_messages)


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


def _get_guardian_rooms(student_ids: list[UUID]) -> dict[UUID, list[str]]:
    guardian_ids = get_consented_guardian_ids(student_ids=student_ids)
    sessions = list_sessions(Q(user_id__in=set().union(*guardian_ids.values())))
    return {
        student_id: [
            get_student_room(student_id=student_id, session_id=session_id)
            for session_id, user_id in sessions
            if user_id in guardian_ids[student_id]
        ]
        for student_id in student_ids
    }


def emit_access_changed(*, link: GuardianLink) -> None:
    emit_account_changed(user_ids=[link.parent_id])
    # A guardian who has withdrawn can no longer read the student.
    with bypass_row_security():
        student = link.student
    emit_student_changed(student=student)
