from dataclasses import replace
from uuid import uuid4

from codetrail.conversations.tests.actions import send_parent_message
from codetrail.learning.tests.factories import FeedbackFactory
from codetrail.projects.tests.factories import ProjectFactory
from tests.permissions.route_case import CLASS_STAFF, Caller, RouteCase, RouteInput

PATH = "/students/{student_id}/conversations/{parent_id}"
READERS = CLASS_STAFF | {Caller.LINKED_PARENT}


def build_conversation_input(tenant):
    message_id = send_parent_message(tenant.parent, tenant.student).json()["id"]
    return RouteInput({"parent_id": tenant.parent.id, "message_id": message_id})


def build_page_input(tenant):
    query = {
        "draft_quote_id": FeedbackFactory(student=tenant.student, comment=tenant.student.name).id
    }
    return replace(build_conversation_input(tenant), data=query)


def build_position_input(tenant):
    return replace(build_conversation_input(tenant), data={"last_number": 1})


def build_message_input(tenant):
    body = {
        "id": uuid4(),
        "text": "Can we practise at home?",
        "quoted_feedback_id": FeedbackFactory(student=tenant.student).id,
        "quoted_project_id": ProjectFactory(student=tenant.student, unit=tenant.unit).id,
    }
    return RouteInput({"parent_id": tenant.parent.id}, body)


ROUTE_CASES = [
    RouteCase(f"GET {PATH}", READERS, build_page_input, unvalidated_id_fields={"draft_quote_id"}),
    RouteCase(
        f"POST {PATH}/messages",
        READERS,
        build_message_input,
        unvalidated_id_fields={"quoted_feedback_id", "quoted_project_id"},
    ),
    RouteCase(f"POST {PATH}/read", READERS, build_position_input),
    RouteCase(f"PUT {PATH}/dismissal", CLASS_STAFF, build_position_input),
    RouteCase(f"DELETE {PATH}/dismissal", CLASS_STAFF, build_conversation_input),
    RouteCase("DELETE /messages/{message_id}", {Caller.LINKED_PARENT}, build_conversation_input),
]
