import pytest

from codetrail.attendance.tests.actions import (
    post_arrival,
    post_batch,
    post_correction,
    post_departure,
    post_excuse,
    post_missing_alert,
    run_cutoff_job,
)
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, register_device
from codetrail.scheduling.tests.factories import ClosureFactory, EnrollmentFactory
from codetrail.students.tests.factories import PaperConsentFactory, create_consented_parent

pytestmark = pytest.mark.usefixtures("push_device")

CORRECTION_TITLE = "Correction for Mina Park"


def test_only_the_late_twin_has_a_late_push(teacher_client, student, classmate, lesson, set_clock):
    parent_of_twins = create_consented_parent(student, classmate)
    register_device(parent_of_twins)

    set_clock("16:10:00")
    post_arrival(teacher_client, student)
    set_clock("16:15:00")
    post_arrival(teacher_client, classmate)

    assert [(push["type"], push["title"]) for push in list_pushes(parent_of_twins)] == [
        ("late", "Leo Kim arrived late"),
        ("arrival", "Mina Park arrived"),
    ]


def test_departure_is_pushed(teacher_client, parent, student, lesson, set_clock):
    post_arrival(teacher_client, student)
    set_clock("18:02")

    post_departure(teacher_client, student)

    assert list_pushes(parent)[0]["body"] == "Checked out of Python Beginner A at 18:02."


def test_arrival_after_an_absent_alert_is_one_correction(
    teacher_client, parent, student, lesson, set_clock
):
    set_clock("18:05")
    run_cutoff_job()

    post_arrival(teacher_client, student)

    [correction, _] = list_pushes(parent)
    assert (correction["type"], correction["title"]) == ("absent", CORRECTION_TITLE)
    assert correction["body"] == (
        "Python Beginner A, Mon 1 June: late, checked in at 18:05. This replaces our earlier alert."
    )


def test_excuse_on_a_later_day_corrects_the_absent_alert(
    teacher_client, parent, student, lesson, set_clock
):
    set_clock("18:00")
    run_cutoff_job()
    set_clock("10:00", "2026-06-02")

    post_excuse(teacher_client, student, lesson)

    assert list_push_titles(parent) == [CORRECTION_TITLE, "Mina Park was absent"]


def test_guardian_without_the_alert_gets_no_correction(teacher_client, student, lesson, set_clock):
    set_clock("18:00")
    run_cutoff_job()
    new_guardian = create_consented_parent(student)

    post_excuse(teacher_client, student, lesson)

    assert new_guardian.notifications.count() == 0


def test_arrival_after_an_undo_is_a_new_alert(teacher_client, parent, student, lesson):
    post_arrival(teacher_client, student)
    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    post_arrival(teacher_client, student)

    assert list_push_titles(parent) == ["Mina Park arrived", CORRECTION_TITLE, "Mina Park arrived"]


def test_undone_departure_is_corrected(teacher_client, parent, student, lesson):
    post_arrival(teacher_client, student)
    post_departure(teacher_client, student)

    post_batch(teacher_client, "departures/undo", lesson, [student])

    correction = list_pushes(parent)[0]
    assert correction["type"] == "departure"
    assert "no departure is recorded" in correction["body"]


def test_present_corrected_to_late_has_the_late_type(teacher_client, parent, student, lesson):
    post_arrival(teacher_client, student)

    post_correction(teacher_client, student, lesson, status="late", arrival_time="15:00")

    assert [push["type"] for push in list_pushes(parent)] == ["late", "arrival"]


def test_adding_a_note_sends_no_correction(teacher_client, parent, student, lesson, set_clock):
    set_clock("15:56:42")
    post_arrival(teacher_client, student)

    post_correction(
        teacher_client, student, lesson, status="present", arrival_time="15:56", note="By bus"
    )

    assert list_push_titles(parent) == ["Mina Park arrived"]


def test_absence_entered_for_a_past_day_sends_no_alert(teacher_client, parent, student, lesson):
    response = post_correction(teacher_client, student, lesson, date="2026-05-27", status="absent")

    assert (response.status_code, list_pushes(parent)) == (200, [])


def test_absence_entered_for_a_cancelled_lesson_sends_no_alert(
    teacher_client, parent, student, lesson, set_clock
):
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)
    set_clock("17:00")

    response = post_correction(teacher_client, student, lesson, status="absent")

    assert (response.status_code, list_pushes(parent)) == (200, [])


def test_missing_alert_is_sent_once(teacher_client, parent, student, lesson, set_clock):
    set_clock("16:11")

    post_missing_alert(teacher_client, student, lesson)
    post_missing_alert(teacher_client, student, lesson)

    assert list_push_titles(parent) == ["Mina Park is not here yet"]


def test_missing_alert_within_the_grace_period_is_refused(
    teacher_client, student, lesson, set_clock
):
    set_clock("16:10")

    response = post_missing_alert(teacher_client, student, lesson)

    assert response.json()["code"] == "student_not_missing"


def test_missing_alert_after_an_arrival_is_refused(teacher_client, student, lesson, set_clock):
    set_clock("16:15")
    post_arrival(teacher_client, student)

    response = post_missing_alert(teacher_client, student, lesson)

    assert response.json()["code"] == "student_not_missing"


def test_missing_alert_without_a_guardian_is_refused(teacher_client, lesson, set_clock):
    student = EnrollmentFactory(course_class=lesson.course_class).student
    PaperConsentFactory(student=student)
    set_clock("16:15")

    assert post_missing_alert(teacher_client, student, lesson).json()["code"] == "no_guardian"


@pytest.mark.parametrize(
    ("were_on_time", "expected_title"),
    [(True, CORRECTION_TITLE), (False, "Mina Park arrived late")],
)
def test_missing_alert_is_corrected_only_if_the_student_was_on_time(
    teacher_client, parent, student, lesson, set_clock, were_on_time, expected_title
):
    set_clock("16:15")
    post_missing_alert(teacher_client, student, lesson)

    post_batch(teacher_client, "arrivals", lesson, [student], were_on_time=were_on_time)

    assert list_push_titles(parent) == [expected_title, "Mina Park is not here yet"]
