from collections.abc import Collection

from codetrail.learning.grades import Grades, UnitGrades
from codetrail.learning.problems import normalize_problem_title

XP_PER_SOLVED_PROBLEM = 10
XP_PER_COMPLETED_UNIT = 50


def calculate_xp(grades: Grades, *, first_completion_count: int) -> int | None:
    """Return None if `grades` earn no XP."""
    problem_xp = XP_PER_SOLVED_PROBLEM * _count_solved_problems(grades.units)
    unit_xp = XP_PER_COMPLETED_UNIT * first_completion_count
    return (grades.minutes or 0) + problem_xp + unit_xp or None


def _count_solved_problems(units: Collection[UnitGrades]) -> int:
    solved_keys = {
        (unit.unit_id, normalize_problem_title(problem.title))
        for unit in units
        for problem in unit.problems
        if problem.correct > 0
    }
    return len(solved_keys)
