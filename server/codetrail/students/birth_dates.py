from datetime import date

from django.utils.translation import gettext as _

from codetrail.core.errors import InvalidInputError
from codetrail.core.unreadable_values import is_readable
from codetrail.students.models import Student


def check_not_before_birth(*, student: Student, day: date, field_path: str) -> None:
    """Refuse a record of `student` that is dated `day`, with the message under `field_path`."""
    if is_readable(student.birth_date) and day < student.birth_date:
        message = _("This date is before %(name)s was born.") % {"name": student.name}
        raise InvalidInputError(message, fields={field_path: message})


def check_no_earlier_records(*, student: Student, birth_date: date) -> None:
    """Refuse a `birth_date` that is later than one of the records of `student`."""
    earlier_records = [
        student.attendances.filter(lesson__date__lt=birth_date),
        student.consents.filter(signed_on__lt=birth_date),
        student.enrollments.filter(started_at__lt=birth_date),
        student.grade_entries.filter(date__lt=birth_date),
    ]
    if any(records.exists() for records in earlier_records):
        message = _("%(name)s already has records from before this date.") % {"name": student.name}
        raise InvalidInputError(message, fields={"birth_date": message})
