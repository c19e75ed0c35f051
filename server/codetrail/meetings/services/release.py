"""Ends the future meetings that can no longer take place."""

from uuid import UUID

from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrPromise

from codetrail.accounts.models import Academy, User
from codetrail.core.row_security import bypass_row_security
from codetrail.core.translation import interpolate_lazy
from codetrail.meetings.closed_days import build_closed_day_condition
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot
from codetrail.meetings.services.alerts import notify_teacher, record_cancellation
from codetrail.meetings.services.transitions import (
    cancel_for_academy,
    lock_parent,
    lock_slots,
    reopen_slot,
)
from codetrail.scheduling.models import CourseClass, Enrollment
from codetrail.students.models import Student


def release_student_meetings(*, student: Student) -> None:
    """Reopen the future slots booked for `student`. Call it before deleting the student."""
    _reopen_future_meetings(Q(student=student))


@bypass_row_security()
def release_parent_meetings(*, parent: User, student_id: UUID | None = None) -> None:
    """Reopen the future slots that `parent` booked for `student_id`, or for any child if None."""
    lock_parent(parent=parent)
    condition = Q(parent=parent) if student_id is None else Q(parent=parent, student=student_id)
    _reopen_future_meetings(condition)


@bypass_row_security()
def cancel_teacher_meetings(*, teacher: User) -> None:
    """Cancel the future meetings of `teacher`, whose account is being deactivated or deleted."""
    reason = _("The teacher is no longer available.")
    slots = _lock_future_meetings(Q(teacher=teacher))
    cancel_for_academy(slots=slots, reason=reason, cancelled_by=teacher)


def cancel_closed_meetings(*, academy: Academy) -> None:
    reason = _("The academy is closed on that day.")
    _cancel_future_meetings(Q(academy=academy) & build_closed_day_condition(academy), reason)


def cancel_student_meetings(*, student: Student) -> None:
    """Cancel the future meetings about `student`, who was archived."""
    reason = interpolate_lazy(_("%(student)s no longer attends the academy."), student=student.name)
    _cancel_future_meetings(Q(student=student), reason)


def cancel_class_meetings(*, course_class: CourseClass) -> None:
    """Cancel the archived class's meetings, unless its teacher still teaches the child."""
    remaining_enrollments = Enrollment.objects.filter(
        course_class__teacher=course_class.teacher_id, course_class__archived=False
    ).filter_unfinished(course_class.academy.get_local_date())
    condition = Q(
        teacher=course_class.teacher_id, student__in=course_class.enrollments.values("student")
    ) & ~Q(student__in=remaining_enrollments.values("student"))
    reason = interpolate_lazy(_("%(class_name)s has ended."), class_name=course_class.name)
    _cancel_future_meetings(condition, reason)


def _cancel_future_meetings(condition: Q, reason: StrPromise) -> None:
    cancel_for_academy(slots=_lock_future_meetings(condition), reason=reason)


@bypass_row_security()
def _reopen_future_meetings(condition: Q) -> None:
    for slot in _lock_future_meetings(condition):
        # A guardian who consents again reads this update.
        record_cancellation(slot=slot, detail=_("It was cancelled when your consent ended."))
        reopen_slot(slot=slot)
        # This alert names no student, because it is kept after the student's deletion.
        notify_teacher(
            slot=slot, title=_("A meeting was cancelled"), detail=_("The slot is open again.")
        )


def _lock_future_meetings(condition: Q) -> list[MeetingSlot]:
    slots = lock_slots().filter(condition, status__in=BOOKED_STATUSES, starts_at__gt=timezone.now())
    return list(slots)
