from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from codetrail.accounts.models import User
from codetrail.core.errors import InvalidInputError
from codetrail.courses.services.courses import lock_courses
from codetrail.learning.grades import EntryInput, Grades, SharedInput
from codetrail.learning.models import GradeEntry, GradeExclusion, Homework
from codetrail.learning.selectors.enrolled_courses import get_gradable_course_ids
from codetrail.learning.selectors.grade_entries import get_entries, read_grades
from codetrail.learning.selectors.shared_grades import get_exclusion_ids
from codetrail.learning.services.course_completions import update_course_completions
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
from codetrail.learning.services.shared_grades import save_shared_grades
from codetrail.scheduling.models import CourseClass
from codetrail.students.events import emit_roster_changed
from codetrail.students.models import Student


@transaction.atomic(savepoint=False)
def publish_grades(
    *,
    teacher: User,
    course_class: CourseClass,
    entry_date: date,
    publish_id: UUID,
    inputs: Sequence[EntryInput],
    shared: SharedInput | None = None,
) -> list[GradeEntry]:
    """Replace the entries of the students in `inputs`, and return those that exist afterwards."""
    student_ids = [entry_input.student_id for entry_input in inputs]
    course_ids = get_gradable_course_ids(student_ids=student_ids)
    # Serializes the publishes of a course, whose classes share their students' unit statuses.
    lock_courses(course_ids={course_class.course_id}.union(*course_ids.values()))
    entries = get_entries().filter(
        course_class=course_class, date=entry_date, student__in=student_ids
    )
    changes = _list_changes(
        _remove_unknown_homework(inputs, entry_date),
        stored_entries=list(entries),
        exclusion_ids=get_exclusion_ids(course_class=course_class, sheet_date=entry_date),
        enrolled_ids=set(course_ids),
    )
    check_units(changes, course_ids=course_ids)
    check_consent(changes, today=teacher.get_academy().get_local_date())
    check_entry_date(changes, entry_date=entry_date)
    check_revisions(changes, publish_id=publish_id)

    is_shared_changed = shared is not None and save_shared_grades(
        course_class=course_class, sheet_date=entry_date, publish_id=publish_id, shared=shared
    )
    _save_exclusions(changes, course_class=course_class, entry_date=entry_date)
    entry_changes = [item for item in changes if item.stored_entry or not item.grades.is_blank()]
    if (is_shared_changed or changes) and not entry_changes:
        # No entry event makes the colleagues' sheets refetch.
        emit_roster_changed(academy_id=course_class.academy_id)

    published_at = timezone.now()
    grades_by_entry = {}
    for change in entry_changes:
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
    stored_entries = [change.stored_entry for change in changes if change.stored_entry]
    save_entries(grades_by_entry, stored_entries=stored_entries)
    update_course_completions(entry_changes)

    saved_entries = list(entries.all())
    update_feedback_notifications(
        entry_changes, teacher=teacher, course_class=course_class, entry_date=entry_date
    )
    emit_entry_events(
        entry_changes, saved_entries=saved_entries, academy_id=course_class.academy_id
    )
    return saved_entries


def _remove_unknown_homework(inputs: Sequence[EntryInput], entry_date: date) -> list[EntryInput]:
    """Keep only the done homework that is the student's, is earlier, and has not been deleted."""
    requested_ids = [id_ for item in inputs for id_ in item.grades.done_homework_ids]
    homework = Homework.objects.filter(id__in=requested_ids, date__lt=entry_date)
    known_ids = defaultdict(set)
    for student_id, homework_id in homework.values_list("student", "id"):
        known_ids[student_id].add(homework_id)
    known_inputs = []
    for item in inputs:
        done_ids = item.grades.done_homework_ids & known_ids[item.student_id]
        known_inputs.append(replace(item, grades=replace(item.grades, done_homework_ids=done_ids)))
    return known_inputs


def _list_changes(
    inputs: Sequence[EntryInput],
    *,
    stored_entries: list[GradeEntry],
    exclusion_ids: dict[UUID, UUID],
    enrolled_ids: set[UUID],
) -> list[EntryChange]:
    """Resolve the students of `inputs`, and drop each input that equals its stored entry."""
    entries = {entry.student_id: entry for entry in stored_entries}
    requested_students = Student.objects.filter(id__in=[item.student_id for item in inputs])
    students = requested_students.annotate_active_consent().in_bulk()
    unarchived_ids = {student.id for student in students.values() if not student.archived}
    gradable_ids = set(entries) | (enrolled_ids & unarchived_ids)

    changes = []
    for index, entry_input in enumerate(inputs):
        # A student who has been deleted must not prevent saving the others.
        if students and entry_input.student_id not in students:
            continue
        path = f"entries.{index}"
        if entry_input.student_id not in gradable_ids:
            message = _("This student is not enrolled in a course.")
            raise InvalidInputError(fields={f"{path}.student_id": message})
        stored_entry = entries.get(entry_input.student_id)
        changes.append(
            EntryChange(
                path=path,
                student=students[entry_input.student_id],
                base_revision=entry_input.base_revision,
                grades=entry_input.grades,
                stored_entry=stored_entry,
                stored_grades=read_grades(stored_entry) if stored_entry else Grades(),
                exclusion_id=exclusion_ids.get(entry_input.student_id),
            )
        )
    return [change for change in changes if not change.is_already_stored()]


def _save_exclusions(
    changes: Sequence[EntryChange], *, course_class: CourseClass, entry_date: date
) -> None:
    """Leave out the students with blank grades, so that no shared value recreates their entries."""
    stored_ids = [change.exclusion_id for change in changes if change.exclusion_id]
    GradeExclusion.objects.filter(id__in=stored_ids).delete()
    GradeExclusion.objects.bulk_create(
        GradeExclusion(student=change.student, course_class=course_class, date=entry_date)
        for change in changes
        if change.grades.is_blank()
    )
