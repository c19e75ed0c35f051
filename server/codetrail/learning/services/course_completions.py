"""Keeps each `CourseCompletion` equal to its certificate. The caller holds the course's lock."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from codetrail.courses.models import Course, Unit
from codetrail.learning.course_completion import find_certified_unit_ids
from codetrail.learning.models import CourseCompletion, UnitProgress
from codetrail.learning.selectors.results import get_units_by_course
from codetrail.learning.services.completion_notifications import notify_completion_changes
from codetrail.learning.services.entry_changes import EntryChange
from codetrail.students.models import Student


def update_course_completions(changes: Sequence[EntryChange]) -> None:
    """Record or withdraw the completion of each course in which `changes` changed a status."""
    unit_ids = {unit_id for change in changes for unit_id in change.get_changed_status_unit_ids()}
    if not unit_ids:
        return
    units_by_course = get_units_by_course(unit_ids)
    keys = [
        (change.student, course)
        for change in changes
        for course, units in units_by_course.items()
        if change.get_changed_status_unit_ids() & units.keys()
    ]
    all_units = [unit for units in units_by_course.values() for unit in units.values()]
    _update_validity(_list_completions(keys), all_units)


def record_certified_units(*, course: Course) -> None:
    """Call this before `course` gains or loses a unit, so that no certificate loses a unit."""
    completions = list(CourseCompletion.objects.filter(course=course, is_valid=True))
    for completion, unit_ids in _get_certified_unit_ids(completions, course.units.all()).items():
        completion.unit_ids = unit_ids or completion.unit_ids
    _save_completions(completions)


def record_completions_after_archiving(*, unit: Unit) -> None:
    """Complete the course for each student whose only open unit was `unit`."""
    progress = UnitProgress.objects.filter(unit__course=unit.course)
    students = Student.objects.filter(id__in=progress.values("student"))
    completions = _list_completions([(student, unit.course) for student in students])
    _update_validity(completions, unit.course.units.all(), archived_unit=unit)


def withdraw_completions_after_restoring(*, unit: Unit) -> None:
    """Undo `record_completions_after_archiving`."""
    rows = CourseCompletion.objects.filter(archived_unit=unit)
    completions = list(rows.select_related("student", "course"))
    for completion in completions:
        completion.unit_ids = sorted({*completion.unit_ids, unit.id})
        completion.archived_unit = None
    _save_completions(completions)
    _update_validity(completions, unit.course.units.all())


def _list_completions(keys: Sequence[tuple[Student, Course]]) -> list[CourseCompletion]:
    """A student who has never completed the course gets an unsaved, invalid completion."""
    rows = CourseCompletion.objects.filter(student__in={student for student, _ in keys})
    stored_rows = {
        (row.student, row.course): row for row in rows.select_related("student", "course")
    }
    return [
        stored_rows.get((student, course))
        or CourseCompletion(student=student, course=course, unit_ids=[], is_valid=False)
        for student, course in keys
    ]


def _update_validity(
    completions: Sequence[CourseCompletion],
    units: Collection[Unit],
    *,
    archived_unit: Unit | None = None,
) -> None:
    changed_completions = []
    for completion, unit_ids in _get_certified_unit_ids(completions, units).items():
        if unit_ids and not completion.is_valid:
            completion.unit_ids = unit_ids
            completion.archived_unit = archived_unit
            completion.is_valid = True
            changed_completions.append(completion)
        elif completion.is_valid and not unit_ids:
            completion.is_valid = False
            changed_completions.append(completion)
    _save_completions(changed_completions)
    notify_completion_changes(changed_completions)


def _get_certified_unit_ids(
    completions: Sequence[CourseCompletion], units: Collection[Unit]
) -> dict[CourseCompletion, list[UUID]]:
    """`units` are all units of the courses of `completions`."""
    statuses = _get_statuses(completions)
    unarchived_ids = defaultdict(list)
    for unit in units:
        if not unit.archived:
            unarchived_ids[unit.course_id].append(unit.id)
    certified_ids = {}
    for completion in completions:
        unit_ids = find_certified_unit_ids(
            course_unit_ids=unarchived_ids[completion.course_id],
            recorded_unit_ids=completion.unit_ids,
            statuses=statuses[completion.student_id],
        )
        certified_ids[completion] = sorted(unit_ids)
    return certified_ids


def _get_statuses(completions: Sequence[CourseCompletion]) -> defaultdict[UUID, dict[UUID, str]]:
    """Return the statuses by student id and unit id."""
    rows = UnitProgress.objects.filter(
        student__in={completion.student_id for completion in completions},
        unit__course__in={completion.course_id for completion in completions},
    )
    statuses: defaultdict[UUID, dict[UUID, str]] = defaultdict(dict)
    for student_id, unit_id, status in rows.values_list("student", "unit", "status"):
        statuses[student_id][unit_id] = status
    return statuses


def _save_completions(completions: Sequence[CourseCompletion]) -> None:
    CourseCompletion.objects.bulk_create(
        completions,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["unit_ids", "is_valid", "archived_unit"],
    )
