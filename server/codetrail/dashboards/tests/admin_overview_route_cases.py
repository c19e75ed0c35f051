from tests.permissions.route_case import ALL_STAFF, RouteCase

ROUTE_CASES = [RouteCase("GET /admin/overview", ALL_STAFF)]
