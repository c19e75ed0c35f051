from dataclasses import dataclass
from uuid import UUID

from codetrail.courses.models import Course, Unit


@dataclass(frozen=True)
class UnitLabel:
    id: UUID
    number: int | None
    title: str


def build_unit_label(*, unit: Unit, course: Course) -> UnitLabel:
    is_numbered = course.ordered and not unit.archived
    return UnitLabel(id=unit.id, number=unit.seq if is_numbered else None, title=unit.title)
