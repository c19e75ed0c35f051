from tests.permissions.route_case import OWN_STAFF, Caller, RouteCase

READERS = OWN_STAFF | {Caller.LINKED_PARENT}

ROUTE_CASES = [
    RouteCase("GET /students/{student_id}/home", READERS),
    RouteCase("GET /students/{student_id}/monthly-report", READERS),
]
