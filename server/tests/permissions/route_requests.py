from dataclasses import replace

from django.utils import timezone

from codetrail.accounts.models import Role
from codetrail.accounts.tests.factories import UserFactory
from codetrail.kiosks.tests.factories import KioskFactory, create_kiosk_client
from codetrail.students.tests.factories import (
    GuardianLinkFactory,
    StudentFactory,
    create_consented_parent,
)
from tests.clients import RowSecurityClient, create_client
from tests.permissions.route_case import Caller


def create_caller_client(caller, tenant):
    match caller:
        case Caller.ANONYMOUS:
            return RowSecurityClient()
        case Caller.NEW_USER:
            return create_client(tenant.new_user)
        case Caller.UNLINKED_PARENT:
            return create_client(create_consented_parent(StudentFactory(academy=tenant.academy)))
        case Caller.UNCONSENTED_PARENT:
            return create_client(GuardianLinkFactory(student=tenant.student).parent)
        case Caller.WITHDRAWN_PARENT:
            parent = create_consented_parent(tenant.student)
            parent.consents.update(withdrawn_at=timezone.now())
            return create_client(parent)
        case Caller.LINKED_PARENT:
            return create_client(tenant.parent)
        case Caller.OTHER_TEACHER:
            return create_client(UserFactory(academy=tenant.academy, role=Role.TEACHER))
        case Caller.TEACHER:
            return create_client(tenant.teacher)
        case Caller.ADMIN:
            return create_client(tenant.admin)
        case Caller.FOREIGN_ADMIN:
            return create_client(UserFactory(role=Role.ADMIN))
        case Caller.KIOSK:
            return create_kiosk_client(KioskFactory(academy=tenant.academy))


def build_route_input(case, tenant):
    """Return the input of `case` with exactly the path parameters of its route."""
    route_input = case.build_input(tenant)
    parameters = tenant.get_path_parameters() | route_input.path_parameters
    path_parameters = {
        name: value for name, value in parameters.items() if f"{{{name}}}" in case.route
    }
    return replace(route_input, path_parameters=path_parameters)


def send_route_input(client, route, route_input):
    method, path_template = route.split()
    path = path_template.format(**route_input.path_parameters)
    send_request = getattr(client, method.lower())
    if method in ("GET", "DELETE"):
        return send_request(path, query_params=route_input.data)
    return send_request(path, route_input.data, format=route_input.format)
