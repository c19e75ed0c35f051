from datetime import date
from uuid import uuid4

from codetrail.learning.selectors.shared_grades import calculate_shared_version
from codetrail.learning.tests.factories import FeedbackFactory, GradeEntryFactory, HomeworkFactory
from tests.permissions.route_case import ALL_STAFF, OWN_STAFF, Caller, RouteCase, RouteInput

READERS = OWN_STAFF | {Caller.LINKED_PARENT}
UNVALIDATED_PUBLISH_IDS = {"id", "entries.0.done_homework_ids.0"}


def create_entry(tenant):
    return GradeEntryFactory(student=tenant.student, course_class=tenant.course_class)


def build_publish_input(tenant):
    unit_id = tenant.unit.id
    entry = {
        "student_id": tenant.student.id,
        "units": [{"unit_id": unit_id, "score": 80}],
        "done_homework_ids": [HomeworkFactory(student=tenant.student, date=date(2026, 5, 27)).id],
    }
    shared = {
        "base_version": calculate_shared_version(None),
        "unit_id": unit_id,
        "problems": [{"unit_id": unit_id, "title": "Countdown"}],
    }
    return RouteInput(
        data={"id": uuid4(), "date": "2026-06-01", "entries": [entry], "shared": shared}
    )


def build_edit_input(tenant):
    stored_entry = create_entry(tenant)
    route_input = build_publish_input(tenant)
    route_input.data["entries"][0]["base_revision"] = stored_entry.revision
    return route_input


def build_history_input(tenant):
    create_entry(tenant)
    return RouteInput()


def build_student_history_input(tenant):
    return RouteInput(data={"student_id": create_entry(tenant).student_id})


def build_class_history_input(tenant):
    return RouteInput(data={"class_id": create_entry(tenant).course_class_id})


def build_feedback_input(tenant):
    return RouteInput(path_parameters={"feedback_id": FeedbackFactory(student=tenant.student).id})


ROUTE_CASES = [
    RouteCase(
        "POST /classes/{class_id}/grades",
        OWN_STAFF,
        build_publish_input,
        omitted_id_fields={"entries.0.base_revision"},
        unvalidated_id_fields=UNVALIDATED_PUBLISH_IDS,
    ),
    RouteCase(
        "POST /classes/{class_id}/grades",
        OWN_STAFF,
        build_edit_input,
        unvalidated_id_fields=UNVALIDATED_PUBLISH_IDS,
    ),
    RouteCase(
        "GET /grade-entries",
        ALL_STAFF,
        build_history_input,
        omitted_id_fields={"class_id", "student_id"},
    ),
    RouteCase(
        "GET /grade-entries",
        ALL_STAFF,
        build_student_history_input,
        omitted_id_fields={"class_id"},
        unvalidated_id_fields={"student_id"},
    ),
    RouteCase(
        "GET /grade-entries",
        ALL_STAFF,
        build_class_history_input,
        omitted_id_fields={"student_id"},
        unvalidated_id_fields={"class_id"},
    ),
    RouteCase("GET /units/{unit_id}/problem-titles", OWN_STAFF),
    RouteCase("GET /students/{student_id}/results", READERS),
    RouteCase("GET /students/{student_id}/courses/{course_id}/problems", READERS),
    RouteCase("GET /students/{student_id}/units/{unit_id}", READERS),
    RouteCase("GET /students/{student_id}/feedback", READERS),
    RouteCase("POST /students/{student_id}/feedback/read", {Caller.LINKED_PARENT}),
    RouteCase("POST /feedback/{feedback_id}/thanks", {Caller.LINKED_PARENT}, build_feedback_input),
]
