"""Edits of a course that change which units count for its certificate and latest scores."""

from uuid import UUID

from django.db import transaction

from codetrail.accounts.models import Academy
from codetrail.courses.models import Course, Unit
from codetrail.courses.services.courses import lock_course, lock_courses
from codetrail.courses.services.units import NewUnit, append_units, lock_unit, set_unit_archived
from codetrail.learning.services.course_completions import (
    record_certified_units,
    record_completions_after_archiving,
    withdraw_completions_after_restoring,
)
from codetrail.learning.services.student_summaries import rebuild_student_summaries


@transaction.atomic
def create_units(*, course_id: UUID, units: list[NewUnit]) -> Course:
    course = lock_course(course_id=course_id)
    record_certified_units(course=course)
    append_units(course=course, units=units)
    return course


@transaction.atomic
def archive_unit(*, academy: Academy, unit_id: UUID) -> None:
    unit = _change_archived_state(academy=academy, unit_id=unit_id, is_archived=True)
    record_completions_after_archiving(unit=unit)


@transaction.atomic
def restore_unit(*, academy: Academy, unit_id: UUID) -> None:
    unit = _change_archived_state(academy=academy, unit_id=unit_id, is_archived=False)
    withdraw_completions_after_restoring(unit=unit)


def _change_archived_state(*, academy: Academy, unit_id: UUID, is_archived: bool) -> Unit:
    # A student's summary spans courses, so a publish for another course must not overlap.
    lock_courses(course_ids=academy.courses.values_list("id", flat=True))
    unit = lock_unit(unit_id=unit_id)
    record_certified_units(course=unit.course)
    set_unit_archived(unit=unit, is_archived=is_archived)
    rebuild_student_summaries(set(unit.assessments.values_list("student", flat=True)))
    return unit
