from tests.permissions.route_case import SIGNED_IN_CALLERS, RouteCase

ROUTE_CASES = [RouteCase("GET /me", SIGNED_IN_CALLERS)]
