from collections import defaultdict
from collections.abc import Collection
from functools import cache
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import Academy
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.timetable.changes import PlannedLesson, Timetable

# By student id.
Snapshot = defaultdict[UUID, Timetable]


def take_snapshot(
    *, academy: Academy, lessons: QuerySet[Lesson], student_ids: Collection[UUID] | None
) -> Snapshot:
    """Return those of `lessons` at which each of `student_ids`, or any student, is expected."""
    zone = academy.get_zone()
    course_titles = dict(academy.courses.values_list("id", "title"))

    @cache
    def build_planned_lesson(
        lesson: Lesson, course_id: UUID, *, is_enrolled: bool
    ) -> PlannedLesson:
        return PlannedLesson(
            class_name=lesson.course_class.name,
            teacher_id=lesson.course_class.teacher_id,
            course_title=course_titles[course_id],
            starts_at=lesson.starts_at.astimezone(zone),
            ends_at=lesson.ends_at.astimezone(zone),
            generated_until=lesson.course_class.lessons_generated_until,
            is_enrolled=is_enrolled,
        )

    snapshot: Snapshot = defaultdict(dict)
    for participant in list_participants(lessons=lessons, student_ids=student_ids):
        if participant.is_expected:
            lesson = participant.lesson
            planned_lesson = build_planned_lesson(
                lesson, participant.course_id, is_enrolled=participant.enrollment is not None
            )
            snapshot[participant.student_id][lesson.course_class_id, lesson.date] = planned_lesson
    return snapshot
