from codetrail.learning.tests.factories import FeedbackFactory
from tests.permissions.route_case import OWN_STAFF, Caller, RouteCase, RouteInput

READERS = OWN_STAFF | {Caller.LINKED_PARENT}


def build_feedback_input(tenant):
    return RouteInput(path_parameters={"feedback_id": FeedbackFactory(student=tenant.student).id})


ROUTE_CASES = [
    RouteCase("GET /students/{student_id}/results", READERS),
    RouteCase("GET /students/{student_id}/courses/{course_id}/problems", READERS),
    RouteCase("GET /students/{student_id}/units/{unit_id}", READERS),
    RouteCase("GET /students/{student_id}/feedback", READERS),
    RouteCase("POST /students/{student_id}/feedback/read", {Caller.LINKED_PARENT}),
    RouteCase("POST /feedback/{feedback_id}/thanks", {Caller.LINKED_PARENT}, build_feedback_input),
]
