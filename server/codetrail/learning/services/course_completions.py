from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from codetrail.courses.models import Course, Unit
from codetrail.learning.course_completion import find_certified_unit_ids
from codetrail.learning.models import CourseCompletion, UnitProgress
from codetrail.learning.selectors.results import get_units_by_course
from codetrail.learning.services.completion_notifications import (
    announce_completions,
    announce_withdrawals,
)
from codetrail.learning.services.entry_changes import EntryChange


def update_course_completions(changes: Sequence[EntryChange]) -> None:
    """Record or withdraw the completion of each course in which `changes` changed a status."""
    unit_ids = {unit_id for change in changes for unit_id in change.get_changed_status_unit_ids()}
    if not unit_ids:
        return
    units_by_course = get_units_by_course(unit_ids)
    statuses = _get_statuses(changes, courses=units_by_course)

    new_completions, withdrawn_completions = [], []
    for completion in _list_affected_completions(changes, units_by_course):
        units = units_by_course[completion.course].values()
        certified_ids = find_certified_unit_ids(
            course_unit_ids=[unit.id for unit in units if not unit.archived],
            recorded_unit_ids=completion.unit_ids,
            statuses=statuses[completion.student_id],
        )
        if certified_ids and not completion.is_valid:
            completion.unit_ids = sorted(certified_ids)
            completion.is_valid = True
            new_completions.append(completion)
        elif completion.is_valid and not certified_ids:
            completion.is_valid = False
            withdrawn_completions.append(completion)

    CourseCompletion.objects.bulk_create(
        new_completions + withdrawn_completions,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["unit_ids", "is_valid"],
    )
    announce_completions(new_completions)
    announce_withdrawals(withdrawn_completions)


def _get_statuses(
    changes: Sequence[EntryChange], *, courses: Collection[Course]
) -> defaultdict[UUID, dict[UUID, str]]:
    """Return the statuses by student id and unit id."""
    rows = UnitProgress.objects.filter(
        student__in=[change.student for change in changes], unit__course__in=courses
    )
    statuses: defaultdict[UUID, dict[UUID, str]] = defaultdict(dict)
    for student_id, unit_id, status in rows.values_list("student", "unit", "status"):
        statuses[student_id][unit_id] = status
    return statuses


def _list_affected_completions(
    changes: Sequence[EntryChange], units_by_course: dict[Course, dict[UUID, Unit]]
) -> list[CourseCompletion]:
    """A student who has never completed the course gets an unsaved, invalid completion."""
    rows = CourseCompletion.objects.filter(student__in=[change.student for change in changes])
    stored_rows = {
        (row.student, row.course): row for row in rows.select_related("student", "course")
    }
    return [
        stored_rows.get((change.student, course))
        or CourseCompletion(student=change.student, course=course, unit_ids=[], is_valid=False)
        for change in changes
        for course, units in units_by_course.items()
        if change.get_changed_status_unit_ids() & units.keys()
    ]
