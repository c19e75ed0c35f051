"""A class whose students, the twins Yuna and Hana, have their own days and courses."""

from tests.format_recording.attendance import end_day, record_arrival, save_attendance
from tests.format_recording.families import give_consent, link_guardian
from tests.format_recording.scenario import generate_id
from tests.upgrade.observations import get_workbook

LAB_VALUES = {
    "name": "Lab",
    "weekdays": [2, 3, 4],
    "start_time": "16:00",
    "end_time": "17:30",
    "first_date": "2026-05-19",
    "last_date": "2026-07-02",
}


def create_lab(scenario):
    ids = scenario.ids
    scenario.create_record(
        "scratch", "admin", "POST /courses", title="Scratch", track="kids_it", ordered=True
    )
    ids["sprites"] = generate_id()
    unit = {"id": ids["sprites"], "title": "Sprites", "material_url": None}
    scenario.send_request("admin", "POST /courses/{scratch}/units", units=[unit])
    scenario.create_record(
        "lab",
        "admin",
        "POST /classes",
        course_id=ids["python"],
        teacher_id=ids["teacher"],
        **LAB_VALUES,
    )
    for student, course, weekdays in [("yuna", "python", [2]), ("hana", "scratch", [2, 4])]:
        link_guardian(scenario, "twins_parent", student, "Mother")
        give_consent(scenario, "twins_parent", student, "Tess Seo")
        scenario.send_request(
            "admin",
            "POST /classes/{lab}/enrollments",
            student_ids=[ids[student]],
            course_id=ids[course],
            weekdays=weekdays,
        )
    scenario.add_case("student_with_own_course", "admin", "/students/{hana}")
    scenario.add_case("home_with_own_course", "twins_parent", "/students/{hana}/home")


def book_lessons(scenario):
    """Leave a booking of each kind, and a make-up in each state."""
    _report_absence(scenario, "2026-05-19", "Piano recital")
    _book_lesson(scenario, "yuna", "moved", "2026-05-20", original_date="2026-05-19")
    _book_lesson(scenario, "yuna", "extra", "2026-06-04")
    # Archiving Leo suspends this booking.
    _book_lesson(scenario, "leo", "extra", "2026-06-03")

    lesson_ids = [
        _get_lesson_id(scenario, date) for date in ["2026-05-19", "2026-05-21", "2026-06-02"]
    ]
    scenario.send_request("teacher", "POST /students/{hana}/excuses", lesson_ids=lesson_ids)
    _book_lesson(scenario, "hana", "makeup", "2026-06-03", original_date="2026-05-19")
    scenario.ids["waived_lesson"] = lesson_ids[1]
    scenario.send_request("teacher", "PUT /lessons/{waived_lesson}/students/{hana}/makeup-waiver")

    scenario.add_case("makeups", "teacher", "/makeups")
    scenario.add_case(
        "bookable_lessons", "teacher", "/students/{jun}/bookable-lessons?start_date=2026-06-01"
    )
    scenario.add_case(
        "child_export_with_bookings", "twins_parent", "/students/{hana}/export", get_workbook
    )


def record_lab_lessons(scenario):
    """Record a moved lesson, a corrected absence, and an absence whose report is declined."""
    scenario.move_clock("2026-05-20T16:00")
    record_arrival(scenario, "yuna")
    end_day(scenario, "2026-05-26")
    save_attendance(scenario, "hana", "lab", "2026-05-26", status="present", arrival_time="16:00")
    lesson_id = _report_absence(scenario, "2026-05-26", "We forgot")
    scenario.send_request(
        "teacher", "POST /students/{yuna}/absence-reports/decline", lesson_ids=[lesson_id]
    )

    scenario.add_case(
        "attendance_with_move", "twins_parent", "/students/{yuna}/attendance?month=2026-05"
    )
    scenario.add_case("absence_report_declined", "twins_parent", "/students/{yuna}/absence-reports")
    scenario.add_case("parent_requests", "admin", "/parent-requests")


def change_timetables(scenario):
    """Change the class's schedule and Yuna's days, each from a future date."""
    lab = scenario.send_request("admin", "GET /classes/{lab}")["course_class"]
    schedule = {"weekdays": [2, 4], "start_time": "17:00", "end_time": "18:30"}
    scenario.send_request(
        "admin",
        "PUT /classes/{lab}",
        base_version=lab["version"],
        teacher_id=scenario.ids["teacher"],
        effective_date="2026-06-09",
        **(LAB_VALUES | schedule),
    )
    [enrollment] = scenario.send_request("admin", "GET /students/{yuna}")["enrollments"]
    scenario.send_request(
        "admin",
        f"POST /enrollments/{enrollment['id']}/change",
        class_id=scenario.ids["lab"],
        weekdays=[4],
        started_at="2026-06-23",
    )

    scenario.add_case("class_with_former_schedule", "admin", "/classes/{lab}")
    scenario.add_case("student_with_future_enrollment", "admin", "/students/{yuna}")
    scenario.add_case("student_lessons", "teacher", "/students/{yuna}/lessons")
    scenario.add_case("inbox_with_siblings", "twins_parent", "/inbox")


def _get_lesson_id(scenario, date):
    """Return the id of the lab's lesson on `date`. Jun is in none, so each is bookable for him."""
    lessons = scenario.send_request(
        "admin", "GET /students/{jun}/bookable-lessons", start_date=date
    )
    [lesson] = [lesson for lesson in lessons if lesson["starts_at"].startswith(date)]
    return lesson["id"]


def _book_lesson(scenario, student, kind, date, original_date=None):
    scenario.send_request(
        "teacher",
        f"POST /students/{scenario.ids[student]}/bookings",
        kind=kind,
        lesson_id=_get_lesson_id(scenario, date),
        original_lesson_id=_get_lesson_id(scenario, original_date) if original_date else None,
    )


def _report_absence(scenario, date, reason):
    """Report Yuna's lesson on `date`, and return its id."""
    overview = scenario.send_request("twins_parent", "GET /students/{yuna}/absence-reports")
    [lesson_id] = [day["lesson_id"] for day in overview["reportable_days"] if day["date"] == date]
    scenario.send_request(
        "twins_parent",
        "POST /students/{yuna}/absence-reports",
        lesson_ids=[lesson_id],
        reason=reason,
    )
    return lesson_id
