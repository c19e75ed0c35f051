from tests.permissions.route_case import SIGNED_IN_CALLERS, RouteCase, RouteInput

ROUTE_CASES = [
    RouteCase(
        "PUT /me/display-name",
        SIGNED_IN_CALLERS,
        lambda tenant: RouteInput(data={"display_name": "Grace Park"}),
    )
]
