from dataclasses import dataclass

from codetrail.courses.models import Unit
from codetrail.learning.models import UnitStatus
from codetrail.learning.problems import ProblemTotal, calculate_problem_totals
from codetrail.learning.scores import ScoreRecord, get_latest_scores
from codetrail.learning.selectors.records import (
    get_unit_statuses,
    list_attempt_records,
    list_score_records,
)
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
    return UnitDetail(
        student=student,
        unit=unit,
        status=get_unit_statuses(student_id=student.id).get(unit.id, UnitStatus.NOT_STARTED),
        result=calculate_unit_result(
            unit=unit,
            course_units=unit.course.units.all(),
            latest_score=get_latest_scores(score_records).get(unit.id),
            attempt_records=attempt_records,
        ),
        attempt_count=sum(record.attempts for record in attempt_records),
        problems=calculate_problem_totals(attempt_records),
        scores=score_records,
    )
