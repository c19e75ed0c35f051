"""Types of the role-by-route matrix. Each app lists its rows in `tests/route_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto

from codetrail.accounts.models import Academy, User
from codetrail.courses.models import Course, CourseClass, Enrollment, Unit
from codetrail.students.models import Student


class Caller(Enum):
    ANONYMOUS = auto()
    NEW_USER = auto()
    UNLINKED_PARENT = auto()
    UNCONSENTED_PARENT = auto()
    LINKED_PARENT = auto()
    TEACHER = auto()
    ADMIN = auto()
    FOREIGN_ADMIN = auto()


ALL_CALLERS = set(Caller)
SIGNED_IN_CALLERS = ALL_CALLERS - {Caller.ANONYMOUS}
ALL_PARENTS = {Caller.UNLINKED_PARENT, Caller.UNCONSENTED_PARENT, Caller.LINKED_PARENT}
OWN_STAFF = {Caller.TEACHER, Caller.ADMIN}
# For routes that take no id and therefore act on the caller's own academy.
ALL_STAFF = OWN_STAFF | {Caller.FOREIGN_ADMIN}
ALL_ADMINS = {Caller.ADMIN, Caller.FOREIGN_ADMIN}


@dataclass(frozen=True)
class Tenant:
    """The academy that every request targets. `parent` has consented for `student`."""

    academy: Academy
    admin: User
    teacher: User
    parent: User
    student: Student
    course: Course
    unit: Unit
    course_class: CourseClass
    enrollment: Enrollment


@dataclass(frozen=True)
class RouteInput:
    # In addition to student_id, course_id, unit_id, class_id and enrollment_id of the tenant.
    path_parameters: dict = field(default_factory=dict)
    # The query of a GET request, or the body of any other.
    data: dict | None = None
    format: str = "json"


@dataclass(frozen=True)
class RouteCase:
    # Method and OpenAPI path, such as "GET /students/{student_id}/home".
    route: str
    allowed_callers: set[Caller]
    build_input: Callable[[Tenant], RouteInput] = lambda tenant: RouteInput()
