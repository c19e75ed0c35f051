from django.db.models import Q

from codetrail.accounts.models import Academy
from codetrail.meetings.errors import SlotClosedError
from codetrail.meetings.models import MeetingSlot


def build_closed_day_condition(academy: Academy) -> Q:
    """Match the future slots on days on which the whole academy is closed.

    The academy's time zone must be active, as it is during a request.
    """
    closures = academy.closures.filter(course_class=None, end_date__gte=academy.get_local_date())
    condition = Q(id__in=[])
    for closure in closures:
        condition |= Q(starts_at__date__range=(closure.start_date, closure.end_date))
    return condition


def check_day_open(slot: MeetingSlot) -> None:
    """Refuse the saved `slot` if it is on a closed day."""
    if MeetingSlot.objects.filter(build_closed_day_condition(slot.academy), id=slot.id).exists():
        raise SlotClosedError
