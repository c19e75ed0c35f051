from django.db import connection, transaction
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import checks

from tests.fuzzing.strategies import build_case_strategy
from tests.permissions.route_requests import build_route_input, create_caller_client

CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def create_wsgi_application(client):
    """Return an application that handles each request with `client` and then rolls it back."""

    def handle_request(environ, start_response):
        with transaction.atomic():
            response = client.request(**environ)
            # A commit would check the deferred foreign keys.
            connection.check_constraints()
            transaction.set_rollback(True)
        start_response(f"{response.status_code} {response.reason_phrase}", list(response.items()))
        return [response.getvalue()]

    return handle_request


def check_responses(route_case, tenant, *, callers, example_count):
    clients = [create_caller_client(caller, tenant) for caller in callers]
    valid_input = build_route_input(route_case, tenant)
    # Otherwise each rollback would leave the foreign keys of these rows to be checked again.
    connection.check_constraints()

    @settings(
        max_examples=example_count, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(build_case_strategy(route_case.route, valid_input))
    def check_case(case):
        for client in clients:
            response = case.call(app=create_wsgi_application(client))
            case.validate_response(response, checks=CHECKS)

    check_case()
