"""Types of the role-by-route matrix. Each app lists its rows in `tests/route_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto
from importlib import import_module

from django.conf import settings

from tests.permissions.tenants import Tenant


class Caller(Enum):
    ANONYMOUS = auto()
    NEW_USER = auto()
    UNLINKED_PARENT = auto()
    UNCONSENTED_PARENT = auto()
    WITHDRAWN_PARENT = auto()
    LINKED_PARENT = auto()
    # Belongs to the academy, but does not teach the student's class.
    OTHER_TEACHER = auto()
    TEACHER = auto()
    ADMIN = auto()
    FOREIGN_ADMIN = auto()
    # A device of the academy with a kiosk token.
    KIOSK = auto()


# The users of a `Tenant`, one per role.
TENANT_CALLERS = [Caller.NEW_USER, Caller.LINKED_PARENT, Caller.TEACHER, Caller.ADMIN]

ALL_CALLERS = set(Caller)
SIGNED_IN_CALLERS = ALL_CALLERS - {Caller.ANONYMOUS, Caller.KIOSK}
GUARDIANS = {Caller.UNCONSENTED_PARENT, Caller.WITHDRAWN_PARENT, Caller.LINKED_PARENT}
ALL_PARENTS = GUARDIANS | {Caller.UNLINKED_PARENT}
OWN_ADMIN = {Caller.ADMIN}
CLASS_STAFF = {Caller.TEACHER, Caller.ADMIN}
OWN_STAFF = CLASS_STAFF | {Caller.OTHER_TEACHER}
# For routes that take no id and therefore act on the caller's own academy.
ALL_STAFF = OWN_STAFF | {Caller.FOREIGN_ADMIN}
ALL_ADMINS = {Caller.ADMIN, Caller.FOREIGN_ADMIN}


@dataclass(frozen=True)
class RouteInput:
    # In addition to those of `Tenant.get_path_parameters`.
    path_parameters: dict = field(default_factory=dict)
    # The query of a GET or DELETE request, or the body of any other.
    data: dict | None = None
    format: str = "json"


@dataclass(frozen=True)
class RouteCase:
    # Method and OpenAPI path, such as "GET /students/{student_id}/home".
    route: str
    allowed_callers: set[Caller]
    build_input: Callable[[Tenant], RouteInput] = lambda tenant: RouteInput()
    # The id fields that `build_input` leaves to another case of the same route.
    omitted_id_fields: set[str] = field(default_factory=set)
    # The id fields, such as filters, in which a foreign id is no error and matches nothing.
    unvalidated_id_fields: set[str] = field(default_factory=set)


def load_route_cases():
    paths = sorted(settings.BASE_DIR.glob("codetrail/*/tests/route_cases.py"))
    modules = [
        import_module(f"codetrail.{path.parents[1].name}.tests.route_cases") for path in paths
    ]
    return [case for module in modules for case in module.ROUTE_CASES]
