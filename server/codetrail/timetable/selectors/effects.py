"""The effects that a preview lists besides the changed lessons, and their grouping."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.meetings.models import MeetingSlot
from codetrail.students.name_search import build_sort_key
from codetrail.timetable.changes import PlannedLesson, SharedEffect
from codetrail.timetable.effects import Effect, EffectKind, MeetingEffect
from codetrail.timetable.selectors.meetings import ComparedMeeting
from codetrail.timetable.selectors.snapshots import Snapshot

MAX_LISTED_NAME_COUNT = 3

# A student id and an effect on that student.
StudentEffect = tuple[UUID, Effect]


def list_meeting_effects(
    meetings: list[ComparedMeeting], *, academy: Academy, before: Snapshot, after: Snapshot
) -> list[StudentEffect]:
    """Return which of `meetings` are cancelled, are retimed or overlap a new lesson."""
    previous_lessons = _group_by_teacher(before)
    current_lessons = _group_by_teacher(after)
    effects: list[StudentEffect] = []
    for meeting in meetings:
        slot = meeting.slot
        student_id = slot.get_student().id
        teacher_name = slot.teacher.display_name
        starts_at = slot.starts_at.astimezone(academy.get_zone())
        if meeting.is_cancelled:
            effect = MeetingEffect(EffectKind.MEETING_CANCELLED, teacher_name, starts_at)
            effects.append((student_id, effect))
            continue
        if meeting.is_retimed:
            effect = MeetingEffect(EffectKind.RETIMED, teacher_name, starts_at)
            effects.append((student_id, effect))
        previous_names = _get_overlapping_names(slot, previous_lessons[slot.teacher_id])
        current_names = _get_overlapping_names(slot, current_lessons[slot.teacher_id])
        for class_name in sorted(current_names - previous_names):
            effect = MeetingEffect(EffectKind.MEETING_OVERLAP, teacher_name, starts_at, class_name)
            effects.append((student_id, effect))
    return effects


def group_effects(
    student_effects: list[StudentEffect], *, student_names: Mapping[UUID, str]
) -> list[SharedEffect]:
    """Merge the equal effects of different students, in the order of `EffectKind`."""
    names_by_effect: defaultdict[Effect, list[str]] = defaultdict(list)
    for student_id, effect in student_effects:
        names_by_effect[effect].append(student_names[student_id])
    return [
        SharedEffect(effect, len(names), sorted(names, key=build_sort_key)[:MAX_LISTED_NAME_COUNT])
        for kind in EffectKind
        for effect, names in names_by_effect.items()
        if effect.kind == kind
    ]


def _group_by_teacher(snapshot: Snapshot) -> defaultdict[UUID | None, set[PlannedLesson]]:
    lessons: defaultdict[UUID | None, set[PlannedLesson]] = defaultdict(set)
    for timetable in snapshot.values():
        for lesson in timetable.values():
            lessons[lesson.teacher_id].add(lesson)
    return lessons


def _get_overlapping_names(meeting: MeetingSlot, lessons: set[PlannedLesson]) -> set[str]:
    return {
        lesson.class_name
        for lesson in lessons
        if lesson.overlaps_range(meeting.starts_at, meeting.ends_at)
    }
