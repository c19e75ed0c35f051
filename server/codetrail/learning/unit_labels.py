from dataclasses import dataclass
from uuid import UUID

from codetrail.courses.models import Course, Unit


@dataclass(frozen=True)
class UnitLabel:
    id: UUID
    number: int | None
    title: str


def build_unit_label(*, unit: Unit, course: Course) -> UnitLabel:
    number = get_unit_number(seq=unit.seq, is_archived=unit.archived, is_ordered=course.ordered)
    return UnitLabel(id=unit.id, number=number, title=unit.title)


def get_unit_number(*, seq: int, is_archived: bool, is_ordered: bool) -> int | None:
    return seq if is_ordered and not is_archived else None
