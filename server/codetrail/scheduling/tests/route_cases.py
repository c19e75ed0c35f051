from codetrail.scheduling.tests.request_bodies import build_class_body
from tests.permissions.route_case import (
    ALL_STAFF,
    OWN_ADMIN,
    RouteCase,
    RouteInput,
)


def build_class_input(tenant):
    return RouteInput(data=build_class_body(tenant.course, tenant.teacher))


def build_enrollment_input(tenant):
    return RouteInput(data={"student_ids": [tenant.student.id]})


ROUTE_CASES = [
    RouteCase("GET /classes", ALL_STAFF),
    RouteCase("POST /classes", OWN_ADMIN, build_class_input),
    RouteCase("GET /classes/{class_id}", OWN_ADMIN),
    RouteCase("PUT /classes/{class_id}", OWN_ADMIN, build_class_input),
    RouteCase("PUT /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("DELETE /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("GET /classes/{class_id}/enrollable-students", OWN_ADMIN),
    RouteCase("POST /classes/{class_id}/enrollments", OWN_ADMIN, build_enrollment_input),
    RouteCase("POST /enrollments/{enrollment_id}/end", OWN_ADMIN),
]
