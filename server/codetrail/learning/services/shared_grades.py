from datetime import date
from uuid import UUID

from django.db.models import Exists, OuterRef

from codetrail.core.deletion import delete_rows
from codetrail.core.versions import check_version
from codetrail.learning.grades import SharedInput
from codetrail.learning.models import GradeEntry, SharedGrades, SharedProblem
from codetrail.learning.selectors.shared_grades import calculate_shared_version, get_shared_values
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student


def save_shared_grades(
    *, course_class: CourseClass, sheet_date: date, publish_id: UUID, shared: SharedInput
) -> bool:
    """Return whether a value changed. The caller holds the lock of the class's course."""
    values = shared.values
    stored_values = get_shared_values(course_class=course_class, sheet_date=sheet_date)
    if values == stored_values:
        return False
    # After a timeout, the client does not know the version that its own publish created.
    if stored_values is None or stored_values.publish_id != publish_id:
        version = calculate_shared_version(stored_values)
        check_version(version=version, base_version=shared.base_version)

    shared_grades, _ = course_class.shared_grades.update_or_create(
        date=sheet_date,
        defaults={
            "academy_id": course_class.academy_id,
            "publish_id": publish_id,
            "unit_id": values.unit_id,
            "status": values.status,
            "minutes": values.minutes,
            "comment": values.comment,
            "attitude": values.attitude,
            "homework": values.homework,
        },
    )
    shared_grades.problems.all().delete()
    SharedProblem.objects.bulk_create(
        SharedProblem(
            academy_id=course_class.academy_id,
            shared_grades=shared_grades,
            unit_id=problem.unit_id,
            index=index,
            title=problem.title,
        )
        for index, problem in enumerate(values.problems)
    )
    return True


def delete_sole_shared_grades(*, student: Student) -> None:
    """Delete the shared values of the sheets on which only `student` has an entry."""
    entries = GradeEntry.objects.filter(
        course_class=OuterRef("course_class"), date=OuterRef("date")
    )
    delete_rows(
        SharedGrades.objects.filter(
            Exists(entries.filter(student=student)),
            ~Exists(entries.exclude(student=student)),
            academy=student.academy_id,
        )
    )
