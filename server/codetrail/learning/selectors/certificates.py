from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import prefetch_related_objects

from codetrail.courses.models import Course
from codetrail.learning.course_completion import find_certified_unit_ids
from codetrail.learning.models import CourseCompletion, UnitProgress


@dataclass(frozen=True)
class Certificate:
    unit_count: int
    completed_on: date


def get_certificates(*, student_id: UUID, courses: Sequence[Course]) -> dict[Course, Certificate]:
    """Return the certificates of those `courses` that the student has completed."""
    if not courses:
        return {}
    prefetch_related_objects(courses, "units")
    completions = CourseCompletion.objects.filter(student=student_id)
    recorded_unit_ids = defaultdict(list, completions.values_list("course", "unit_ids"))
    progress = {row.unit_id: row for row in UnitProgress.objects.filter(student=student_id)}
    statuses = {unit_id: row.status for unit_id, row in progress.items()}

    certificates = {}
    for course in courses:
        unit_ids = find_certified_unit_ids(
            course_unit_ids=[unit.id for unit in course.units.all() if not unit.archived],
            recorded_unit_ids=recorded_unit_ids[course.id],
            statuses=statuses,
        )
        if unit_ids:
            completed_on = max(progress[unit_id].reached_on for unit_id in unit_ids)
            certificates[course] = Certificate(len(unit_ids), completed_on)
    return certificates
