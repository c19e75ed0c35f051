from uuid import uuid4

from codetrail.learning.tests.factories import FeedbackFactory
from tests.permissions.route_case import ALL_STAFF, OWN_STAFF, RouteCase, RouteInput


def build_publish_input(tenant):
    entry = {"student_id": tenant.student.id, "units": [{"unit_id": tenant.unit.id, "score": 80}]}
    return RouteInput(data={"id": uuid4(), "date": "2026-06-01", "entries": [entry]})


def build_history_input(tenant):
    FeedbackFactory(student=tenant.student)
    return RouteInput(data={"student_id": tenant.student.id})


ROUTE_CASES = [
    RouteCase("POST /classes/{class_id}/grades", OWN_STAFF, build_publish_input),
    RouteCase("GET /grade-entries", ALL_STAFF, build_history_input),
    RouteCase("GET /units/{unit_id}/problem-titles", OWN_STAFF),
]
