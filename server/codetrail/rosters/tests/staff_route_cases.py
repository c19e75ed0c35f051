from tests.permissions.route_case import Caller, RouteCase, RouteInput


def build_promotion_input(tenant):
    return RouteInput({"user_id": tenant.teacher.id}, {"role": "admin"})


ROUTE_CASES = [RouteCase("PATCH /staff/{user_id}", {Caller.ADMIN}, build_promotion_input)]
