import pytest
from drf_spectacular.generators import EndpointEnumerator

from tests.permissions.route_case import Caller, load_route_cases
from tests.permissions.route_requests import (
    build_route_input,
    create_caller_client,
    send_route_input,
)

REFUSAL_STATUS_CODES = {401, 403, 404, 409, 422}
CALLERS_WITHOUT_STUDENT = {
    Caller.ANONYMOUS,
    Caller.NEW_USER,
    Caller.UNLINKED_PARENT,
    Caller.FOREIGN_ADMIN,
    Caller.KIOSK,
}


def select_cells(predicate):
    return [
        pytest.param(case, caller, id=f"{case.route} as {caller.name}")
        for case in load_route_cases()
        for caller in Caller
        if predicate(case, caller)
    ]


def send_request(case, caller, tenant):
    route_input = build_route_input(case, tenant)
    return send_route_input(create_caller_client(caller, tenant), case.route, route_input)


def test_matrix_covers_every_route():
    endpoints = EndpointEnumerator().get_api_endpoints()
    expected_routes = {f"{method} {path}" for path, _, method, _ in endpoints}

    assert {case.route for case in load_route_cases()} == expected_routes


def test_kiosk_token_opens_only_the_device_routes():
    cases = [case for case in load_route_cases() if Caller.ANONYMOUS not in case.allowed_callers]

    assert {case.route for case in cases if Caller.KIOSK in case.allowed_callers} == {
        "GET /kiosk/keypad",
        "POST /kiosk/lookup",
        "POST /kiosk/arrive",
        "POST /kiosk/leave",
    }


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
