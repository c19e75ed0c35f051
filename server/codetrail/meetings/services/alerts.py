"""The notifications about a meeting. None contains the parent's note.

A `title` and a `detail` are lazy, so that each recipient gets them in their own language. In a
`title`, %(student)s stands for the student's name, which for staff is distinct from namesakes.
"""

from collections.abc import Sequence
from functools import partial
from uuid import UUID, uuid4

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from django_stubs_ext import StrPromise

from codetrail.core.date_formats import format_day_and_time
from codetrail.core.row_security import bypass_row_security
from codetrail.core.translation import cache_per_language
from codetrail.meetings.models import MeetingSlot
from codetrail.notifications.drafts import MessageText, NotificationDraft, TextBuilder
from codetrail.notifications.models import NotificationType
from codetrail.notifications.services.creation import (
    create_notifications,
    create_silent_notification,
)
from codetrail.students.selectors.namesakes import get_staff_labels

CANCELLATION_TITLE = gettext_lazy("Meeting about %(student)s cancelled")


def notify_teacher(*, slot: MeetingSlot, title: StrPromise, detail: StrPromise) -> None:
    notify_teachers(slots=[slot], title=title, detail=detail)


def notify_teachers(*, slots: Sequence[MeetingSlot], title: StrPromise, detail: StrPromise) -> None:
    students = [slot.student for slot in slots if slot.student]
    get_labels = cache_per_language(partial(get_staff_labels, students))

    def build_text(slot: MeetingSlot) -> MessageText:
        names = {"student": get_labels()[slot.student_id]} if slot.student_id else {}
        return MessageText(title % names, f"{_format_start(slot)}. {detail}")

    create_notifications(
        [_build_alert(slot, slot.teacher_id, partial(build_text, slot)) for slot in slots]
    )


def notify_parent(*, slot: MeetingSlot, title: StrPromise, detail: StrPromise) -> None:
    create_notifications([_build_parent_alert(slot=slot, title=title, detail=detail)])


@bypass_row_security()
def record_cancellation(*, slot: MeetingSlot, detail: StrPromise) -> None:
    """Add the cancellation to the parent's meeting updates, without a push."""
    alert = _build_parent_alert(slot=slot, title=CANCELLATION_TITLE, detail=detail)
    create_silent_notification(alert)


def _build_parent_alert(
    *, slot: MeetingSlot, title: StrPromise, detail: StrPromise
) -> NotificationDraft:
    if slot.parent_id is None:
        raise ValueError(f"Meeting slot {slot.id} has no parent.")

    def build_text() -> MessageText:
        appointment = _("%(day_and_time)s with %(teacher)s.") % {
            "day_and_time": _format_start(slot),
            "teacher": slot.teacher.display_name,
        }
        return MessageText(title % {"student": slot.get_student().name}, f"{appointment} {detail}")

    return _build_alert(slot, slot.parent_id, build_text)


def _build_alert(
    slot: MeetingSlot, recipient_id: UUID, build_text: TextBuilder
) -> NotificationDraft:
    return NotificationDraft(
        recipient_id=recipient_id,
        student_id=slot.student_id,
        type=NotificationType.MEETING,
        build_text=build_text,
        target=str(slot.id),
        # The key is random, because a reopened slot can be requested and confirmed again. The
        # slot's row lock already prevents a duplicate.
        idempotency_key=f"meeting:{uuid4()}",
        series_key=f"meeting:{slot.id}:{slot.student_id}",
    )


def _format_start(slot: MeetingSlot) -> str:
    return format_day_and_time(slot.starts_at.astimezone(slot.academy.get_zone()))
