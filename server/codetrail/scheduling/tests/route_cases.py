from tests.permissions.route_case import OWN_ADMIN, RouteCase

ROUTE_CASES = [
    RouteCase("GET /classes/{class_id}/enrollable-students", OWN_ADMIN),
]
