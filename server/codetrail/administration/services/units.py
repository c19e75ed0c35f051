"""Edits of a course that change which units its certificate requires."""

from uuid import UUID

from django.db import transaction

from codetrail.courses.models import Course
from codetrail.courses.services.courses import lock_course
from codetrail.courses.services.units import NewUnit, append_units, lock_unit, set_unit_archived
from codetrail.learning.services.course_completions import (
    record_certified_units,
    record_completions_after_archiving,
    withdraw_completions_after_restoring,
)


@transaction.atomic
def create_units(*, course_id: UUID, units: list[NewUnit]) -> Course:
    course = lock_course(course_id=course_id)
    record_certified_units(course=course)
    append_units(course=course, units=units)
    return course


@transaction.atomic
def archive_unit(*, unit_id: UUID) -> None:
    unit = lock_unit(unit_id=unit_id)
    record_certified_units(course=unit.course)
    set_unit_archived(unit=unit, is_archived=True)
    record_completions_after_archiving(unit=unit)


@transaction.atomic
def restore_unit(*, unit_id: UUID) -> None:
    unit = lock_unit(unit_id=unit_id)
    record_certified_units(course=unit.course)
    set_unit_archived(unit=unit, is_archived=False)
    withdraw_completions_after_restoring(unit=unit)
