"""Events of the `accounts` and `students` apps, which cannot import this app themselves."""

from collections.abc import Iterable
from uuid import UUID

from codetrail.notifications.realtime import Event, emit_for_students, emit_to_users
from codetrail.students.models import Student
from codetrail.students.serializers.students import StudentSerializer


def emit_student_changed(*, student: Student) -> None:
    payloads = {student.id: StudentSerializer(student).data}
    emit_for_students(Event.STUDENT_CHANGED, payloads, academy_id=student.academy_id)


def emit_account_changed(*, user_ids: Iterable[UUID]) -> None:
    """Make the open apps of `user_ids` refetch `GET /me`. The event has no payload."""
    emit_to_users(Event.ACCOUNT_CHANGED, {}, user_ids=user_ids)
