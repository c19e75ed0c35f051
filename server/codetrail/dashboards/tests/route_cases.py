from codetrail.scheduling.tests.factories import LessonFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_PARENTS,
    ALL_STAFF,
    OWN_ADMIN,
    OWN_STAFF,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)

READERS = OWN_STAFF | {Caller.LINKED_PARENT}


def build_input_with_lesson(tenant):
    LessonFactory(course_class=tenant.course_class)
    return RouteInput()


ROUTE_CASES = [
    RouteCase("GET /me", SIGNED_IN_CALLERS),
    RouteCase("GET /admin/month", ALL_ADMINS),
    RouteCase("GET /admin/month/students", ALL_ADMINS),
    RouteCase("GET /admin/month/ungraded-lessons", ALL_ADMINS, omitted_id_fields={"teacher_id"}),
    RouteCase(
        "GET /admin/month/ungraded-lessons",
        OWN_ADMIN,
        lambda tenant: RouteInput(data={"teacher_id": tenant.course_class.teacher_id}),
    ),
    RouteCase("GET /admin/overview", ALL_STAFF),
    RouteCase("GET /coming-up", ALL_PARENTS, build_input_with_lesson),
    RouteCase("GET /grading", ALL_STAFF, omitted_id_fields={"class_id"}),
    RouteCase(
        "GET /grading",
        OWN_STAFF,
        lambda tenant: RouteInput(data={"class_id": tenant.course_class.id}),
    ),
    RouteCase("GET /parent-requests", ALL_STAFF),
    RouteCase("GET /students/{student_id}/courses/{course_id}/progress", READERS),
    RouteCase("GET /students/{student_id}/home", READERS),
    RouteCase("GET /students/{student_id}/messages-tab", {Caller.LINKED_PARENT}),
    RouteCase("GET /students/{student_id}/monthly-report", READERS),
    RouteCase("GET /today", ALL_STAFF, build_input_with_lesson),
    RouteCase(
        "GET /today/unscheduled-students",
        ALL_STAFF,
        lambda tenant: RouteInput(data={"search": tenant.student.name}),
    ),
]
