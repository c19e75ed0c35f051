from datetime import date

from codetrail.core.errors import InvalidInputError
from codetrail.core.unreadable_values import is_readable
from codetrail.students.models import Student


def check_not_before_birth(*, student: Student, day: date, field_path: str) -> None:
    """Refuse a record of `student` that is dated `day`, with the message under `field_path`."""
    if is_readable(student.birth_date) and day < student.birth_date:
        message = f"This date is before {student.name} was born."
        raise InvalidInputError(message, fields={field_path: message})
