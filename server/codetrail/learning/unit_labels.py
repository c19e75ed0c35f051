from dataclasses import dataclass
from uuid import UUID

from codetrail.courses.models import Course, Unit


@dataclass(frozen=True)
class UnitLabel:
    id: UUID
    number: int | None
    title: str


@dataclass(frozen=True)
class CourseUnitLabel(UnitLabel):
    course: Course


def build_unit_label(*, unit: Unit, course: Course) -> UnitLabel:
    number = unit.seq if course.ordered and not unit.archived else None
    return UnitLabel(id=unit.id, number=number, title=unit.title)


def build_course_unit_label(unit: Unit) -> CourseUnitLabel:
    label = build_unit_label(unit=unit, course=unit.course)
    return CourseUnitLabel(label.id, label.number, label.title, unit.course)
