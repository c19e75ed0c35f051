from collections.abc import Collection
from uuid import UUID

from codetrail.accounts.models import Academy
from codetrail.core.unreadable_values import is_readable
from codetrail.kiosks.models import StudentNumber
from codetrail.kiosks.numbers import hash_number
from codetrail.students.models import Student


def get_student_numbers(*, student_ids: Collection[UUID]) -> dict[UUID, str]:
    """Return the readable numbers by student id."""
    rows = StudentNumber.objects.filter(student__in=student_ids).values_list("student", "number")
    return {student_id: number for student_id, number in rows if is_readable(number)}


def find_student_number(*, student: Student) -> str | None:
    return get_student_numbers(student_ids=[student.id]).get(student.id)


def find_student(*, academy: Academy, number: str) -> Student | None:
    rows = StudentNumber.objects.filter(
        number_hash=hash_number(academy_id=academy.id, number=number),
        student__academy=academy,
        student__archived=False,
    )
    row = rows.select_related("student").first()
    return row.student if row else None
