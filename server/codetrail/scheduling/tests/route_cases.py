from codetrail.scheduling.tests.request_bodies import build_class_body
from tests.permissions.route_case import (
    ALL_STAFF,
    OWN_ADMIN,
    RouteCase,
    RouteInput,
)


def build_class_input(tenant):
    return RouteInput(data=build_class_body(tenant.course, tenant.teacher))


ROUTE_CASES = [
    RouteCase("GET /classes", ALL_STAFF),
    RouteCase("POST /classes", OWN_ADMIN, build_class_input),
    RouteCase("GET /classes/{class_id}", OWN_ADMIN),
    RouteCase("PUT /classes/{class_id}", OWN_ADMIN, build_class_input),
    RouteCase("PUT /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("DELETE /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("GET /classes/{class_id}/enrollable-students", OWN_ADMIN),
]
