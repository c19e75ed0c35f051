from django.utils.translation import gettext_lazy as _

from codetrail.core.date_formats import format_time
from codetrail.core.errors import ConflictError
from codetrail.core.translation import interpolate_lazy
from codetrail.meetings.models import MAX_UPCOMING_MEETING_COUNT
from codetrail.scheduling.models import Lesson


class SlotTakenError(ConflictError):
    code = "slot_taken"
    message = _("Slot just taken")


class SlotStartedError(ConflictError):
    code = "slot_started"
    message = _("This time has already passed.")


class SlotClosedError(ConflictError):
    code = "slot_closed"
    message = _("The academy is closed on this day.")


class LessonOverlapError(ConflictError):
    code = "lesson_overlap"

    def __init__(self, *, lesson: Lesson) -> None:
        zone = lesson.academy.get_zone()
        times = {
            "start_time": format_time(lesson.starts_at.astimezone(zone)),
            "end_time": format_time(lesson.ends_at.astimezone(zone)),
        }
        message = _("The teacher has a lesson from %(start_time)s to %(end_time)s on this day.")
        super().__init__(message % times)


class SlotBookedError(ConflictError):
    code = "slot_booked"
    message = _("A parent has requested this slot, so it can’t be removed.")


class MeetingOverlapError(ConflictError):
    code = "meeting_overlap"
    message = _("You already have a meeting at that time. Please choose another.")


class MeetingLimitError(ConflictError):
    code = "meeting_limit"
    message = interpolate_lazy(
        _(
            "You already have %(count)s meetings coming up for this child."
            " You can book another once one has taken place or is cancelled."
        ),
        count=MAX_UPCOMING_MEETING_COUNT,
    )


class MeetingCancelledError(ConflictError):
    code = "meeting_cancelled"
    message = _("This meeting was already cancelled.")


class LateCancellationError(ConflictError):
    code = "late_cancellation"

    def __init__(self, *, phone_number: str) -> None:
        if phone_number:
            message = _(
                "This meeting is less than 24 hours away."
                " To cancel, call the academy on %(phone_number)s."
            )
        else:
            message = _("This meeting is less than 24 hours away. To cancel, contact the academy.")
        super().__init__(message % {"phone_number": phone_number})
