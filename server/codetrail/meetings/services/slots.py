"""Staff offer and remove open slots."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext

from codetrail.accounts.models import Academy, Role, User
from codetrail.accounts.services.academies import lock_user
from codetrail.core.date_formats import format_time
from codetrail.core.errors import ForbiddenError, InvalidInputError
from codetrail.meetings.closed_days import check_day_open
from codetrail.meetings.errors import SlotBookedError
from codetrail.meetings.events import emit_meeting_changed
from codetrail.meetings.lesson_overlaps import check_no_lesson_overlap
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot, MeetingStatus
from codetrail.meetings.services.alerts import notify_parent, notify_teacher
from codetrail.meetings.services.transitions import cancel_for_academy, lock_slots
from codetrail.scheduling.locks import lock_timetable
from codetrail.scheduling.services.lessons import generate_academy_lessons

MAX_UPCOMING_SLOT_COUNT = 300


@dataclass(frozen=True)
class OfferedSlots:
    slots: list[MeetingSlot]
    booked_count: int


@transaction.atomic
def offer_slots(
    *,
    staff: User,
    teacher: User,
    slot_date: date,
    start_time: time,
    end_time: time,
    duration_min: int,
) -> OfferedSlots:
    """Divide the time range into slots. An identical slot is reused, so a retry creates none."""
    if staff.role != Role.ADMIN and teacher != staff:
        raise ForbiddenError
    lock_timetable(academy_id=staff.get_academy().id)
    # Lock the teacher, so that concurrent offers read each other's slots.
    teacher = lock_user(user=teacher)
    academy = teacher.get_academy()
    # Arithmetic in UTC keeps the durations exact across a daylight saving change.
    range_start = datetime.combine(slot_date, start_time, academy.get_zone()).astimezone(UTC)
    range_end = datetime.combine(slot_date, end_time, academy.get_zone()).astimezone(UTC)
    existing_slots = _list_unfinished_slots(teacher)
    slots = []
    for starts_at in _divide_range(range_start, range_end, duration_min):
        slot = MeetingSlot(
            academy=academy, teacher=teacher, starts_at=starts_at, duration_min=duration_min
        )
        slots.append(_resolve_overlap(slot, existing_slots))

    open_slots = [slot for slot in slots if slot.status == MeetingStatus.OPEN]
    if not open_slots:
        raise InvalidInputError(_("Parents have already booked these times."))
    new_slots = [slot for slot in slots if slot not in existing_slots]
    if len(existing_slots) + len(new_slots) > MAX_UPCOMING_SLOT_COUNT:
        raise InvalidInputError(
            _("A teacher can have up to %(count)s upcoming slots.")
            % {"count": MAX_UPCOMING_SLOT_COUNT}
        )
    MeetingSlot.objects.bulk_create(new_slots)
    check_day_open(slots[0])
    generate_academy_lessons(academy=academy, until=slot_date)
    check_no_lesson_overlap(open_slots)
    emit_meeting_changed(slot=open_slots[0], parent_id=None)
    return OfferedSlots(slots=open_slots, booked_count=len(slots) - len(open_slots))


@transaction.atomic
def remove_slot(*, slot_id: UUID) -> None:
    slot = get_object_or_404(lock_slots(), id=slot_id)
    if slot.status != MeetingStatus.OPEN:
        raise SlotBookedError
    emit_meeting_changed(slot=slot, parent_id=None)
    slot.delete()


def move_slots_to_zone(*, academy: Academy, previous_zone: ZoneInfo) -> None:
    """Give the future slots of `academy` the local times that they had in `previous_zone`."""
    moved_slots = []
    for slot in lock_slots().filter(academy=academy, starts_at__gt=timezone.now()):
        starts_at = slot.starts_at.astimezone(previous_zone).replace(tzinfo=academy.get_zone())
        if starts_at != slot.starts_at:
            slot.starts_at = starts_at
            moved_slots.append(slot)
    MeetingSlot.objects.bulk_update(moved_slots, ["starts_at"])
    for slot in moved_slots:
        if slot.status in BOOKED_STATUSES:
            _announce_or_cancel_meeting(slot)


def _announce_or_cancel_meeting(slot: MeetingSlot) -> None:
    if slot.starts_at <= timezone.now():
        reason = _("That time has passed in the academy’s new time zone.")
        cancel_for_academy(slots=[slot], reason=reason)
        return
    title = _("New time zone for the meeting about %(student)s")
    detail = _("This time is in the academy’s new time zone.")
    notify_parent(slot=slot, title=title, detail=detail)
    notify_teacher(slot=slot, title=title, detail=detail)
    emit_meeting_changed(slot=slot, parent_id=slot.parent_id)


def _divide_range(range_start: datetime, range_end: datetime, duration_min: int) -> list[datetime]:
    """Return the start of each whole slot in the range."""
    duration = timedelta(minutes=duration_min)
    slot_count = (range_end - range_start) // duration
    if range_start <= timezone.now():
        raise InvalidInputError(fields={"start_time": _("Choose a date and time in the future.")})
    if slot_count < 1:
        message = ngettext(
            "End at least %(count)s minute after the start.",
            "End at least %(count)s minutes after the start.",
            duration_min,
        ) % {"count": duration_min}
        raise InvalidInputError(fields={"end_time": message})
    return [range_start + index * duration for index in range(slot_count)]


def _list_unfinished_slots(teacher: User) -> list[MeetingSlot]:
    now = timezone.now()
    recent_slots = teacher.meeting_slots.filter(starts_at__gt=now - timedelta(days=1))
    uncancelled_slots = recent_slots.exclude(status=MeetingStatus.CANCELLED)
    return [slot for slot in uncancelled_slots if slot.ends_at > now]


def _resolve_overlap(slot: MeetingSlot, existing_slots: list[MeetingSlot]) -> MeetingSlot:
    """Return the existing slot with the same times, or `slot` if it overlaps none."""
    for existing in existing_slots:
        if (existing.starts_at, existing.ends_at) == (slot.starts_at, slot.ends_at):
            return existing
        if slot.overlaps_slot(existing):
            local_start = existing.starts_at.astimezone(slot.academy.get_zone())
            raise InvalidInputError(
                _("These times overlap the slot at %(time)s.") % {"time": format_time(local_start)}
            )
    return slot
