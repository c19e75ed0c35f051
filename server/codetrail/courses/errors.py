from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.courses.models import MAX_UNITS_PER_COURSE


class CourseInUseError(ConflictError):
    code = "course_in_use"
    message = "Classes still take this course. Archive those classes first."


class ArchivedCourseError(ConflictError):
    code = "course_archived"
    message = "This course is archived. Restore the course first."


class StaleUnitOrderError(ConflictError):
    code = "stale_unit_order"
    message = "Someone else changed this course’s units. Please check the order and try again."


class UnitLimitError(InvalidInputError):
    code = "unit_limit"
    message = f"A course can have at most {MAX_UNITS_PER_COURSE} units."
