from datetime import date

from codetrail.attendance.models import AbsenceReport
from codetrail.attendance.tests.actions import (
    fetch_month,
    list_statuses,
    post_absence_report,
    post_excuse,
    run_cutoff_job,
)
from codetrail.attendance.tests.factories import AbsenceReportFactory, AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client


def fetch_overview(client, student):
    return client.get(f"/students/{student.id}/absence-reports").json()


def test_parent_reports_several_lessons(parent_client, student, lesson, next_lesson):
    post_absence_report(parent_client, student, [lesson, next_lesson])

    reports = fetch_overview(parent_client, student)["reports"]

    assert [(report["day"]["date"], report["reason"]) for report in reports] == [
        ("2026-06-01", "Family trip"),
        ("2026-06-03", "Family trip"),
    ]


def test_report_does_not_excuse(parent_client, student, lesson):
    response = post_absence_report(parent_client, student, [lesson])

    assert (response.status_code, list_statuses(student)) == (204, [])


def test_repeated_report_replaces_the_reason(parent_client, student, lesson):
    post_absence_report(parent_client, student, [lesson])

    post_absence_report(parent_client, student, [lesson, lesson], reason="Fever")

    assert AbsenceReport.objects.get().reason == "Fever"


def test_ended_cancelled_and_excused_lessons_are_not_offered(
    parent_client, student, june_lessons, set_clock
):
    ClosureFactory(academy=student.academy, start_date=date(2026, 6, 3))
    AttendanceFactory(student=student, lesson=june_lessons[2], status="excused")
    set_clock("18:00")

    assert fetch_overview(parent_client, student)["reportable_days"][0]["date"] == "2026-06-10"


def test_lesson_of_another_class_refuses_the_whole_report(parent_client, student, lesson, course):
    other_lesson = LessonFactory(course_class__course=course)

    response = post_absence_report(parent_client, student, [lesson, other_lesson])

    assert (response.status_code, AbsenceReport.objects.count()) == (409, 0)


def test_blank_reason_is_a_field_error(parent_client, student, lesson):
    response = post_absence_report(parent_client, student, [lesson], reason=" ")

    assert response.json()["fields"] == {"reason": "Enter a reason."}


def test_parent_withdraws_a_report(parent, parent_client, student, lesson):
    report = AbsenceReportFactory(parent=parent, student=student, lesson=lesson)

    parent_client.delete(f"/absence-reports/{report.id}")

    assert fetch_overview(parent_client, student)["reports"] == []


def test_absent_alert_mentions_the_report_only_to_its_author(parent, student, lesson, set_clock):
    other_guardian = create_consented_parent(student)
    AbsenceReportFactory(parent=parent, student=student, lesson=lesson)
    set_clock("18:00")

    run_cutoff_job()

    assert parent.notifications.get().title == "Mina Park was absent, as you reported"
    assert other_guardian.notifications.get().title == "Mina Park was absent"


def test_excused_day_shows_the_reason_only_to_its_author(
    teacher_client, parent_client, student, lesson
):
    other_client = create_client(create_consented_parent(student))
    post_absence_report(parent_client, student, [lesson])

    post_excuse(teacher_client, student, lesson)

    assert fetch_month(parent_client, student)["days"][0]["note"] == "Family trip"
    assert fetch_month(other_client, student)["days"][0]["note"] == ""


def test_report_is_emitted_to_staff_but_not_to_other_guardians(
    teacher, teacher_client, parent, parent_client, student, lesson, emitted_events
):
    create_client(create_consented_parent(student))

    post_absence_report(parent_client, student, [lesson])

    assert set().union(*(event.user_ids for event in emitted_events)) == {teacher.id, parent.id}
