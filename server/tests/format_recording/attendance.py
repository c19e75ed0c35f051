from tests.format_recording.notices import post_notice
from tests.scheduled_tasks import run_scheduled_tasks
from tests.upgrade.observations import get_workbook


def record_past_lessons(scenario):
    """Record every status, an attended lesson that is closed afterwards, and a make-up lesson."""
    scenario.move_clock("2026-05-04T15:58")
    record_arrival(scenario, "mina")
    record_arrival(scenario, "leo")
    scenario.move_clock("2026-05-04T16:20")
    record_arrival(scenario, "sora")
    scenario.move_clock("2026-05-04T18:01")
    scenario.send_request("teacher", "POST /attendance/leave", student_id=scenario.ids["mina"])
    end_day(scenario, "2026-05-04")

    # Jun is not enrolled in this class.
    scenario.move_clock("2026-05-08T16:00")
    [lesson] = scenario.send_request("admin", "GET /today")["lessons"]
    record_arrival(scenario, "jun", lesson_id=lesson["id"])
    end_day(scenario, "2026-05-08")

    scenario.move_clock("2026-05-11T16:12")
    record_arrival(scenario, "mina")
    post_notice(
        scenario, "attended_closure", type="closure", title="Power cut", event_date="2026-05-11"
    )
    post_notice(
        scenario,
        "makeup",
        type="makeup",
        title="Saturday class",
        event_date="2026-05-16",
        start_time="10:00",
        end_time="12:00",
    )
    report_next_absence(scenario, "Dentist")
    end_day(scenario, "2026-05-11")
    end_day(scenario, "2026-05-15")

    scenario.move_clock("2026-05-16T10:00")
    record_arrival(scenario, "mina")
    end_day(scenario, "2026-05-16")
    save_attendance(
        scenario, "jun", "monday_class", "2026-05-16", status="excused", note="School trip"
    )
    # The class has no lesson on this day.
    save_attendance(scenario, "jun", "monday_class", "2026-05-13", status="present")

    scenario.add_case("attendance_month", "mother", "/students/{mina}/attendance?month=2026-05")
    scenario.add_case(
        "attendance_history", "teacher", "/students/{jun}/attendance/history?month=2026-05"
    )
    scenario.add_case(
        "attendance_export", "admin", "/attendance/workbook?month=2026-05", get_workbook
    )
    scenario.add_case("absence_reports", "mother", "/students/{mina}/absence-reports")
    scenario.add_case("today", "teacher", "/today")


def record_arrival(scenario, student, **options):
    scenario.send_request(
        "admin", "POST /attendance/arrive", student_id=scenario.ids[student], **options
    )


def save_attendance(scenario, student, course_class, date, **values):
    path = f"/students/{scenario.ids[student]}/attendance/history"
    for entry in scenario.send_request("teacher", f"GET {path}")["entries"]:
        if entry["day"]["date"] == date:
            values["base_version"] = entry["version"]
    scenario.send_request(
        "teacher", f"POST {path}", class_id=scenario.ids[course_class], date=date, **values
    )


def report_next_absence(scenario, reason):
    overview = scenario.send_request("mother", "GET /students/{mina}/absence-reports")
    lesson_id = overview["reportable_days"][0]["lesson_id"]
    scenario.send_request(
        "mother", "POST /students/{mina}/absence-reports", lesson_ids=[lesson_id], reason=reason
    )


def end_day(scenario, date):
    scenario.move_clock(f"{date}T20:00")
    run_scheduled_tasks()
