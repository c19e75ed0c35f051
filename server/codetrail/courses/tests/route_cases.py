from codetrail.courses.tests.factories import CourseFactory
from codetrail.courses.tests.request_bodies import build_course_body, build_unit_body
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_STAFF,
    OWN_ADMIN,
    OWN_STAFF,
    RouteCase,
    RouteInput,
)
from tests.versions import add_base_version


def build_new_course_input(tenant):
    return RouteInput(data=build_course_body())


def build_course_edit_input(tenant):
    return RouteInput(data=add_base_version(build_course_body(), tenant.course))


def build_unit_input(tenant):
    return RouteInput(data=add_base_version(build_unit_body(), tenant.unit))


def build_unit_order_input(tenant):
    return RouteInput(
        data={"unit_ids": [tenant.unit.id], "base_version": tenant.course.unit_order_version}
    )


ROUTE_CASES = [
    RouteCase("GET /courses", ALL_STAFF),
    RouteCase("POST /courses", ALL_ADMINS, build_new_course_input),
    RouteCase("GET /courses/{course_id}", OWN_STAFF),
    RouteCase("PUT /courses/{course_id}", OWN_ADMIN, build_course_edit_input),
    RouteCase(
        "PUT /courses/{course_id}/archive",
        OWN_ADMIN,
        lambda tenant: RouteInput({"course_id": CourseFactory(academy=tenant.academy).id}),
    ),
    RouteCase("DELETE /courses/{course_id}/archive", OWN_ADMIN),
    RouteCase("PUT /courses/{course_id}/unit-order", OWN_ADMIN, build_unit_order_input),
    RouteCase("PUT /units/{unit_id}", OWN_ADMIN, build_unit_input),
]
