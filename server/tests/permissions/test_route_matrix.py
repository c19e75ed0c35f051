from importlib import import_module

import pytest
from django.conf import settings
from drf_spectacular.generators import EndpointEnumerator

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.courses.tests.factories import UnitFactory
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import RowSecurityClient, create_client
from tests.permissions.route_case import Caller, Tenant

REFUSAL_STATUS_CODES = {401, 403, 404, 409, 422}
CALLERS_WITHOUT_STUDENT = {
    Caller.ANONYMOUS,
    Caller.NEW_USER,
    Caller.UNLINKED_PARENT,
    Caller.FOREIGN_ADMIN,
}


def load_route_cases():
    paths = sorted(settings.BASE_DIR.glob("codetrail/*/tests/*route_cases.py"))
    modules = [
        import_module(f"codetrail.{path.parents[1].name}.tests.{path.stem}") for path in paths
    ]
    return [case for module in modules for case in module.ROUTE_CASES]


def select_cells(predicate):
    return [
        pytest.param(case, caller, id=f"{case.route} as {caller.name}")
        for case in load_route_cases()
        for caller in Caller
        if predicate(case, caller)
    ]


@pytest.fixture
def tenant(academy, admin, teacher, parent, student, course, course_class, enrollment):
    unit = UnitFactory(course=course)
    return Tenant(academy, admin, teacher, parent, student, course, unit, course_class, enrollment)


def create_caller_client(caller, tenant):
    match caller:
        case Caller.ANONYMOUS:
            return RowSecurityClient()
        case Caller.NEW_USER:
            return create_client(UserFactory(academy=None, role=None))
        case Caller.UNLINKED_PARENT:
            return create_client(create_consented_parent(StudentFactory(academy=tenant.academy)))
        case Caller.UNCONSENTED_PARENT:
            return create_client(GuardianLinkFactory(student=tenant.student).parent)
        case Caller.LINKED_PARENT:
            return create_client(tenant.parent)
        case Caller.TEACHER:
            return create_client(tenant.teacher)
        case Caller.ADMIN:
            return create_client(tenant.admin)
        case Caller.FOREIGN_ADMIN:
            return create_client(UserFactory(role=Role.ADMIN))


def send_request(case, caller, tenant):
    route_input = case.build_input(tenant)
    method, path_template = case.route.split()
    path_parameters = {
        "student_id": tenant.student.id,
        "course_id": tenant.course.id,
        "unit_id": tenant.unit.id,
        "class_id": tenant.course_class.id,
        "enrollment_id": tenant.enrollment.id,
        **route_input.path_parameters,
    }
    path = path_template.format(**path_parameters)
    client = create_caller_client(caller, tenant)
    if method == "GET":
        return client.get(path, route_input.data)
    return getattr(client, method.lower())(path, route_input.data, format=route_input.format)


def test_matrix_covers_every_route():
    endpoints = EndpointEnumerator().get_api_endpoints()
    expected_routes = {f"{method} {path}" for path, _, method, _ in endpoints}

    assert {case.route for case in load_route_cases()} == expected_routes


@pytest.mark.parametrize(
    ("case", "caller"), select_cells(lambda case, caller: caller in case.allowed_callers)
)
def test_allowed_caller_succeeds(case, caller, tenant):
    response = send_request(case, caller, tenant)

    assert 200 <= response.status_code < 300, response.getvalue()


@pytest.mark.parametrize(
    ("case", "caller"), select_cells(lambda case, caller: caller not in case.allowed_callers)
)
def test_other_caller_is_refused(case, caller, tenant):
    response = send_request(case, caller, tenant)

    assert response.status_code in REFUSAL_STATUS_CODES


@pytest.mark.parametrize(
    ("case", "caller"),
    select_cells(
        lambda case, caller: (
            case.route.startswith("GET")
            and caller in case.allowed_callers & CALLERS_WITHOUT_STUDENT
        )
    ),
)
def test_read_by_unrelated_caller_omits_the_student(case, caller, tenant):
    body = send_request(case, caller, tenant).getvalue()

    assert tenant.student.name.encode() not in body
    assert str(tenant.student.id).encode() not in body
