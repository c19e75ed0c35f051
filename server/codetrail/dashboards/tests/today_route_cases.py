from codetrail.courses.tests.factories import LessonFactory
from tests.permissions.route_case import ALL_STAFF, RouteCase, RouteInput


def build_today_input(tenant):
    LessonFactory(course_class=tenant.course_class)
    return RouteInput()


ROUTE_CASES = [
    RouteCase("GET /today", ALL_STAFF, build_today_input),
    RouteCase(
        "GET /today/unscheduled-students",
        ALL_STAFF,
        lambda tenant: RouteInput(data={"search": tenant.student.name}),
    ),
]
