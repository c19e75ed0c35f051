"""The classes among which staff choose in Grading."""

from datetime import datetime, time
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Subquery

from codetrail.accounts.models import User
from codetrail.dashboards.selectors.grading_selection import get_past_lessons
from codetrail.students.name_search import build_sort_key


class GradingClass(NamedTuple):
    id: UUID
    name: str
    teacher_id: UUID | None
    teacher_name: str | None
    # Of today's lesson, or else of the latest earlier one.
    lesson_starts_at: datetime | None


def list_grading_classes(*, teacher: User) -> list[GradingClass]:
    """Unarchived classes. Those that meet today are first, and in each group the teacher's own."""
    academy = teacher.get_academy()
    today = academy.get_local_date()
    class_lessons = get_past_lessons(today).filter(course_class=OuterRef("id"))
    latest_start = Subquery(class_lessons.order_by("-date").values("starts_at")[:1])
    rows = academy.classes.filter(archived=False).values_list(
        "id", "name", "teacher", "teacher__display_name", latest_start
    )
    midnight = datetime.combine(today, time.min, academy.get_zone())

    def get_sort_key(item: GradingClass) -> tuple[bool, bool, datetime, str]:
        start = item.lesson_starts_at
        today_start = start if start and start >= midnight else None
        return (
            today_start is None,
            item.teacher_id != teacher.id,
            today_start or midnight,
            build_sort_key(item.name),
        )

    return sorted((GradingClass(*row) for row in rows), key=get_sort_key)
