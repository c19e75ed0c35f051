from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.courses.models import Course, Unit
from codetrail.learning.problems import (
    AttemptRecord,
    ProblemTotal,
    calculate_accuracy,
    list_solved_problems,
)
from codetrail.learning.scores import ScoreRecord, calculate_average_score, get_latest_scores
from codetrail.learning.selectors.records import list_attempt_records, list_score_records
from codetrail.learning.unit_results import UnitResult, calculate_unit_result

RECENT_PROBLEM_COUNT = 10


@dataclass(frozen=True)
class SolvedProblem:
    problem: ProblemTotal
    unit: Unit


@dataclass(frozen=True)
class CourseResults:
    course: Course
    last_graded_on: date
    solved_count: int
    accuracy: int | None
    average_score: int | None
    unit_results: list[UnitResult]
    recent_problems: list[SolvedProblem]


def list_course_results(*, student_id: UUID) -> list[CourseResults]:
    """Return the courses in which the student has a result, the most recently graded first."""
    attempt_records = list_attempt_records(student_id=student_id)
    score_records = list_score_records(student_id=student_id)
    unit_ids = {record.unit_id for record in attempt_records}
    unit_ids.update(record.unit_id for record in score_records)
    courses = Course.objects.filter(units__in=unit_ids).distinct().order_by("title")
    course_results = [
        _calculate_course_results(course, attempt_records, score_records)
        for course in courses.prefetch_related("units")
    ]
    return sorted(course_results, key=lambda results: results.last_graded_on, reverse=True)


def list_solved_course_problems(*, student_id: UUID, course: Course) -> list[SolvedProblem]:
    """Return the problems newest first."""
    units = course.units.in_bulk()
    return [
        SolvedProblem(problem=problem, unit=units[problem.unit_id])
        for problem in list_solved_problems(list_attempt_records(student_id=student_id))
        if problem.unit_id in units
    ]


def _calculate_course_results(
    course: Course, all_attempt_records: list[AttemptRecord], all_score_records: list[ScoreRecord]
) -> CourseResults:
    units = {unit.id: unit for unit in course.units.all()}
    attempt_records = [record for record in all_attempt_records if record.unit_id in units]
    score_records = [record for record in all_score_records if record.unit_id in units]
    dates = [record.date for record in attempt_records] + [record.date for record in score_records]
    solved_problems = list_solved_problems(attempt_records)
    return CourseResults(
        course=course,
        last_graded_on=max(dates),
        solved_count=len(solved_problems),
        accuracy=calculate_accuracy(attempt_records),
        average_score=calculate_average_score(score_records),
        unit_results=_calculate_unit_results(course, attempt_records, score_records),
        recent_problems=[
            SolvedProblem(problem=problem, unit=units[problem.unit_id])
            for problem in solved_problems[:RECENT_PROBLEM_COUNT]
        ],
    )


def _calculate_unit_results(
    course: Course, attempt_records: list[AttemptRecord], score_records: list[ScoreRecord]
) -> list[UnitResult]:
    latest_scores = get_latest_scores(score_records)
    attempts_by_unit: defaultdict[UUID, list[AttemptRecord]] = defaultdict(list)
    for record in attempt_records:
        attempts_by_unit[record.unit_id].append(record)
    return [
        calculate_unit_result(
            unit=unit,
            latest_score=latest_scores.get(unit.id),
            attempt_records=attempts_by_unit[unit.id],
        )
        for unit in course.units.all()
        if unit.id in latest_scores or unit.id in attempts_by_unit
    ]
