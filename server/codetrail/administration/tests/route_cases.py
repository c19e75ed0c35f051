from uuid import uuid4

from codetrail.administration.tests.request_bodies import ACADEMY_SETTINGS, STUDENT_FIELDS
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_STAFF,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)


def build_promotion_input(tenant):
    return RouteInput({"user_id": tenant.teacher.id}, {"role": "admin"})


def build_new_student_input(tenant):
    return RouteInput(data={"id": uuid4(), "class_id": tenant.course_class.id, **STUDENT_FIELDS})


ROUTE_CASES = [
    RouteCase("PUT /academy", ALL_ADMINS, lambda tenant: RouteInput(data=ACADEMY_SETTINGS)),
    RouteCase("PATCH /staff/{user_id}", {Caller.ADMIN}, build_promotion_input),
    RouteCase("GET /students", ALL_STAFF),
    RouteCase("POST /students", {Caller.ADMIN}, build_new_student_input),
    RouteCase("GET /students/{student_id}", OWN_STAFF),
    RouteCase(
        "PUT /students/{student_id}", {Caller.ADMIN}, lambda tenant: RouteInput(data=STUDENT_FIELDS)
    ),
    RouteCase("PUT /students/{student_id}/archive", {Caller.ADMIN}),
    RouteCase("DELETE /students/{student_id}/archive", {Caller.ADMIN}),
]
