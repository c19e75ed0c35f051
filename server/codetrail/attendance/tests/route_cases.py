from tests.permissions.route_case import OWN_STAFF, Caller, RouteCase

ROUTE_CASES = [
    RouteCase("GET /students/{student_id}/attendance", OWN_STAFF | {Caller.LINKED_PARENT}),
]
