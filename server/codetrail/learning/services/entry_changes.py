"""A requested change of one student's entry, and the checks that it must pass."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.utils.translation import gettext as _

from codetrail.core.errors import InvalidInputError
from codetrail.core.versions import EditConflictError
from codetrail.courses.models import Unit
from codetrail.learning.grades import Grades
from codetrail.learning.models import GradeEntry
from codetrail.students.birth_dates import check_not_before_birth
from codetrail.students.consent_rules import is_recording_allowed
from codetrail.students.errors import ConsentRequiredError
from codetrail.students.models import Student


@dataclass(frozen=True, kw_only=True)
class EntryChange:
    # Prefix of the change's field paths in an error, such as "entries.0".
    path: str
    student: Student
    base_revision: UUID | None
    grades: Grades
    stored_entry: GradeEntry | None
    stored_grades: Grades
    exclusion_id: UUID | None

    def is_already_stored(self) -> bool:
        if self.grades.is_blank():
            return self.exclusion_id is not None
        return self.grades.has_same_values(self.stored_grades)

    def get_changed_status_unit_ids(self) -> set[UUID]:
        changed_statuses = self.grades.get_statuses() ^ self.stored_grades.get_statuses()
        return {unit_id for unit_id, *_status in changed_statuses}

    def adds_feedback(self) -> bool:
        return self.stored_grades.feedback is None and self.grades.feedback is not None

    def removes_feedback(self) -> bool:
        return self.stored_grades.feedback is not None and self.grades.feedback is None


def check_units(changes: Sequence[EntryChange], *, course_ids: Mapping[UUID, set[UUID]]) -> None:
    """Accept the unarchived units of the student's `course_ids`, and those already in the entry."""
    units = Unit.objects.filter(course__in=set().union(*course_ids.values()), archived=False)
    unit_course_ids = dict(units.values_list("id", "course"))
    fields = {}
    for change in changes:
        added_ids = change.grades.get_unit_ids() - change.stored_grades.get_unit_ids()
        unavailable_ids = {
            unit_id
            for unit_id in added_ids
            if unit_course_ids.get(unit_id) not in course_ids[change.student.id]
        }
        for index, unit in enumerate(change.grades.units):
            if unit.unit_id in unavailable_ids:
                path = f"{change.path}.units.{index}.unit_id"
                fields[path] = _("This unit is no longer in the course. Choose another.")
    if fields:
        raise InvalidInputError(fields=fields)


def check_consent(changes: Sequence[EntryChange], *, today: date) -> None:
    """Require consent for every change except a deletion."""
    for change in changes:
        if change.grades.is_blank() or is_recording_allowed(student=change.student, today=today):
            continue
        error = ConsentRequiredError(student_name=change.student.name)
        error.fields = {f"{change.path}.student_id": error.message}
        raise error


def check_entry_date(changes: Sequence[EntryChange], *, entry_date: date) -> None:
    for change in changes:
        if not change.grades.is_blank():
            check_not_before_birth(student=change.student, day=entry_date, field_path="date")


def check_revisions(changes: Sequence[EntryChange], *, publish_id: UUID) -> None:
    message = _("%(student)s’s results were changed after you opened them.")
    fields = {
        f"{change.path}.base_revision": message % {"student": change.student.name}
        for change in changes
        if _is_outdated(change, publish_id=publish_id)
    }
    if fields:
        raise EditConflictError(fields=fields)


def _is_outdated(change: EntryChange, *, publish_id: UUID) -> bool:
    entry = change.stored_entry
    if entry is None:
        return change.base_revision != change.exclusion_id
    # After a timeout, the client does not know the revision that its own publish created.
    return entry.revision != change.base_revision and entry.publish_id != publish_id
