from collections.abc import Iterable
from datetime import timedelta

from django.db.models import DateTimeField, Exists, ExpressionWrapper, OuterRef, QuerySet, Subquery
from django.db.models.functions import TruncDate
from django.utils import timezone

from codetrail.meetings.errors import LessonOverlapError
from codetrail.meetings.models import MeetingSlot
from codetrail.scheduling.cancellation import IS_LESSON_CLOSED
from codetrail.scheduling.models import Lesson


def build_lesson_overlap_condition() -> Exists:
    """Match the future slots that overlap a lesson of their teacher."""
    # Without this filter, PostgreSQL hashes all past lessons when it compares many slots.
    return Exists(_list_overlapping_lessons().filter(date__gte=timezone.localdate()))


def check_no_lesson_overlap(slots: Iterable[MeetingSlot]) -> None:
    """Refuse the saved `slots` if one of them overlaps a lesson of its teacher."""
    lesson_ids = MeetingSlot.objects.filter(id__in=[slot.id for slot in slots]).values(
        lesson_id=Subquery(_list_overlapping_lessons().order_by("starts_at").values("id")[:1])
    )
    if lesson := Lesson.objects.filter(id__in=lesson_ids).order_by("starts_at").first():
        raise LessonOverlapError(lesson=lesson)


def _list_overlapping_lessons() -> QuerySet[Lesson]:
    """Return a subquery whose outer query selects slots.

    The academy's time zone must be active, as it is during a request.
    """
    slot_start = ExpressionWrapper(OuterRef("starts_at"), DateTimeField())
    slot_end = ExpressionWrapper(
        slot_start + OuterRef("duration_min") * timedelta(minutes=1), DateTimeField()
    )
    return Lesson.objects.filter(
        ~IS_LESSON_CLOSED,
        course_class__teacher=OuterRef("teacher"),
        # Lets PostgreSQL use the index on `date`, instead of reading all past lessons.
        date=TruncDate(slot_start),
        starts_at__lt=slot_end,
        ends_at__gt=slot_start,
    )
