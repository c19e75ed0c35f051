"""A write that changes a staff screen emits an event to the writer's colleagues."""

import re

import pytest

from codetrail.accounts.tests.factories import UserFactory
from tests.clients import create_client
from tests.permissions.route_case import Caller, load_route_cases
from tests.permissions.route_requests import (
    build_route_input,
    create_caller_client,
    send_route_input,
)

SHARED_ROUTE_PATTERN = re.compile(
    r"(POST|PUT|PATCH|DELETE) /(classes(?!.*/grades)|courses|enrollments|staff|units"
    r"|invite-codes|.*/invite-codes|.*/missing-alert|me/display-name)"
)
SHARED_WRITE_CASES = [
    case
    for case in load_route_cases()
    if Caller.ADMIN in case.allowed_callers and SHARED_ROUTE_PATTERN.match(case.route)
]


@pytest.mark.parametrize("case", SHARED_WRITE_CASES, ids=lambda case: case.route)
def test_write_of_admin_is_emitted_to_other_admin(case, tenant, emitted_events):
    colleague = UserFactory(academy=tenant.academy, role="admin")
    create_client(colleague)
    route_input = build_route_input(case, tenant)
    client = create_caller_client(Caller.ADMIN, tenant)
    emitted_events.clear()

    send_route_input(client, case.route, route_input)

    assert any(colleague.id in event.user_ids for event in emitted_events)
