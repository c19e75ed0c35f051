from uuid import uuid4

from codetrail.students.tests.factories import InviteCodeFactory
from tests.permissions.route_case import ALL_STAFF, OWN_STAFF, Caller, RouteCase, RouteInput

STUDENT_FIELDS = {"name": "Jun Park", "birth_date": "2018-01-05", "school_level": "elementary"}


def build_new_student_input(tenant):
    return RouteInput(data={"id": uuid4(), "class_id": tenant.course_class.id, **STUDENT_FIELDS})


def build_paper_consent_input(tenant):
    return RouteInput(data={"guardian_name": "Grace Park", "signed_on": "2026-05-30"})


def build_redemption_input(tenant):
    invite_code = InviteCodeFactory(student=tenant.student)
    return RouteInput(data={"code": invite_code.code, "relation": "Father"})


ROUTE_CASES = [
    RouteCase("GET /students", ALL_STAFF),
    RouteCase("POST /students", {Caller.ADMIN}, build_new_student_input),
    RouteCase("GET /students/{student_id}", OWN_STAFF),
    RouteCase(
        "PUT /students/{student_id}", {Caller.ADMIN}, lambda tenant: RouteInput(data=STUDENT_FIELDS)
    ),
    RouteCase("PUT /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase("DELETE /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase(
        "POST /students/{student_id}/paper-consent", {Caller.ADMIN}, build_paper_consent_input
    ),
    RouteCase("DELETE /students/{student_id}/paper-consent", {Caller.ADMIN}),
    RouteCase(
        "POST /invite-codes/redeem",
        {Caller.NEW_USER, Caller.UNLINKED_PARENT},
        build_redemption_input,
    ),
]
