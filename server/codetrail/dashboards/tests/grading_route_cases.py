from tests.permissions.route_case import ALL_STAFF, OWN_STAFF, RouteCase, RouteInput

ROUTE_CASES = [
    RouteCase("GET /grading", ALL_STAFF, omitted_id_fields={"class_id"}),
    RouteCase(
        "GET /grading",
        OWN_STAFF,
        lambda tenant: RouteInput(data={"class_id": tenant.course_class.id}),
    ),
]
