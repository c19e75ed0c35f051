from dataclasses import dataclass

from codetrail.courses.models import Unit
from codetrail.learning.models import UnitStatus
from codetrail.learning.problems import ProblemTotal, calculate_problem_totals
from codetrail.learning.scores import ScoreRecord
from codetrail.learning.selectors.records import (
    get_unit_statuses,
    list_attempt_records,
    list_score_records,
)
from codetrail.learning.unit_metrics import calculate_unit_metrics
from codetrail.learning.unit_results import UnitResult, calculate_unit_result
from codetrail.students.models import Student


@dataclass(frozen=True)
class UnitDetail:
    student: Student
    unit: Unit
    status: str
    result: UnitResult
    attempt_count: int
    problems: list[ProblemTotal]
    scores: list[ScoreRecord]


def get_unit_detail(*, student: Student, unit: Unit) -> UnitDetail:
    attempt_records = list_attempt_records(student_id=student.id, unit=unit)
    score_records = list_score_records(student_id=student.id, unit=unit)
    metrics = calculate_unit_metrics(attempt_records=attempt_records, score_records=score_records)
    return UnitDetail(
        student=student,
        unit=unit,
        status=get_unit_statuses(student_id=student.id).get(unit.id, UnitStatus.NOT_STARTED),
        result=calculate_unit_result(
            unit=unit, course_units=unit.course.units.all(), metrics=metrics
        ),
        attempt_count=metrics.attempt_count if metrics else 0,
        problems=calculate_problem_totals(attempt_records),
        scores=score_records,
    )
