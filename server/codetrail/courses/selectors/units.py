from collections.abc import Collection

from codetrail.courses.models import Course, Unit


def get_course_units(courses: Collection[Course]) -> dict[Course, list[Unit]]:
    """Return the units of each of `courses` in order, archived ones included."""
    units = list(Unit.objects.filter(course__in=list(courses)))
    return {course: [unit for unit in units if unit.course_id == course.id] for course in courses}
