"""The one mechanism for every write that changes who is expected when."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from codetrail.accounts.events import emit_to_users
from codetrail.accounts.models import Academy
from codetrail.accounts.selectors.staff import list_staff_ids
from codetrail.realtime.events import Event
from codetrail.scheduling.locks import lock_timetable
from codetrail.students.selectors.namesakes import find_namesake_labels, get_student_names
from codetrail.timetable.changes import TimetableChange
from codetrail.timetable.comparison import list_lesson_effects, list_overlap_effects
from codetrail.timetable.selectors.effects import group_effects, list_meeting_effects
from codetrail.timetable.selectors.meetings import (
    ComparedMeeting,
    get_meeting_starts,
    list_compared_meetings,
)
from codetrail.timetable.selectors.snapshots import Snapshot, take_snapshot
from codetrail.timetable.services.messages import send_timetable_messages


@contextmanager
def track_timetable_change(
    *,
    academy: Academy,
    student_ids: Collection[UUID] | None = None,
    dates: Collection[date] | None = None,
    excluded_lesson_ids: Collection[UUID] = (),
) -> Iterator[TimetableChange]:
    """Compare the unfinished lessons before and after the block, and message the guardians.

    The optional arguments limit the comparison to what the block can change. Enter the block
    before locking any row, and do not nest it.
    """
    # The date bound selects through the index. A new time zone can make yesterday today.
    yesterday = academy.get_local_date() - timedelta(days=1)
    lessons = academy.lessons.filter(date__gte=yesterday, ends_at__gt=timezone.now())
    lessons = lessons.exclude(id__in=excluded_lesson_ids)
    if dates is not None:
        lessons = lessons.filter(date__in=dates)
    with transaction.atomic():
        lock_timetable(academy_id=academy.id)
        before = take_snapshot(academy=academy, lessons=lessons, student_ids=student_ids)
        meeting_starts = get_meeting_starts(academy=academy)
        change = TimetableChange()
        yield change
        after = take_snapshot(academy=academy, lessons=lessons, student_ids=student_ids)
        meetings = list_compared_meetings(previous_starts=meeting_starts)
        _complete_change(change, academy=academy, before=before, after=after, meetings=meetings)


def _complete_change(
    change: TimetableChange,
    *,
    academy: Academy,
    before: Snapshot,
    after: Snapshot,
    meetings: list[ComparedMeeting],
) -> None:
    student_effects = list_meeting_effects(meetings, academy=academy, before=before, after=after)
    lesson_effects = {}
    for student_id in before | after:
        effects = list_lesson_effects(before=before[student_id], after=after[student_id])
        if effects:
            lesson_effects[student_id] = effects
            overlaps = list_overlap_effects(before=before[student_id], after=after[student_id])
            student_effects += [(student_id, effect) for effect in effects + overlaps]

    students = academy.students.filter(id__in={student_id for student_id, _ in student_effects})
    student_names = dict(students.values_list("id", "name"))
    guardian_ids = send_timetable_messages(
        lesson_effects=lesson_effects, student_names=student_names, openings=change.openings
    )
    # Cancelling or retiming a meeting has notified its parent.
    meeting_parent_ids = {
        meeting.slot.parent_id for meeting in meetings if meeting.is_cancelled or meeting.is_retimed
    }
    if student_effects:
        labels = find_namesake_labels(get_student_names(), labelled_names=student_names.values())
        change.effects = group_effects(student_effects, student_names=student_names | labels)
    change.notified_guardian_count = len(
        guardian_ids | meeting_parent_ids | change.alerted_guardian_ids
    )
    if lesson_effects:
        user_ids = [*guardian_ids, *list_staff_ids(academy_id=academy.id)]
        emit_to_users(Event.SCHEDULE_CHANGED, {}, user_ids=user_ids)
