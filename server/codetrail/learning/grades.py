"""The values of a grading sheet, independent of the rows that store them. None means blank."""

from dataclasses import dataclass, field, replace
from uuid import UUID


@dataclass(frozen=True, kw_only=True)
class ProblemGrade:
    title: str
    attempts: int
    correct: int


@dataclass(kw_only=True)
class UnitGrades:
    unit_id: UUID
    status: str | None = None
    is_status_class_wide: bool = False
    score: int | None = None
    problems: list[ProblemGrade] = field(default_factory=list)

    def is_blank(self) -> bool:
        return self.status is None and self.score is None and not self.problems


@dataclass(frozen=True, kw_only=True)
class FeedbackContent:
    comment: str
    attitude: int | None = None
    strengths: str = ""
    improvements: str = ""


@dataclass(frozen=True, kw_only=True)
class Grades:
    minutes: int | None = None
    # The XP that the teacher typed. If None, it is calculated.
    xp: int | None = None
    units: list[UnitGrades] = field(default_factory=list)
    feedback: FeedbackContent | None = None
    homework: str = ""
    done_homework_ids: frozenset[UUID] = frozenset()
    # These two describe the other values, and are not stored without any.
    unit_id: UUID | None = None
    shared_fields: frozenset[str] = frozenset()

    def get_graded_units(self) -> dict[UUID, UnitGrades]:
        return {unit.unit_id: unit for unit in self.units if not unit.is_blank()}

    def get_statuses(self) -> set[tuple[UUID, str, bool]]:
        return {
            (unit.unit_id, unit.status, unit.is_status_class_wide)
            for unit in self.units
            if unit.status is not None
        }

    def get_unit_ids(self) -> set[UUID]:
        main_unit_ids = [] if self.unit_id is None or self.is_blank() else [self.unit_id]
        return {*self.get_graded_units(), *main_unit_ids}

    def has_same_values(self, other: "Grades") -> bool:
        """Compare with `other`, ignoring blank units and the order of units."""
        has_same_units = self.get_graded_units() == other.get_graded_units()
        return has_same_units and replace(self, units=[]) == replace(other, units=[])

    def is_blank(self) -> bool:
        return self.has_same_values(Grades(unit_id=self.unit_id, shared_fields=self.shared_fields))


@dataclass(frozen=True, kw_only=True)
class EntryInput:
    student_id: UUID
    # The revision that the teacher edited, or None if nothing was stored for the student.
    base_revision: UUID | None
    grades: Grades


@dataclass(frozen=True, kw_only=True)
class UnitProblem:
    unit_id: UUID
    title: str


@dataclass(frozen=True, kw_only=True)
class SharedValues:
    unit_id: UUID | None
    status: str | None
    minutes: int | None
    comment: str
    attitude: int | None
    homework: str
    problems: list[UnitProblem]
    # The publish that stored these values.
    publish_id: UUID | None = field(default=None, compare=False)


@dataclass(frozen=True, kw_only=True)
class SharedInput:
    base_version: str
    values: SharedValues
