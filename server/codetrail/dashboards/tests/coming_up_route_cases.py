from codetrail.courses.tests.factories import LessonFactory
from tests.permissions.route_case import ALL_PARENTS, RouteCase, RouteInput


def build_input_with_lesson(tenant):
    LessonFactory(course_class=tenant.course_class)
    return RouteInput()


ROUTE_CASES = [RouteCase("GET /coming-up", ALL_PARENTS, build_input_with_lesson)]
