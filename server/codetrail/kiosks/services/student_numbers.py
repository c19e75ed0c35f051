from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from codetrail.core.advisory_locks import acquire_transaction_lock
from codetrail.kiosks.models import StudentNumber
from codetrail.kiosks.numbers import generate_numbers
from codetrail.kiosks.selectors.student_numbers import find_student_number
from codetrail.students.events import emit_student_changed
from codetrail.students.models import Student


@transaction.atomic
def assign_student_numbers(*, academy_id: UUID, students: Sequence[Student]) -> list[StudentNumber]:
    """Give each of `students` an unused number, in place of any that they have."""
    _lock_numbers(academy_id)
    used_numbers = StudentNumber.objects.filter(student__academy=academy_id)
    numbers = generate_numbers(
        academy_id=academy_id,
        count=len(students),
        used_hashes=set(used_numbers.values_list("number_hash", flat=True)),
    )
    return StudentNumber.objects.bulk_create(
        [
            StudentNumber(student=student, **fields)
            for student, fields in zip(students, numbers, strict=True)
        ],
        update_conflicts=True,
        unique_fields=["student"],
        update_fields=["number", "number_hash", "digit_count"],
    )


@transaction.atomic
def replace_student_number(*, student: Student, replaced_number: str | None) -> str:
    """Return the new number. If `replaced_number` is already replaced, nothing changes."""
    _lock_numbers(student.academy_id)
    current_number = find_student_number(student=student)
    if current_number is not None and current_number != replaced_number:
        return current_number
    [row] = assign_student_numbers(academy_id=student.academy_id, students=[student])
    emit_student_changed(student=student)
    return row.number


def _lock_numbers(academy_id: UUID) -> None:
    acquire_transaction_lock(f"student-numbers:{academy_id}")
