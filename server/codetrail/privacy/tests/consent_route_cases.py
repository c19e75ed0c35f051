from tests.permissions.route_case import GUARDIANS, Caller, RouteCase, RouteInput


def build_consent_input(tenant):
    return RouteInput(data={"guardian_name": "Grace Park", "text_version": 1})


def build_link_input(tenant):
    return RouteInput(path_parameters={"guardian_link_id": tenant.parent.guardian_links.get().id})


ROUTE_CASES = [
    RouteCase("POST /students/{student_id}/consent", GUARDIANS, build_consent_input),
    RouteCase("DELETE /students/{student_id}/consent", GUARDIANS),
    RouteCase("DELETE /guardian-links/{guardian_link_id}", {Caller.ADMIN}, build_link_input),
]
