from django.utils.translation import gettext_lazy as _

from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS
from codetrail.core.translation import interpolate_lazy


class ArchivedClassError(ConflictError):
    code = "class_archived"
    message = _("This class is archived. Restore the class first.")


class ClassSizeLimitError(InvalidInputError):
    code = "class_size_limit"
    message = interpolate_lazy(
        _("A class can have at most %(count)s students."), count=MAX_STUDENTS_PER_CLASS
    )
