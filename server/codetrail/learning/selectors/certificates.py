from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from codetrail.courses.models import Course, Unit
from codetrail.learning.course_completion import find_certified_unit_ids
from codetrail.learning.models import CourseCompletion
from codetrail.learning.selectors.records import ProgressRecord


@dataclass(frozen=True)
class Certificate:
    unit_count: int
    completed_on: date


def get_certificates(
    *,
    student_id: UUID,
    units_by_course: Mapping[Course, Sequence[Unit]],
    progress: Mapping[UUID, ProgressRecord],
) -> dict[Course, Certificate]:
    """Return the certificates of those courses in `units_by_course` that are completed."""
    if not units_by_course:
        return {}
    completions = CourseCompletion.objects.filter(student=student_id)
    recorded_unit_ids = defaultdict(list, completions.values_list("course", "unit_ids"))
    statuses = {unit_id: record.status for unit_id, record in progress.items()}

    certificates = {}
    for course, units in units_by_course.items():
        unit_ids = find_certified_unit_ids(
            course_unit_ids=[unit.id for unit in units if not unit.archived],
            recorded_unit_ids=recorded_unit_ids[course.id],
            statuses=statuses,
        )
        if unit_ids:
            completed_on = max(progress[unit_id].reached_on for unit_id in unit_ids)
            certificates[course] = Certificate(len(unit_ids), completed_on)
    return certificates
