from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from operator import attrgetter
from uuid import UUID

from django.db.models import QuerySet

from codetrail.core.percentages import calculate_percent
from codetrail.courses.models import UNIT_ORDERING, Course, Unit
from codetrail.learning.problems import AttemptRecord, ProblemTotal, list_solved_problems
from codetrail.learning.scores import calculate_average_score
from codetrail.learning.selectors.records import get_unit_metrics, list_attempt_records
from codetrail.learning.unit_metrics import UnitMetrics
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
    metrics_by_course_id = get_unit_metrics(student_id=student_id)
    recent_unit_ids = [
        unit_id
        for metrics_by_unit_id in metrics_by_course_id.values()
        for unit_id in _list_recent_unit_ids(metrics_by_unit_id)
    ]
    recent_records = list_attempt_records(student_id=student_id, unit__in=recent_unit_ids)
    units_by_course = _group_by_course(Unit.objects.filter(course__in=list(metrics_by_course_id)))
    course_results = [
        _build_course_results(course, units, metrics_by_course_id[course.id], recent_records)
        for course, units in units_by_course.items()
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
    return _group_by_course(Unit.objects.filter(course__units__in=unit_ids).distinct())


def _group_by_course(units: QuerySet[Unit]) -> dict[Course, dict[UUID, Unit]]:
    units_by_course: dict[Course, dict[UUID, Unit]] = defaultdict(dict)
    for unit in units.select_related("course").order_by("course__title", *UNIT_ORDERING):
        units_by_course[unit.course][unit.id] = unit
    return units_by_course


def _list_recent_unit_ids(metrics_by_unit_id: dict[UUID, UnitMetrics]) -> list[UUID]:
    """Return the units of one course that can hold one of its most recent solved problems."""
    newest_first = sorted(
        metrics_by_unit_id.values(), key=attrgetter("first_graded_on"), reverse=True
    )
    # The units that started on or after `start_date` have enough solved problems to fill the list.
    start_date = date.max
    solved_count = 0
    for metrics in newest_first:
        if solved_count >= RECENT_PROBLEM_COUNT:
            break
        start_date = metrics.first_graded_on
        solved_count += metrics.solved_count
    return [
        unit_id
        for unit_id, metrics in metrics_by_unit_id.items()
        if metrics.solved_count and metrics.last_graded_on >= start_date
    ]


def _build_course_results(
    course: Course,
    units: dict[UUID, Unit],
    metrics_by_unit_id: dict[UUID, UnitMetrics],
    recent_records: list[AttemptRecord],
) -> CourseResults:
    all_metrics = metrics_by_unit_id.values()
    return CourseResults(
        course=course,
        last_graded_on=max(metrics.last_graded_on for metrics in all_metrics),
        solved_count=sum(metrics.solved_count for metrics in all_metrics),
        accuracy=calculate_percent(
            part=sum(metrics.correct_count for metrics in all_metrics),
            total=sum(metrics.attempt_count for metrics in all_metrics),
        ),
        average_score=calculate_average_score(metrics.latest_score for metrics in all_metrics),
        unit_results=[
            calculate_unit_result(unit=unit, course_units=units.values(), metrics=metrics)
            for unit in units.values()
            if (metrics := metrics_by_unit_id.get(unit.id))
        ],
        recent_problems=_list_recent_problems(units, recent_records),
    )


def _list_recent_problems(
    units: dict[UUID, Unit], records: list[AttemptRecord]
) -> list[SolvedProblem]:
    """The problems of one publish are in the order of their units."""
    unit_indexes = {unit_id: index for index, unit_id in enumerate(units)}
    course_records = [record for record in records if record.unit_id in units]
    course_records.sort(key=lambda record: unit_indexes[record.unit_id])
    course_records.sort(key=attrgetter("date", "published_at"), reverse=True)
    return [
        SolvedProblem(problem=problem, unit=units[problem.unit_id])
        for problem in list_solved_problems(course_records)[:RECENT_PROBLEM_COUNT]
    ]
