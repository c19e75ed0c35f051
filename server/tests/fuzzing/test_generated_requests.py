import os

import pytest

from tests.fuzzing.conformance import check_responses
from tests.permissions.route_case import TENANT_CALLERS, Caller, load_route_cases

pytestmark = pytest.mark.parametrize("route_case", load_route_cases(), ids=lambda case: case.route)

CALLERS = [Caller.ANONYMOUS, Caller.KIOSK, *TENANT_CALLERS]
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))


def test_responses_to_allowed_roles_conform_to_schema(route_case, tenant):
    callers = [caller for caller in CALLERS if caller in route_case.allowed_callers]

    check_responses(route_case, tenant, callers=callers, example_count=EXAMPLE_COUNT)


def test_responses_to_other_roles_conform_to_schema(route_case, tenant):
    callers = [caller for caller in CALLERS if caller not in route_case.allowed_callers]

    # These roles are refused whatever the input, so one example suffices.
    check_responses(route_case, tenant, callers=callers, example_count=1)
