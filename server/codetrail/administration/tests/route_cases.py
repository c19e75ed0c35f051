from uuid import uuid4

from codetrail.accounts.tests.sign_in_requests import EMAIL, request_change_code
from codetrail.administration.tests.request_bodies import ACADEMY_SETTINGS, STUDENT_FIELDS
from codetrail.courses.tests.request_bodies import build_unit_body
from codetrail.students.tests.factories import StudentFactory
from tests.clients import RowSecurityClient
from tests.permissions.route_case import (
    ALL_STAFF,
    OWN_STAFF,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)
from tests.versions import add_base_version


def build_promotion_input(tenant):
    return RouteInput({"user_id": tenant.teacher.id}, {"role": "admin"})


def build_new_student_input(tenant):
    return RouteInput(data={"id": uuid4(), "class_id": tenant.course_class.id, **STUDENT_FIELDS})


def build_unused_student_input(tenant):
    return RouteInput({"student_id": StudentFactory(academy=tenant.academy).id})


def build_email_change_input(tenant):
    return RouteInput(
        data={"email": EMAIL, "code": request_change_code(RowSecurityClient(), EMAIL)}
    )


def build_unit_list_input(tenant):
    return RouteInput(data={"units": [build_unit_body()]})


ROUTE_CASES = [
    RouteCase("DELETE /auth/other-sessions", SIGNED_IN_CALLERS),
    RouteCase("PUT /me/email", SIGNED_IN_CALLERS, build_email_change_input),
    RouteCase(
        "PUT /academy",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data=add_base_version(ACADEMY_SETTINGS, tenant.academy)),
    ),
    RouteCase("PATCH /staff/{user_id}", {Caller.ADMIN}, build_promotion_input),
    RouteCase("GET /students", ALL_STAFF),
    RouteCase("POST /students", {Caller.ADMIN}, build_new_student_input),
    RouteCase("GET /students/{student_id}", OWN_STAFF),
    RouteCase(
        "PUT /students/{student_id}",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data=add_base_version(STUDENT_FIELDS, tenant.student)),
    ),
    RouteCase("POST /students/{student_id}/deletion", {Caller.ADMIN}, build_unused_student_input),
    RouteCase("PUT /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase("DELETE /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase("POST /courses/{course_id}/units", {Caller.ADMIN}, build_unit_list_input),
    RouteCase("PUT /units/{unit_id}/archive", {Caller.ADMIN}),
    RouteCase("DELETE /units/{unit_id}/archive", {Caller.ADMIN}),
]
