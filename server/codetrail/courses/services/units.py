from collections.abc import Iterable
from typing import TypedDict
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from codetrail.core.errors import ConflictError
from codetrail.core.versions import check_version
from codetrail.courses.errors import StaleUnitOrderError, UnitLimitError
from codetrail.courses.events import emit_course_changed
from codetrail.courses.models import MAX_UNITS_PER_COURSE, Course, Unit
from codetrail.courses.services.courses import lock_course


class NewUnit(TypedDict):
    id: UUID
    title: str
    material_url: str | None


@transaction.atomic
def create_units(*, course_id: UUID, units: list[NewUnit]) -> Course:
    """Append `units` to the course. A retry updates the units that it already has."""
    course = lock_course(course_id=course_id)
    existing_ids = set(course.units.values_list("id", flat=True))
    rows = [Unit(academy_id=course.academy_id, course=course, **unit) for unit in units]
    retried_rows = [row for row in rows if row.id in existing_ids]
    Unit.objects.bulk_update(retried_rows, ["title", "material_url"])

    new_rows = [row for row in rows if row.id not in existing_ids]
    _assign_next_seqs(course=course, units=new_rows)
    try:
        Unit.objects.bulk_create(new_rows)
    except IntegrityError as error:
        raise ConflictError from error
    emit_course_changed(course=course)
    return course


@transaction.atomic
def update_unit(
    *, unit_id: UUID, title: str, material_url: str | None, base_version: str | None = None
) -> Unit:
    unit = _lock_course_of_unit(unit_id=unit_id).units.get(id=unit_id)
    check_version(version=unit.version, base_version=base_version)
    unit.title = title
    unit.material_url = material_url
    unit.save(update_fields=["title", "material_url"])
    emit_course_changed(course=unit.course)
    return unit


@transaction.atomic
def reorder_units(
    *, course_id: UUID, unit_ids: list[UUID], base_version: str | None = None
) -> Course:
    """Number the units in the order of `unit_ids`, which must list every unarchived unit once."""
    course = lock_course(course_id=course_id)
    check_version(version=course.unit_order_version, base_version=base_version)
    units_by_id = course.units.filter(archived=False).in_bulk()
    if sorted(unit_ids) != sorted(units_by_id):
        raise StaleUnitOrderError
    _renumber_units(units_by_id[unit_id] for unit_id in unit_ids)
    emit_course_changed(course=course)
    return course


@transaction.atomic
def archive_unit(*, unit_id: UUID) -> None:
    course = _lock_course_of_unit(unit_id=unit_id)
    course.units.filter(id=unit_id).update(archived=True)
    _renumber_units(course.units.filter(archived=False))
    emit_course_changed(course=course)


@transaction.atomic
def restore_unit(*, unit_id: UUID) -> None:
    """Insert the unit at the `seq` that it had when it was archived."""
    course = _lock_course_of_unit(unit_id=unit_id)
    unit = course.units.get(id=unit_id)
    units = list(course.units.filter(archived=False).exclude(id=unit_id))
    if len(units) >= MAX_UNITS_PER_COURSE:
        raise UnitLimitError
    unit.archived = False
    unit.save(update_fields=["archived"])
    units.insert(unit.seq - 1, unit)
    _renumber_units(units)
    emit_course_changed(course=course)


def _lock_course_of_unit(*, unit_id: UUID) -> Course:
    return lock_course(course_id=get_object_or_404(Unit, id=unit_id).course_id)


def _assign_next_seqs(*, course: Course, units: list[Unit]) -> None:
    unit_count = course.units.filter(archived=False).count()
    if unit_count + len(units) > MAX_UNITS_PER_COURSE:
        raise UnitLimitError
    for seq, unit in enumerate(units, start=unit_count + 1):
        unit.seq = seq


def _renumber_units(units: Iterable[Unit]) -> None:
    moved_units = []
    for seq, unit in enumerate(units, start=1):
        if unit.seq != seq:
            unit.seq = seq
            moved_units.append(unit)
    Unit.objects.bulk_update(moved_units, ["seq"])
