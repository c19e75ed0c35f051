from typing import TypedDict
from uuid import UUID

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from codetrail.core.client_ids import check_retried_values
from codetrail.core.errors import ConflictError
from codetrail.core.versions import check_version
from codetrail.courses.errors import StaleUnitOrderError, UnitLimitError
from codetrail.courses.events import emit_course_changed
from codetrail.courses.models import MAX_UNITS_PER_COURSE, UNIT_ORDERING, Course, Unit
from codetrail.courses.services.courses import lock_course


class NewUnit(TypedDict):
    id: UUID
    title: str
    material_url: str | None


def append_units(*, course: Course, units: list[NewUnit]) -> None:
    """A retry skips the units that `course` already has. The caller holds its lock."""
    saved_units = course.units.in_bulk()
    new_rows = []
    for unit in units:
        if unit["id"] in saved_units:
            check_retried_values(saved_units[unit["id"]], **unit)
        else:
            new_rows.append(Unit(academy_id=course.academy_id, course=course, **unit))
    existing_units = _list_all_units(course)
    _save_order(existing_units)
    _assign_order(existing_units + new_rows)
    try:
        Unit.objects.bulk_create(new_rows)
    except IntegrityError as error:
        raise ConflictError from error
    emit_course_changed(course=course)


@transaction.atomic
def update_unit(*, unit_id: UUID, title: str, material_url: str | None, base_version: str) -> Unit:
    unit = lock_unit(unit_id=unit_id)
    check_version(version=unit.version, base_version=base_version)
    unit.title = title
    unit.material_url = material_url
    unit.save(update_fields=["title", "material_url"])
    emit_course_changed(course=unit.course)
    return unit


@transaction.atomic
def reorder_units(*, course_id: UUID, unit_ids: list[UUID], base_version: str) -> Course:
    """Number the units in the order of `unit_ids`, which must list every unarchived unit once."""
    course = lock_course(course_id=course_id)
    check_version(version=course.unit_order_version, base_version=base_version)
    units_by_id = course.units.filter(archived=False).in_bulk()
    if sorted(unit_ids) != sorted(units_by_id):
        raise StaleUnitOrderError
    reordered_units = (units_by_id[unit_id] for unit_id in unit_ids)
    _save_order(
        [unit if unit.archived else next(reordered_units) for unit in _list_all_units(course)]
    )
    emit_course_changed(course=course)
    return course


def set_unit_archived(*, unit: Unit, is_archived: bool) -> None:
    """`unit` is from `lock_unit`."""
    unit.archived = is_archived
    _save_order([unit if other == unit else other for other in _list_all_units(unit.course)])
    emit_course_changed(course=unit.course)


def lock_unit(*, unit_id: UUID) -> Unit:
    """Load the unit under the lock of its course."""
    course = lock_course(course_id=get_object_or_404(Unit, id=unit_id).course_id)
    return course.units.get(id=unit_id)


def _list_all_units(course: Course) -> list[Unit]:
    return list(course.units.order_by(*UNIT_ORDERING))


def _assign_order(units: list[Unit]) -> None:
    unarchived_units = [unit for unit in units if not unit.archived]
    if len(unarchived_units) > MAX_UNITS_PER_COURSE:
        raise UnitLimitError
    for position, unit in enumerate(units):
        unit.position = position
    for seq, unit in enumerate(unarchived_units, start=1):
        unit.seq = seq


def _save_order(units: list[Unit]) -> None:
    _assign_order(units)
    # An upsert is faster than the CASE expression of bulk_update.
    Unit.objects.bulk_create(
        units,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["position", "seq", "archived"],
    )
