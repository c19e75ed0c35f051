from dataclasses import astuple
from datetime import date
from uuid import UUID

from codetrail.core.versions import calculate_version
from codetrail.learning.grades import SharedValues, UnitProblem
from codetrail.scheduling.models import CourseClass


def get_shared_values(*, course_class: CourseClass, sheet_date: date) -> SharedValues | None:
    shared = course_class.shared_grades.filter(date=sheet_date).first()
    if shared is None:
        return None
    return SharedValues(
        unit_id=shared.unit_id,
        status=shared.status,
        minutes=shared.minutes,
        comment=shared.comment,
        attitude=shared.attitude,
        homework=shared.homework,
        problems=[
            UnitProblem(unit_id=problem.unit_id, title=problem.title)
            for problem in shared.problems.all()
        ],
        publish_id=shared.publish_id,
    )


def calculate_shared_version(values: SharedValues | None) -> str:
    return calculate_version(values and astuple(values))


def get_exclusion_ids(*, course_class: CourseClass, sheet_date: date) -> dict[UUID, UUID]:
    """Return the id of each exclusion by its student's id."""
    return dict(course_class.grade_exclusions.filter(date=sheet_date).values_list("student", "id"))
