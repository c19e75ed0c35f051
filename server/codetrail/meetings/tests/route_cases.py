from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from tests.permissions.route_case import ALL_STAFF, CLASS_STAFF, Caller, RouteCase, RouteInput


def build_slot_input(tenant):
    slot = MeetingSlotFactory(teacher=tenant.teacher)
    return RouteInput({"slot_id": slot.id}, {"student_id": tenant.student.id})


def build_meeting_input(tenant):
    meeting = MeetingFactory(teacher=tenant.teacher, parent=tenant.parent, student=tenant.student)
    return RouteInput({"slot_id": meeting.id}, {"student_id": tenant.student.id})


def build_offer_input(tenant):
    times = {"date": "2026-06-05", "start_time": "18:00", "end_time": "19:00", "duration_min": 20}
    return RouteInput(data={"teacher_id": tenant.teacher.id, **times})


ROUTE_CASES = [
    RouteCase("GET /students/{student_id}/meetings", {Caller.LINKED_PARENT}),
    RouteCase("GET /students/{student_id}/meeting-alerts", {Caller.LINKED_PARENT}),
    RouteCase("GET /students/{student_id}/meeting-slots", {Caller.LINKED_PARENT}),
    RouteCase("POST /meeting-slots/{slot_id}/request", {Caller.LINKED_PARENT}, build_slot_input),
    RouteCase(
        "DELETE /meeting-slots/{slot_id}/request", {Caller.LINKED_PARENT}, build_meeting_input
    ),
    RouteCase("GET /meeting-slots", ALL_STAFF, build_meeting_input),
    RouteCase("POST /meeting-slots", CLASS_STAFF, build_offer_input),
    RouteCase("DELETE /meeting-slots/{slot_id}", CLASS_STAFF, build_slot_input),
    RouteCase("POST /meeting-slots/{slot_id}/confirm", CLASS_STAFF, build_meeting_input),
    RouteCase("POST /meeting-slots/{slot_id}/cancel", CLASS_STAFF, build_meeting_input),
]
