from codetrail.core.errors import ConflictError, InvalidInputError
from codetrail.core.limits import MAX_STUDENTS_PER_CLASS


class ArchivedClassError(ConflictError):
    code = "class_archived"
    message = "This class is archived. Restore the class first."


class ClassSizeLimitError(InvalidInputError):
    code = "class_size_limit"
    message = f"A class can have at most {MAX_STUDENTS_PER_CLASS} students."
