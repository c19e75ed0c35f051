"""Ends the future meetings of a family or teacher who loses access to them."""

from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot
from codetrail.meetings.services.alerts import notify_teacher
from codetrail.meetings.services.transitions import cancel_for_academy, lock_slots, reopen_slot
from codetrail.students.models import Student


def release_student_meetings(*, student: Student) -> None:
    """Reopen the future slots booked for `student`. Call it before deleting the student."""
    _reopen_future_meetings(Q(student=student))


def release_parent_meetings(*, parent: User, student_id: UUID | None = None) -> None:
    """Reopen the future slots that `parent` booked for `student_id`, or for any child if None."""
    condition = Q(parent=parent) if student_id is None else Q(parent=parent, student=student_id)
    _reopen_future_meetings(condition)


@bypass_row_security()
def cancel_teacher_meetings(*, teacher: User) -> None:
    """Cancel the future meetings of `teacher`, whose account is being deactivated or deleted."""
    reason = "The teacher is no longer available."
    for slot in _lock_future_meetings(Q(teacher=teacher)):
        cancel_for_academy(slot=slot, reason=reason, cancelled_by=teacher)


@bypass_row_security()
def _reopen_future_meetings(condition: Q) -> None:
    for slot in _lock_future_meetings(condition):
        reopen_slot(slot=slot)
        # This alert names no student, because it outlives the student's deletion.
        notify_teacher(slot=slot, title="A meeting was cancelled", detail="The slot is open again.")


def _lock_future_meetings(condition: Q) -> list[MeetingSlot]:
    slots = lock_slots().filter(condition, status__in=BOOKED_STATUSES, starts_at__gt=timezone.now())
    return list(slots)
