from tests.permissions.route_case import ALL_PARENTS, ALL_STAFF, RouteCase, RouteInput

ALL_MEMBERS = ALL_PARENTS | ALL_STAFF

ROUTE_CASES = [
    RouteCase(
        "PUT /me/push-device",
        ALL_MEMBERS,
        lambda tenant: RouteInput(data={"token": "device-token", "platform": "ios"}),
    ),
    RouteCase("DELETE /me/push-device", ALL_MEMBERS),
    RouteCase("GET /me/notification-preferences", ALL_MEMBERS),
    RouteCase(
        "POST /me/notification-preferences",
        ALL_MEMBERS,
        lambda tenant: RouteInput(data={"type": "meeting", "enabled": False}),
    ),
]
