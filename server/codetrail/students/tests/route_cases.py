from uuid import uuid4

from codetrail.students.tests.factories import InviteCodeFactory
from tests.permissions.route_case import Caller, RouteCase, RouteInput


def build_invite_code_input(tenant):
    invite_code = InviteCodeFactory(student=tenant.student)
    return RouteInput(path_parameters={"invite_code_id": invite_code.id})


ROUTE_CASES = [
    RouteCase(
        "POST /students/{student_id}/invite-codes",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data={"id": uuid4()}),
    ),
    RouteCase("DELETE /invite-codes/{invite_code_id}", {Caller.ADMIN}, build_invite_code_input),
]
