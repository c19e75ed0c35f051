from tests.permissions.route_case import ALL_CALLERS, RouteCase

ROUTE_CASES = [
    RouteCase("GET /health", ALL_CALLERS),
    RouteCase("GET /health/database", ALL_CALLERS),
]
