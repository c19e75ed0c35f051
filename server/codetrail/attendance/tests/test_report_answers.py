from datetime import date

import pytest

from codetrail.accounts.tests.factories import UserFactory
from codetrail.attendance.tests.actions import (
    fetch_month,
    list_statuses,
    post_absence_report,
    post_arrival,
    post_correction,
    post_report_answer,
    run_cutoff_job,
)
from codetrail.attendance.tests.factories import AbsenceReportFactory
from codetrail.notifications.models import Notification
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, register_device
from codetrail.scheduling.tests.factories import BookingFactory, LessonFactory
from codetrail.students.tests.factories import create_consented_parent

pytestmark = pytest.mark.usefixtures("push_device")


@pytest.fixture
def reported_lessons(parent_client, student, lesson, next_lesson):
    post_absence_report(parent_client, student, [lesson, next_lesson])
    return [lesson, next_lesson]


@pytest.fixture
def excused_report(teacher_client, parent, student, lesson):
    report = AbsenceReportFactory(parent=parent, student=student, lesson=lesson)
    post_report_answer(teacher_client, "excuses", student, [lesson])
    return report


@pytest.fixture
def missed_lesson(lesson, set_clock):
    set_clock("18:00")
    run_cutoff_job()
    return lesson


def withdraw_report(client, report):
    client.delete(f"/absence-reports/{report.id}")


def test_report_notifies_the_teacher_of_the_class_and_the_admins(
    parent_client, admin, teacher, student, lesson
):
    UserFactory(academy=student.academy, role="teacher")

    post_absence_report(parent_client, student, [lesson])

    assert {item.recipient for item in Notification.objects.all()} == {admin, teacher}


def test_report_is_one_push_without_the_reason(parent_client, teacher, student, june_lessons):
    register_device(teacher)

    post_absence_report(parent_client, student, june_lessons[:5])

    assert [push["body"].splitlines() for push in list_pushes(teacher)] == [
        [
            "Python Beginner A, Mon 1 June, 16:00",
            "Python Beginner A, Wed 3 June, 16:00",
            "Python Beginner A, Mon 8 June, 16:00",
            "and 2 more, until Mon 15 June",
        ]
    ]


def test_repeated_report_notifies_once(parent_client, teacher, student, reported_lessons):
    post_absence_report(parent_client, student, reported_lessons)

    assert teacher.notifications.count() == 1


def test_one_request_excuses_all_lessons(teacher_client, student, reported_lessons):
    post_report_answer(teacher_client, "excuses", student, reported_lessons)

    assert list_statuses(student) == ["excused", "excused"]


def test_reporter_gets_one_answer_to_a_repeated_excuse(
    teacher_client, parent, student, reported_lessons
):
    post_report_answer(teacher_client, "excuses", student, reported_lessons)
    post_report_answer(teacher_client, "excuses", student, reported_lessons)

    assert list_push_titles(parent) == ["Mina Park’s absence is excused"]


def test_answer_is_listed_in_the_inbox(parent_client, excused_report):
    [item] = parent_client.get("/inbox").json()["results"]

    assert item["alert"]["title"] == "Mina Park’s absence is excused"


def test_other_guardian_gets_no_answer(teacher_client, student, reported_lessons):
    other_guardian = create_consented_parent(student)

    post_report_answer(teacher_client, "excuses", student, reported_lessons)

    assert other_guardian.notifications.count() == 0


def test_excuse_in_the_attendance_form_answers_the_report(
    teacher_client, parent, student, lesson, reported_lessons
):
    post_correction(teacher_client, student, lesson, status="excused")

    assert list_push_titles(parent) == ["Mina Park’s absence is excused"]


def test_arrival_refuses_the_whole_excuse(teacher_client, student, reported_lessons):
    post_arrival(teacher_client, student)

    post_report_answer(teacher_client, "excuses", student, reported_lessons)

    assert list_statuses(student) == ["present"]


def test_undone_excuse_corrects_the_answer(teacher_client, parent, student, lesson, excused_report):
    post_report_answer(teacher_client, "excuses/undo", student, [lesson])

    assert list_push_titles(parent)[0] == "Mina Park’s absence is no longer excused"


@pytest.mark.parametrize(("undone_at", "expected_statuses"), [("17:00", []), ("18:00", ["absent"])])
def test_undone_excuse_is_an_absence_only_after_the_lesson(
    teacher_client, student, lesson, excused_report, set_clock, undone_at, expected_statuses
):
    set_clock(undone_at)

    post_report_answer(teacher_client, "excuses/undo", student, [lesson])

    assert list_statuses(student) == expected_statuses


def test_no_show_after_a_withdrawn_report_is_alerted(
    parent_client, parent, excused_report, set_clock
):
    withdraw_report(parent_client, excused_report)
    set_clock("18:00")

    run_cutoff_job()

    assert list_push_titles(parent)[0] == "Mina Park was absent"


def test_withdrawal_notifies_the_teacher(parent_client, teacher, excused_report):
    withdraw_report(parent_client, excused_report)

    assert teacher.notifications.get().title == "An absence report for Mina Park was withdrawn"


def test_withdrawal_keeps_the_excuse_of_a_started_lesson(
    parent_client, student, excused_report, set_clock
):
    set_clock("16:00")

    withdraw_report(parent_client, excused_report)

    assert list_statuses(student) == ["excused"]


def test_withdrawal_keeps_an_excuse_that_has_another_report(
    parent_client, student, lesson, excused_report
):
    AbsenceReportFactory(parent=create_consented_parent(student), student=student, lesson=lesson)

    withdraw_report(parent_client, excused_report)

    assert list_statuses(student) == ["excused"]


def test_withdrawal_keeps_a_move(parent_client, student, course, lesson, excused_report):
    other_lesson = LessonFactory(course_class__course=course, date=date(2026, 6, 4))
    BookingFactory(student=student, lesson=other_lesson, original_lesson=lesson)

    withdraw_report(parent_client, excused_report)

    [day] = fetch_month(parent_client, student)["days"]
    assert day["move"]["starts_at"] == "2026-06-04T16:00:00+09:00"


@pytest.mark.parametrize(("today", "expected_status"), [("2026-06-08", 204), ("2026-06-09", 409)])
def test_absence_accepts_a_reason_for_7_days(
    parent_client, student, missed_lesson, set_clock, today, expected_status
):
    set_clock("23:00", today)

    response = post_absence_report(parent_client, student, [missed_lesson])

    assert response.status_code == expected_status


def test_month_lists_an_absence_that_accepts_a_reason(parent_client, student, missed_lesson):
    assert fetch_month(parent_client, student)["unexplained_lesson_ids"] == [str(missed_lesson.id)]


def test_declined_reason_is_answered_once(
    teacher_client, parent_client, parent, student, missed_lesson
):
    post_absence_report(parent_client, student, [missed_lesson])

    post_report_answer(teacher_client, "absence-reports/decline", student, [missed_lesson])
    post_report_answer(teacher_client, "absence-reports/decline", student, [missed_lesson])

    assert list_push_titles(parent) == [
        "Mina Park’s absence was not excused",
        "Mina Park was absent",
    ]


@pytest.mark.parametrize("disabled_type", ["departure", "absent", "absence_report"])
def test_excusing_an_explained_absence_is_one_push(
    teacher_client, parent_client, parent, student, missed_lesson, disabled_type
):
    post_absence_report(parent_client, student, [missed_lesson])
    parent.notification_preferences.create(type=disabled_type, enabled=False)

    post_report_answer(teacher_client, "excuses", student, [missed_lesson])

    assert list_push_titles(parent) == ["Mina Park’s absence is excused", "Mina Park was absent"]


def test_undoing_the_excuse_of_an_ended_lesson_is_one_push(
    teacher_client, parent, student, lesson, excused_report, set_clock
):
    set_clock("18:00")

    post_report_answer(teacher_client, "excuses/undo", student, [lesson])

    assert list_push_titles(parent) == [
        "Mina Park’s absence is no longer excused",
        "Mina Park’s absence is excused",
    ]


def test_report_of_a_future_lesson_cannot_be_declined(teacher_client, student, reported_lessons):
    response = post_report_answer(
        teacher_client, "absence-reports/decline", student, reported_lessons
    )

    assert response.status_code == 409
