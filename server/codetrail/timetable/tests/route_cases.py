from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import BookingFactory, LessonFactory
from codetrail.scheduling.tests.request_bodies import build_class_body
from tests.permissions.route_case import ALL_STAFF, OWN_ADMIN, OWN_STAFF, RouteCase, RouteInput
from tests.versions import add_base_version


def build_enrollment_input(tenant):
    return RouteInput(data={"student_ids": [tenant.student.id], "course_id": tenant.course.id})


def build_enrollment_change_input(tenant):
    ids = {"class_id": tenant.course_class.id, "course_id": tenant.course.id}
    return RouteInput(data={**ids, "weekdays": [3], "started_at": "2026-06-08"})


def build_move_input(tenant):
    original_lesson = LessonFactory(course_class=tenant.course_class)
    lesson = LessonFactory(course_class__course=tenant.course_class.course)
    return RouteInput(
        data={"kind": "moved", "lesson_id": lesson.id, "original_lesson_id": original_lesson.id}
    )


def build_booking_input(tenant):
    lesson = LessonFactory(course_class__course=tenant.course_class.course)
    return RouteInput({"booking_id": BookingFactory(student=tenant.student, lesson=lesson).id})


def build_waiver_input(tenant):
    excuse = AttendanceFactory(
        student=tenant.student, lesson__course_class=tenant.course_class, status="excused"
    )
    return RouteInput({"lesson_id": excuse.lesson_id})


def build_class_input(tenant, **values):
    return RouteInput(data=build_class_body(tenant.course, tenant.teacher, **values))


def build_new_class_input(tenant):
    return build_class_input(tenant, source_class_id=tenant.course_class.id)


def build_class_edit_input(tenant):
    return RouteInput(data=add_base_version(build_class_input(tenant).data, tenant.course_class))


ROUTE_CASES = [
    RouteCase("GET /classes", ALL_STAFF),
    RouteCase("POST /classes", OWN_ADMIN, build_new_class_input),
    RouteCase("GET /classes/{class_id}", OWN_ADMIN),
    RouteCase("PUT /classes/{class_id}", OWN_ADMIN, build_class_edit_input),
    RouteCase("PUT /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("DELETE /classes/{class_id}/archive", OWN_ADMIN),
    RouteCase("GET /students/{student_id}/lessons", OWN_STAFF),
    RouteCase(
        "GET /students/{student_id}/bookable-lessons",
        OWN_STAFF,
        lambda tenant: RouteInput(data={"start_date": "2026-06-01"}),
    ),
    RouteCase("POST /students/{student_id}/bookings", OWN_STAFF, build_move_input),
    RouteCase("DELETE /bookings/{booking_id}", OWN_STAFF, build_booking_input),
    RouteCase("GET /makeups", ALL_STAFF),
    RouteCase(
        "PUT /lessons/{lesson_id}/students/{student_id}/makeup-waiver",
        OWN_STAFF,
        build_waiver_input,
    ),
    RouteCase(
        "DELETE /lessons/{lesson_id}/students/{student_id}/makeup-waiver",
        OWN_STAFF,
        build_waiver_input,
    ),
    RouteCase("POST /classes/{class_id}/enrollments", OWN_ADMIN, build_enrollment_input),
    RouteCase("POST /enrollments/{enrollment_id}/change", OWN_ADMIN, build_enrollment_change_input),
    RouteCase("POST /enrollments/{enrollment_id}/end", OWN_ADMIN),
    RouteCase("DELETE /enrollments/{enrollment_id}/end", OWN_ADMIN),
]
