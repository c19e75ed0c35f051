"""A parent requests and cancels a meeting."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import User
from codetrail.core.row_security import bypass_row_security
from codetrail.meetings.closed_days import check_day_open
from codetrail.meetings.errors import (
    LateCancellationError,
    MeetingLimitError,
    MeetingOverlapError,
    SlotStartedError,
    SlotTakenError,
)
from codetrail.meetings.lesson_overlaps import check_no_lesson_overlap
from codetrail.meetings.models import (
    BOOKED_STATUSES,
    MAX_UPCOMING_MEETING_COUNT,
    MIN_CANCELLATION_LEAD_TIME,
    MeetingSlot,
    MeetingStatus,
)
from codetrail.meetings.selectors import list_teacher_ids
from codetrail.meetings.services.alerts import (
    CANCELLATION_TITLE,
    notify_teacher,
    record_cancellation,
)
from codetrail.meetings.services.transitions import (
    lock_parent,
    lock_slots,
    reopen_slot,
    save_status,
)
from codetrail.students.models import Student


@transaction.atomic
def request_meeting(*, parent: User, student: Student, slot_id: UUID, note: str) -> MeetingSlot:
    with bypass_row_security():
        lock_parent(parent=parent)
    # Empty if the consent ended while this request waited for the lock.
    teacher_ids = list_teacher_ids(student=student)
    with bypass_row_security():
        # Row security hides a slot that another parent holds, which would give 404 instead of 409.
        slot = get_object_or_404(lock_slots(), id=slot_id, teacher__in=teacher_ids)
    is_own_slot = slot.parent_id == parent.id and slot.student_id == student.id
    if is_own_slot and slot.status in BOOKED_STATUSES:
        return slot
    if slot.status != MeetingStatus.OPEN:
        raise SlotTakenError
    if slot.has_started:
        raise SlotStartedError
    check_day_open(slot)
    check_no_lesson_overlap([slot])
    _check_other_meetings(parent=parent, student=student, slot=slot)
    slot.parent = parent
    slot.student = student
    slot.note = note
    with bypass_row_security():
        save_status(slot=slot, status=MeetingStatus.REQUESTED)
    title = _("Meeting request about %(student)s")
    notify_teacher(slot=slot, title=title, detail=_("Please confirm or decline it."))
    return slot


@transaction.atomic
def cancel_own_meeting(*, parent: User, slot_id: UUID) -> None:
    get_object_or_404(parent.meetings, id=slot_id)
    with bypass_row_security():
        slot = get_object_or_404(lock_slots(), id=slot_id, parent=parent)
    if slot.status == MeetingStatus.CANCELLED:
        return
    if not slot.parent_can_cancel:
        raise LateCancellationError(phone_number=slot.academy.phone_number)
    # Notify first: the alerts must reference the student, whom reopening removes from the slot.
    notify_teacher(slot=slot, title=CANCELLATION_TITLE, detail=_("The parent cancelled it."))
    record_cancellation(slot=slot, detail=_("You cancelled it."))
    with bypass_row_security():
        if slot.starts_at - timezone.now() > MIN_CANCELLATION_LEAD_TIME:
            reopen_slot(slot=slot)
        else:
            save_status(slot=slot, status=MeetingStatus.CANCELLED)


def _check_other_meetings(*, parent: User, student: Student, slot: MeetingSlot) -> None:
    meetings = parent.meetings.filter(status__in=BOOKED_STATUSES)
    upcoming_meetings = meetings.filter(student=student, starts_at__gt=timezone.now())
    if upcoming_meetings.count() >= MAX_UPCOMING_MEETING_COUNT:
        raise MeetingLimitError
    if any(slot.overlaps_slot(meeting) for meeting in meetings):
        raise MeetingOverlapError
