"""The values of one grade entry, independent of the rows that store them. None means blank."""

from dataclasses import dataclass, field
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
    xp: int | None = None
    units: list[UnitGrades] = field(default_factory=list)
    feedback: FeedbackContent | None = None

    def get_graded_units(self) -> dict[UUID, UnitGrades]:
        return {unit.unit_id: unit for unit in self.units if not unit.is_blank()}

    def has_same_values(self, other: "Grades") -> bool:
        """Compare with `other`, ignoring blank units and the order of units."""
        return (
            self.minutes == other.minutes
            and self.xp == other.xp
            and self.feedback == other.feedback
            and self.get_graded_units() == other.get_graded_units()
        )

    def is_blank(self) -> bool:
        return self.has_same_values(Grades())


@dataclass(frozen=True, kw_only=True)
class EntryInput:
    student_id: UUID
    # The revision that the teacher edited, or None if the student had no entry.
    base_revision: UUID | None
    grades: Grades
