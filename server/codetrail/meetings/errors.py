from codetrail.core.errors import ConflictError
from codetrail.meetings.models import MAX_UPCOMING_MEETING_COUNT


class SlotTakenError(ConflictError):
    code = "slot_taken"
    message = "Slot just taken"


class SlotStartedError(ConflictError):
    code = "slot_started"
    message = "This time has already passed."


class SlotClosedError(ConflictError):
    code = "slot_closed"
    message = "The academy is closed on this day."


class SlotBookedError(ConflictError):
    code = "slot_booked"
    message = "A parent has requested this slot, so it can’t be removed."


class MeetingOverlapError(ConflictError):
    code = "meeting_overlap"
    message = "You already have a meeting at that time. Please choose another."


class MeetingLimitError(ConflictError):
    code = "meeting_limit"
    message = (
        f"You already have {MAX_UPCOMING_MEETING_COUNT} meetings coming up for this child."
        " You can book another once one has taken place or is cancelled."
    )


class MeetingCancelledError(ConflictError):
    code = "meeting_cancelled"
    message = "This meeting was already cancelled."


class LateCancellationError(ConflictError):
    code = "late_cancellation"

    def __init__(self, *, phone_number: str) -> None:
        contact = f"call the academy on {phone_number}" if phone_number else "contact the academy"
        super().__init__(f"This meeting is less than 24 hours away. To cancel, {contact}.")
