from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from codetrail.accounts.models import User
from codetrail.core.errors import InvalidInputError
from codetrail.core.row_security import bypass_row_security
from codetrail.courses.models import Course
from codetrail.learning.grades import EntryInput, Grades, UnitGrades
from codetrail.learning.models import GradeEntry
from codetrail.learning.selectors.enrolled_courses import get_gradable_course_ids
from codetrail.learning.selectors.grade_entries import get_entries, read_grades
from codetrail.learning.services.entry_changes import (
    EntryChange,
    check_consent,
    check_entry_date,
    check_revisions,
    check_units,
)
from codetrail.learning.services.entry_events import emit_entry_events
from codetrail.learning.services.entry_storage import save_entries
from codetrail.learning.services.feedback_notifications import update_feedback_notifications
from codetrail.learning.unit_statuses import is_lower_status
from codetrail.scheduling.models import CourseClass
from codetrail.students.models import Student


@transaction.atomic
def publish_grades(
    *,
    teacher: User,
    course_class: CourseClass,
    entry_date: date,
    publish_id: UUID,
    inputs: Sequence[EntryInput],
) -> list[GradeEntry]:
    """Replace the entries of the students in `inputs`, and return those that exist afterwards."""
    student_ids = [entry_input.student_id for entry_input in inputs]
    course_ids = get_gradable_course_ids(student_ids=student_ids)
    _lock_courses({course_class.course_id}.union(*course_ids.values()))
    entries = get_entries().filter(
        course_class=course_class, date=entry_date, student__in=student_ids
    )
    changes = _list_changes(inputs, stored_entries=list(entries), enrolled_ids=set(course_ids))
    check_units(changes, course_ids=course_ids)
    check_consent(changes, today=teacher.get_academy().get_local_date())
    check_entry_date(changes, entry_date=entry_date)
    check_revisions(changes, publish_id=publish_id)

    published_at = timezone.now()
    grades_by_entry = {}
    for change in changes:
        entry = GradeEntry(
            id=change.stored_entry.id if change.stored_entry else uuid4(),
            student=change.student,
            course_class=course_class,
            date=entry_date,
            publish_id=publish_id,
            updated_by=teacher,
            updated_at=published_at,
        )
        grades_by_entry[entry] = change.grades
    save_entries(grades_by_entry)

    saved_entries = list(entries.all())
    update_feedback_notifications(
        changes, teacher=teacher, course_class=course_class, entry_date=entry_date
    )
    emit_entry_events(changes, saved_entries=saved_entries, academy_id=course_class.academy_id)
    return saved_entries


def _lock_courses(course_ids: Collection[UUID]) -> None:
    """Serialize the publishes of a course, whose classes share their students' unit statuses."""
    courses = Course.objects.filter(id__in=course_ids).order_by("id")
    # Locking a row needs an UPDATE policy, which teachers do not have on courses.
    with bypass_row_security():
        list(courses.select_for_update(no_key=True))


def _list_changes(
    inputs: Sequence[EntryInput], *, stored_entries: list[GradeEntry], enrolled_ids: set[UUID]
) -> list[EntryChange]:
    """Resolve the students of `inputs`, and drop each input that equals its stored entry."""
    entries = {entry.student_id: entry for entry in stored_entries}
    requested_students = Student.objects.filter(id__in=[item.student_id for item in inputs])
    students = requested_students.prefetch_related("consents").in_bulk()
    unarchived_ids = {student.id for student in students.values() if not student.archived}
    gradable_ids = set(entries) | (enrolled_ids & unarchived_ids)

    changes = []
    for index, entry_input in enumerate(inputs):
        # A student who has been deleted must not prevent saving the others.
        if students and entry_input.student_id not in students:
            continue
        path = f"entries.{index}"
        if entry_input.student_id not in gradable_ids:
            message = "This student is not enrolled in a course."
            raise InvalidInputError(fields={f"{path}.student_id": message})
        stored_entry = entries.get(entry_input.student_id)
        stored_grades = read_grades(stored_entry) if stored_entry else Grades()
        units = [_keep_own_status(unit, stored_grades) for unit in entry_input.grades.units]
        changes.append(
            EntryChange(
                path=path,
                student=students[entry_input.student_id],
                base_revision=entry_input.base_revision,
                grades=replace(entry_input.grades, units=units),
                stored_entry=stored_entry,
                stored_grades=stored_grades,
            )
        )
    return [change for change in changes if not change.grades.has_same_values(change.stored_grades)]


def _keep_own_status(unit: UnitGrades, stored_grades: Grades) -> UnitGrades:
    """Prevent a class-wide status from lowering the student's own status in the same entry."""
    stored_unit = stored_grades.get_graded_units().get(unit.unit_id)
    if stored_unit is None or stored_unit.status is None or stored_unit.is_status_class_wide:
        return unit
    if (
        unit.is_status_class_wide
        and unit.status
        and is_lower_status(unit.status, stored_unit.status)
    ):
        return replace(unit, status=stored_unit.status, is_status_class_wide=False)
    return unit
