from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.attendance.models import Attendance
from codetrail.dashboards.selectors.today_students import get_enrolled_keys
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.students.ages import calculate_age
from codetrail.students.name_search import matches_search, normalize_name

MAX_RESULT_COUNT = 100


@dataclass(frozen=True)
class UnscheduledStudent:
    id: UUID
    name: str
    age: int


def search_unscheduled_students(*, academy: Academy, search_text: str) -> list[UnscheduledStudent]:
    """Return the students who have no lesson today and whose name matches `search_text`."""
    today = academy.get_local_date()
    lessons = academy.lessons.filter(~IS_LESSON_CANCELLED, date=today)
    lesson_ids = list(lessons.values_list("id", flat=True))
    enrolled_keys = get_enrolled_keys(today=today, lesson_ids=lesson_ids)
    students = (
        academy.students.filter(archived=False)
        .exclude(id__in=[student_id for student_id, _ in enrolled_keys])
        .exclude(id__in=Attendance.objects.filter(lesson__in=lesson_ids).values("student"))
    )
    matches = [
        UnscheduledStudent(student_id, name, calculate_age(birth_date=birth_date, today=today))
        for student_id, name, birth_date in students.values_list("id", "name", "birth_date")
        if matches_search(name=name, search_text=search_text)
    ]
    matches.sort(key=lambda student: (normalize_name(student.name), student.id))
    return matches[:MAX_RESULT_COUNT]
