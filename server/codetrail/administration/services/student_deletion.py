from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError
from codetrail.privacy.selectors.student_records import has_records
from codetrail.privacy.services.deletion import delete_student
from codetrail.students.models import Student


class StudentHasRecordsError(ConflictError):
    code = "student_has_records"
    message = _("This student has records or a guardian. Archive them instead.")


def delete_unused_student(*, student: Student) -> None:
    """The caller holds the academy's write lock exclusively, so no record is added meanwhile."""
    if has_records(student=student):
        raise StudentHasRecordsError
    delete_student(student=student)
