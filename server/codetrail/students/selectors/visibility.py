from uuid import UUID

from codetrail.core.errors import NotFoundError
from codetrail.students.models import Student


def check_student_visible(*, student_id: UUID) -> None:
    """Raise NotFoundError unless row security shows the student to the caller.

    Row security hides all rows of a hidden student, so a view that has read one skips this query.
    """
    if not Student.objects.filter(id=student_id).exists():
        raise NotFoundError
