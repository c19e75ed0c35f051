from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from codetrail.learning.models import GradeEntry, Homework
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import Participant

# Ends homework after which the student has no lesson.
MAX_HOMEWORK_AGE = timedelta(days=60)


@dataclass(frozen=True)
class DueHomework:
    homework: Homework
    # The date of the student's next lesson, or None if there is none.
    due_on: date | None


def list_recent_homework(*, student_id: UUID, today: date) -> list[Homework]:
    """Return the homework that is not done and may still be due, oldest first."""
    homework = Homework.objects.filter(
        student=student_id, date__gte=today - MAX_HOMEWORK_AGE, done_entry=None
    )
    return sorted(homework, key=lambda item: (item.date, item.id))


def list_due_homework(
    recent_homework: list[Homework], *, participants: list[Participant]
) -> list[DueHomework]:
    """Homework is due until the student's first lesson on a later date starts."""
    lessons = [participant.lesson for participant in participants if participant.is_expected]
    due_homework = []
    for homework in recent_homework:
        next_lesson = next((lesson for lesson in lessons if lesson.date > homework.date), None)
        if next_lesson is None:
            due_homework.append(DueHomework(homework, None))
        elif next_lesson.starts_at > timezone.now():
            due_homework.append(DueHomework(homework, next_lesson.date))
    return due_homework


def get_previous_homework(
    *, student_ids: Collection[UUID], sheet_date: date, sheet_entry_ids: Collection[UUID]
) -> defaultdict[UUID, list[Homework]]:
    """Return, by student id, the homework since the student's last graded lesson."""
    # Without this filter in the subquery too, PostgreSQL can read all the academy's entries.
    is_in_scope = Q(
        student__in=student_ids, date__gte=sheet_date - MAX_HOMEWORK_AGE, date__lt=sheet_date
    )
    lessons = Lesson.objects.filter(course_class=OuterRef("course_class"), date=OuterRef("date"))
    later_entries = GradeEntry.objects.filter(
        is_in_scope, Exists(lessons), student=OuterRef("student"), date__gt=OuterRef("date")
    )
    rows = Homework.objects.filter(
        is_in_scope, Q(~Exists(later_entries), done_entry=None) | Q(done_entry__in=sheet_entry_ids)
    )
    homework_by_student = defaultdict(list)
    for homework in rows.order_by("date", "id"):
        homework_by_student[homework.student_id].append(homework)
    return homework_by_student
