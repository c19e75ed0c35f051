"""Replaces one id of a valid request with the id that the same request has for another tenant."""

from dataclasses import dataclass
from itertools import product

import pytest

from codetrail.accounts.tests.factories import AcademyFactory
from tests.permissions.id_fields import IdField, list_id_fields
from tests.permissions.route_case import TENANT_CALLERS, Caller, RouteCase, load_route_cases
from tests.permissions.route_requests import (
    build_route_input,
    create_caller_client,
    send_route_input,
)
from tests.permissions.tenants import create_tenant

FOREIGN_STUDENT_NAME = "Zoe Foreign"


@dataclass(frozen=True)
class ForeignIdCase:
    route_case: RouteCase
    id_field: IdField
    caller: Caller
    # The foreign id belongs to another family or teacher of the caller's own academy.
    is_same_academy: bool

    def __str__(self):
        owner = "the same academy" if self.is_same_academy else "another academy"
        return f"{self.route_case.route} as {self.caller.name}, {self.id_field.name} of {owner}"

    @property
    def is_validated(self):
        return self.id_field.name not in self.route_case.unvalidated_id_fields


def is_limited_to_own_rows(caller, route_case):
    if caller == Caller.TEACHER:
        return Caller.OTHER_TEACHER not in route_case.allowed_callers
    return caller != Caller.ADMIN


def generate_cases(route_case):
    callers = [caller for caller in TENANT_CALLERS if caller in route_case.allowed_callers]
    for id_field, caller in product(list_id_fields(route_case.route), callers):
        if id_field.name in route_case.omitted_id_fields:
            continue
        yield ForeignIdCase(route_case, id_field, caller, is_same_academy=False)
        if is_limited_to_own_rows(caller, route_case):
            yield ForeignIdCase(route_case, id_field, caller, is_same_academy=True)


CASES = [case for route_case in load_route_cases() for case in generate_cases(route_case)]


def create_foreign_id(case, tenant):
    academy = tenant.academy if case.is_same_academy else AcademyFactory()
    foreign_tenant = create_tenant(academy, student_name=FOREIGN_STUDENT_NAME)
    route_input = build_route_input(case.route_case, foreign_tenant)
    if case.id_field.is_client_generated:
        client = create_caller_client(case.caller, foreign_tenant)
        assert send_route_input(client, case.route_case.route, route_input).status_code < 300
    return case.id_field.get_value(route_input)


def send_foreign_id(case, tenant):
    route_input = build_route_input(case.route_case, tenant)
    assert case.id_field.get_value(route_input), f"build_input must set {case.id_field.name}."
    case.id_field.set_value(route_input, create_foreign_id(case, tenant))
    client = create_caller_client(case.caller, tenant)
    return send_route_input(client, case.route_case.route, route_input)


def test_cases_cover_every_id_field():
    routes = {route_case.route for route_case in load_route_cases()}
    expected_fields = {(route, id_field) for route in routes for id_field in list_id_fields(route)}

    assert {(case.route_case.route, case.id_field) for case in CASES} == expected_fields


@pytest.mark.parametrize("case", [case for case in CASES if case.is_validated], ids=str)
def test_foreign_id_is_refused(case, tenant):
    response = send_foreign_id(case, tenant)

    assert response.status_code in {403, 404, 409, 422}
    assert FOREIGN_STUDENT_NAME not in response.text


@pytest.mark.parametrize("case", [case for case in CASES if not case.is_validated], ids=str)
def test_unvalidated_foreign_id_matches_nothing(case, tenant):
    response = send_foreign_id(case, tenant)

    assert response.status_code == 200
    assert FOREIGN_STUDENT_NAME not in response.text
