"""Compares the booked meetings before and after a write."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from codetrail.accounts.models import Academy
from codetrail.meetings.models import BOOKED_STATUSES, MeetingSlot, MeetingStatus


@dataclass(frozen=True)
class ComparedMeeting:
    slot: MeetingSlot
    previous_start: datetime

    @property
    def is_cancelled(self) -> bool:
        return self.slot.status == MeetingStatus.CANCELLED

    @property
    def is_retimed(self) -> bool:
        return self.slot.starts_at != self.previous_start


def get_meeting_starts(*, academy: Academy) -> dict[UUID, datetime]:
    """Return the `starts_at` of each booked future meeting, by its id."""
    slots = academy.meeting_slots.filter(status__in=BOOKED_STATUSES, starts_at__gt=timezone.now())
    return dict(slots.values_list("id", "starts_at"))


def list_compared_meetings(*, previous_starts: Mapping[UUID, datetime]) -> list[ComparedMeeting]:
    # A parent can reopen a slot during the write.
    slots = MeetingSlot.objects.filter(id__in=previous_starts).exclude(status=MeetingStatus.OPEN)
    return [
        ComparedMeeting(slot, previous_starts[slot.id])
        for slot in slots.select_related("teacher", "student").order_by("starts_at", "id")
    ]
