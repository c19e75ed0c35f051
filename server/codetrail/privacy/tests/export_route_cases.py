from tests.permissions.route_case import Caller, RouteCase

ROUTE_CASES = [RouteCase("GET /students/{student_id}/export", {Caller.LINKED_PARENT})]
