from dataclasses import dataclass
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.attendance.selectors.rosters import list_roster_entries
from codetrail.scheduling.cancellation import IS_LESSON_CANCELLED
from codetrail.students.ages import calculate_known_age
from codetrail.students.name_search import build_sort_key, matches_search

MAX_RESULT_COUNT = 100


@dataclass(frozen=True)
class UnscheduledStudent:
    id: UUID
    name: str
    age: int | None


def search_unscheduled_students(*, academy: Academy, search_text: str) -> list[UnscheduledStudent]:
    """Return the students who have no lesson today and whose name matches `search_text`."""
    today = academy.get_local_date()
    lessons = academy.lessons.filter(~IS_LESSON_CANCELLED, date=today)
    entries = list_roster_entries(lessons=lessons)
    scheduled_ids = {entry.student_id for entry in entries if entry.move is None}
    students = academy.students.filter(archived=False).exclude(id__in=scheduled_ids)
    matches = [
        UnscheduledStudent(
            student_id, name, calculate_known_age(birth_date=birth_date, today=today)
        )
        for student_id, name, birth_date in students.values_list("id", "name", "birth_date")
        if matches_search(name=name, search_text=search_text)
    ]
    matches.sort(key=lambda student: (build_sort_key(student.name), student.id))
    return matches[:MAX_RESULT_COUNT]
