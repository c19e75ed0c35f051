from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet

from codetrail.accounts.models import Academy
from codetrail.scheduling.models import Lesson
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.students.models import Student


def group_student_lessons(
    academy: Academy, lessons: QuerySet[Lesson]
) -> dict[tuple[Student, UUID], list[Lesson]]:
    """Return, by student and course id, the `lessons` at which the student is expected."""
    students = academy.students.annotate_active_consent().in_bulk()
    groups = defaultdict(list)
    for participant in list_participants(lessons=lessons):
        if participant.is_expected:
            student = students[participant.student_id]
            groups[student, participant.course_id].append(participant.lesson)
    return groups
