from tests.permissions.route_case import OWN_ADMIN, RouteCase, RouteInput


def build_enrollment_input(tenant):
    return RouteInput(data={"student_ids": [tenant.student.id], "course_id": tenant.course.id})


def build_enrollment_change_input(tenant):
    ids = {"class_id": tenant.course_class.id, "course_id": tenant.course.id}
    return RouteInput(data={**ids, "weekdays": [3], "started_at": "2026-06-08"})


ROUTE_CASES = [
    RouteCase("POST /classes/{class_id}/enrollments", OWN_ADMIN, build_enrollment_input),
    RouteCase("POST /enrollments/{enrollment_id}/change", OWN_ADMIN, build_enrollment_change_input),
    RouteCase("POST /enrollments/{enrollment_id}/end", OWN_ADMIN),
    RouteCase("DELETE /enrollments/{enrollment_id}/end", OWN_ADMIN),
]
