from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from operator import attrgetter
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

AttemptsByUnit = defaultdict[UUID, list[AttemptRecord]]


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
    attempts_by_unit: AttemptsByUnit = defaultdict(list)
    for record in list_attempt_records(student_id=student_id):
        attempts_by_unit[record.unit_id].append(record)
    score_records = list_score_records(student_id=student_id)
    unit_ids = {*attempts_by_unit, *(record.unit_id for record in score_records)}
    course_results = [
        _calculate_course_results(course, units, attempts_by_unit, score_records)
        for course, units in get_units_by_course(unit_ids).items()
    ]
    return sorted(course_results, key=lambda results: results.last_graded_on, reverse=True)


def list_solved_course_problems(*, student_id: UUID, course: Course) -> list[SolvedProblem]:
    """Return the problems newest first."""
    units = course.units.in_bulk()
    records = list_attempt_records(student_id=student_id, unit__in=list(units))
    return [
        SolvedProblem(problem=problem, unit=units[problem.unit_id])
        for problem in list_solved_problems(records)
    ]


def get_units_by_course(unit_ids: set[UUID]) -> dict[Course, dict[UUID, Unit]]:
    """Return, in order, all units of each course that has one of `unit_ids`."""
    units = Unit.objects.filter(course__units__in=unit_ids).distinct().select_related("course")
    units_by_course: dict[Course, dict[UUID, Unit]] = defaultdict(dict)
    for unit in units.order_by("course__title", "seq"):
        units_by_course[unit.course][unit.id] = unit
    return units_by_course


def _calculate_course_results(
    course: Course,
    units: dict[UUID, Unit],
    attempts_by_unit: AttemptsByUnit,
    all_score_records: list[ScoreRecord],
) -> CourseResults:
    attempt_records = [record for unit_id in units for record in attempts_by_unit[unit_id]]
    attempt_records.sort(key=attrgetter("date", "published_at"), reverse=True)
    score_records = [record for record in all_score_records if record.unit_id in units]
    latest_scores = get_latest_scores(score_records)
    dates = [record.date for record in attempt_records] + [record.date for record in score_records]
    solved_problems = list_solved_problems(attempt_records)
    unit_results = [
        calculate_unit_result(
            unit=unit,
            course_units=units.values(),
            latest_score=latest_scores.get(unit.id),
            attempt_records=attempts_by_unit[unit.id],
        )
        for unit in units.values()
        if unit.id in latest_scores or attempts_by_unit[unit.id]
    ]
    return CourseResults(
        course=course,
        last_graded_on=max(dates),
        solved_count=len(solved_problems),
        accuracy=calculate_accuracy(attempt_records),
        average_score=calculate_average_score(score_records),
        unit_results=unit_results,
        recent_problems=[
            SolvedProblem(problem=problem, unit=units[problem.unit_id])
            for problem in solved_problems[:RECENT_PROBLEM_COUNT]
        ],
    )
