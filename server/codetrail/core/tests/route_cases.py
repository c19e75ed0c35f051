from tests.permissions.route_case import ALL_CALLERS, RouteCase

ROUTE_CASES = [RouteCase("GET /health", ALL_CALLERS)]
