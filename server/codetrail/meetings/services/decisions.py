"""Staff confirm and cancel meetings. Row security limits a teacher to their own slots."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from codetrail.accounts.models import User
from codetrail.core.jobs import process_each_row
from codetrail.meetings.errors import MeetingCancelledError, SlotStartedError
from codetrail.meetings.lesson_overlaps import check_no_lesson_overlap
from codetrail.meetings.models import MeetingSlot, MeetingStatus
from codetrail.meetings.services.alerts import notify_parent, notify_teacher
from codetrail.meetings.services.transitions import cancel_for_academy, lock_slots, save_status


@transaction.atomic
def confirm_meeting(*, staff: User, slot_id: UUID, student_id: UUID) -> MeetingSlot:
    slot = _lock_meeting(slot_id=slot_id, student_id=student_id)
    if slot.status == MeetingStatus.CONFIRMED:
        return slot
    if slot.status == MeetingStatus.CANCELLED:
        raise MeetingCancelledError
    check_no_lesson_overlap([slot])
    save_status(slot=slot, status=MeetingStatus.CONFIRMED)
    title = _("Meeting about %(student)s confirmed")
    notify_parent(slot=slot, title=title, detail=_("See you then."))
    if staff != slot.teacher:
        notify_teacher(slot=slot, title=title, detail=_("An admin confirmed it for you."))
    return slot


@transaction.atomic
def cancel_meeting(*, staff: User, slot_id: UUID, student_id: UUID) -> MeetingSlot:
    slot = _lock_meeting(slot_id=slot_id, student_id=student_id)
    if slot.status == MeetingStatus.REQUESTED:
        _decline_request(slot=slot, staff=staff)
    elif slot.status == MeetingStatus.CONFIRMED:
        cancel_for_academy(
            slots=[slot], reason=_("The academy had to cancel it."), cancelled_by=staff
        )
    return slot


def cancel_expired_requests() -> None:
    """Cancel the requests that are still unconfirmed at their start."""
    is_expired = Q(status=MeetingStatus.REQUESTED, starts_at__lte=timezone.now())

    def cancel_request(slot_id: UUID) -> None:
        if slot := lock_slots().filter(is_expired, id=slot_id).first():
            cancel_for_academy(slots=[slot], reason=_("It was not confirmed in time."))

    slot_ids = MeetingSlot.objects.filter(is_expired).values_list("id", flat=True)
    process_each_row(slot_ids, cancel_request)


def _decline_request(*, slot: MeetingSlot, staff: User) -> None:
    slot.is_declined = True
    save_status(slot=slot, status=MeetingStatus.CANCELLED)
    title = _("Meeting request about %(student)s declined")
    notify_parent(slot=slot, title=title, detail=_("Please choose another time."))
    if staff != slot.teacher:
        notify_teacher(slot=slot, title=title, detail=_("An admin declined it for you."))


def _lock_meeting(*, slot_id: UUID, student_id: UUID) -> MeetingSlot:
    slot = get_object_or_404(lock_slots(), id=slot_id)
    if slot.student_id != student_id:
        raise MeetingCancelledError
    if slot.has_started:
        raise SlotStartedError
    return slot
