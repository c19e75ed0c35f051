"""Status changes that several services share. The caller holds the slot's row lock."""

from collections.abc import Sequence

from django.db.models import QuerySet
from django_stubs_ext import StrPromise

from codetrail.accounts.models import User
from codetrail.meetings.events import emit_meeting_changed
from codetrail.meetings.models import MeetingSlot, MeetingStatus
from codetrail.meetings.services.alerts import CANCELLATION_TITLE, notify_parent, notify_teachers


def lock_parent(*, parent: User) -> None:
    """Order the requests of `parent` against each other and against the end of their consent."""
    User.objects.select_for_update(no_key=True).get(id=parent.id)


def lock_slots() -> QuerySet[MeetingSlot]:
    """Lock the selected rows, so that concurrent requests read the updated status."""
    slots = MeetingSlot.objects.select_related("academy", "teacher").order_by("id")
    return slots.select_for_update(of=["self"])


def save_status(*, slot: MeetingSlot, status: MeetingStatus) -> None:
    slot.status = status
    slot.save()
    emit_meeting_changed(slot=slot, parent_id=slot.parent_id)


def reopen_slot(*, slot: MeetingSlot) -> None:
    previous_parent_id = slot.parent_id
    slot.status = MeetingStatus.OPEN
    slot.parent = None
    slot.student = None
    slot.note = ""
    slot.save()
    emit_meeting_changed(slot=slot, parent_id=previous_parent_id)


def cancel_for_academy(
    *, slots: Sequence[MeetingSlot], reason: StrPromise, cancelled_by: User | None = None
) -> None:
    """Cancel `slots`, and notify their parents and teachers with the user-facing `reason`."""
    for slot in slots:
        save_status(slot=slot, status=MeetingStatus.CANCELLED)
        notify_parent(slot=slot, title=CANCELLATION_TITLE, detail=reason)
    colleague_slots = [slot for slot in slots if slot.teacher != cancelled_by]
    notify_teachers(slots=colleague_slots, title=CANCELLATION_TITLE, detail=reason)
