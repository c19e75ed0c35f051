"""When staff may record. Load a list of students with `annotate_active_consent`."""

from datetime import date

from codetrail.students.ages import requires_guardian_consent
from codetrail.students.errors import ConsentRequiredError
from codetrail.students.models import Student


def is_recording_allowed(*, student: Student, today: date) -> bool:
    """Return whether attendance and grades may be recorded for `student`."""
    if not requires_guardian_consent(birth_date=student.birth_date, today=today):
        return True
    if student.has_active_consent is None:
        return student.consents.filter_active().exists()
    return student.has_active_consent


def check_recording_allowed(*, student: Student, today: date) -> None:
    if not is_recording_allowed(student=student, today=today):
        raise ConsentRequiredError(student_name=student.name)
