from dataclasses import dataclass
from uuid import UUID

from codetrail.courses.models import Course, Unit


@dataclass(frozen=True)
class UnitLabel:
    id: UUID
    number: int | None
    title: str


def build_unit_label(*, unit: Unit, course: Course) -> UnitLabel:
    number = unit.seq if course.ordered and not unit.archived else None
    return UnitLabel(id=unit.id, number=number, title=unit.title)
