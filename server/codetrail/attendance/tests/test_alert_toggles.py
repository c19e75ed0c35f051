import pytest

from codetrail.attendance.tests.actions import (
    post_arrival,
    post_correction,
    post_excuse,
    post_missing_alert,
    run_cutoff_job,
)
from codetrail.notifications.tests.pushes import (
    list_push_titles,
    register_device,
    run_delivery_tasks,
)
from codetrail.students.tests.factories import create_consented_parent

pytestmark = pytest.mark.usefixtures("push_device")

CORRECTION_TITLE = "Correction for Mina Park"


def disable_toggles(user, *toggle_types):
    for toggle_type in toggle_types:
        user.notification_preferences.create(type=toggle_type, enabled=False)


def test_late_arrival_is_pushed_under_the_arrival_toggle(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "late")
    set_clock("16:15")

    post_arrival(teacher_client, student)

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_late_arrival_is_not_pushed_with_both_toggles_off(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "late", "arrival")
    set_clock("16:15")

    post_arrival(teacher_client, student)

    assert list_push_titles(parent) == []


def test_late_arrival_under_the_arrival_toggle_is_not_emailed(
    teacher_client, student, lesson, set_clock, mailoutbox
):
    disable_toggles(create_consented_parent(student), "late")
    set_clock("16:15")

    post_arrival(teacher_client, student)
    run_delivery_tasks()

    assert mailoutbox == []


def test_arrival_after_a_missing_alert_is_pushed_under_the_arrival_toggle(
    teacher_client, parent, student, lesson, set_clock
):
    create_consented_parent(student)
    disable_toggles(parent, "late")
    set_clock("16:15")
    post_missing_alert(teacher_client, student, lesson)

    post_arrival(teacher_client, student)

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_arrival_after_the_cutoff_is_pushed_under_the_arrival_toggle(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "late", "absent")
    set_clock("18:05")
    run_cutoff_job()

    post_arrival(teacher_client, student)

    assert list_push_titles(parent) == ["Mina Park arrived late"]


def test_correction_to_absent_is_pushed_under_the_arrival_toggle(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "absent")
    set_clock("16:00")
    post_arrival(teacher_client, student)

    post_correction(teacher_client, student, lesson, status="absent")

    assert list_push_titles(parent) == [CORRECTION_TITLE, "Mina Park arrived"]


def test_correction_of_a_late_arrival_uses_the_toggle_that_delivered_it(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "late", "absent")
    set_clock("16:15")
    post_arrival(teacher_client, student)

    post_correction(teacher_client, student, lesson, status="absent")

    assert list_push_titles(parent) == [CORRECTION_TITLE, "Mina Park arrived late"]


def test_second_correction_is_pushed_under_the_original_toggle(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "absent")
    set_clock("16:00")
    post_arrival(teacher_client, student)
    post_correction(teacher_client, student, lesson, status="absent")

    post_excuse(teacher_client, student, lesson)

    assert list_push_titles(parent) == [CORRECTION_TITLE, CORRECTION_TITLE, "Mina Park arrived"]


def test_guardian_who_withdrew_consent_gets_no_correction(
    teacher_client, student, lesson, set_clock
):
    guardian = create_consented_parent(student)
    guardian_client = register_device(guardian)
    set_clock("16:00")
    post_arrival(teacher_client, student)
    guardian_client.delete(f"/students/{student.id}/consent")

    post_correction(teacher_client, student, lesson, status="absent")

    assert list_push_titles(guardian) == ["Mina Park arrived"]


def test_missing_alert_that_no_guardian_can_receive_is_refused(
    teacher_client, parent, student, lesson, set_clock
):
    disable_toggles(parent, "late")
    set_clock("16:15")

    response = post_missing_alert(teacher_client, student, lesson)

    assert response.json()["message"].startswith("Nobody could be reached")
