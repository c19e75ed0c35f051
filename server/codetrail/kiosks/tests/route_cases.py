from codetrail.kiosks.tests.factories import KioskFactory, StudentNumberFactory
from codetrail.scheduling.tests.factories import LessonFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    OWN_ADMIN,
    OWN_STAFF,
    Caller,
    RouteCase,
    RouteInput,
)

KIOSK = {Caller.KIOSK}


def build_number_input(tenant):
    LessonFactory(course_class=tenant.course_class)
    return RouteInput(data={"number": StudentNumberFactory(student=tenant.student).number})


def build_kiosk_input(tenant):
    return RouteInput({"kiosk_id": KioskFactory(academy=tenant.academy).id})


def build_rename_input(tenant):
    kiosk = KioskFactory(academy=tenant.academy)
    return RouteInput({"kiosk_id": kiosk.id}, {"name": "Hall", "base_version": kiosk.version})


def build_replacement_input(tenant):
    return RouteInput(data={"replaced_number": StudentNumberFactory(student=tenant.student).number})


ROUTE_CASES = [
    RouteCase("GET /kiosk/keypad", KIOSK),
    RouteCase("POST /kiosk/lookup", KIOSK, build_number_input),
    RouteCase("POST /kiosk/arrive", KIOSK, build_number_input),
    RouteCase("POST /kiosk/leave", KIOSK, build_number_input),
    RouteCase("GET /kiosks", ALL_ADMINS),
    RouteCase("POST /kiosks", ALL_ADMINS, lambda tenant: RouteInput(data={"name": "Hall"})),
    RouteCase("GET /kiosks/{kiosk_id}", OWN_ADMIN, build_kiosk_input),
    RouteCase("PUT /kiosks/{kiosk_id}", OWN_ADMIN, build_rename_input),
    RouteCase("DELETE /kiosks/{kiosk_id}", OWN_ADMIN, build_kiosk_input),
    RouteCase("DELETE /kiosks/{kiosk_id}/pause", OWN_ADMIN, build_kiosk_input),
    RouteCase("POST /students/{student_id}/number", OWN_STAFF, build_replacement_input),
]
