from datetime import date
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.core.errors import InvalidInputError
from codetrail.students.duplicates import DuplicateFinder
from codetrail.students.plausibility import list_doubts


class DoubtfulStudentError(InvalidInputError):
    code = "doubtful_student"


def check_plausibility(*, academy: Academy, student_id: UUID, name: str, birth_date: date) -> None:
    """Refuse a doubtful `name` or `birth_date`, unless the student already has both."""
    students = academy.students.order_by("archived", "created_at").in_bulk()
    student = students.pop(student_id, None)
    if student and (student.name, student.birth_date) == (name, birth_date):
        return
    duplicate = DuplicateFinder(students.values()).find_student(name=name, birth_date=birth_date)
    doubts = list_doubts(duplicate=duplicate, birth_date=birth_date, today=academy.get_local_date())
    if doubts:
        raise DoubtfulStudentError(" ".join(doubts))
