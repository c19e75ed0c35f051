from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.translation import interpolate_lazy
from codetrail.courses.models import MAX_UNITS_PER_COURSE


class CourseInUseError(ConflictError):
    code = "course_in_use"
    message = _("Classes still take this course. Archive those classes first.")


class ArchivedCourseError(ConflictError):
    code = "course_archived"
    message = _("This course is archived. Restore the course first.")


class StaleUnitOrderError(ConflictError):
    code = "stale_unit_order"
    message = _("Someone else changed this course’s units. Please check the order and try again.")


class UnitLimitError(InvalidInputError):
    code = "unit_limit"
    message = interpolate_lazy(
        _("A course can have at most %(limit)s units."), limit=MAX_UNITS_PER_COURSE
    )
