import pytest

from codetrail.attendance.services.closure_corrections import correct_absent_alerts
from codetrail.attendance.tests.actions import post_arrival, post_missing_alert, run_cutoff_job
from codetrail.notifications.tests.pushes import list_push_titles, list_pushes, run_delivery_tasks
from codetrail.scheduling.tests.factories import ClosureFactory

pytestmark = pytest.mark.usefixtures("push_device")

CORRECTION_TITLE = "Correction for Mina Park"


def send_corrections(lesson):
    correct_absent_alerts(lessons=lesson.academy.lessons.all())
    run_delivery_tasks()


def close_lesson(lesson):
    closure = ClosureFactory(academy=lesson.academy, start_date=lesson.date)
    send_corrections(lesson)
    return closure


@pytest.fixture
def missed_lesson(lesson, set_clock):
    set_clock("18:00")
    run_cutoff_job()
    return lesson


def test_closure_corrects_an_absent_alert(parent, missed_lesson):
    close_lesson(missed_lesson)

    assert list_pushes(parent)[0]["body"] == (
        "Python Beginner A, Mon 1 June: the class was cancelled, so this is not an absence."
        " This replaces our earlier alert."
    )


def test_second_closure_sends_no_further_correction(parent, missed_lesson):
    close_lesson(missed_lesson)

    close_lesson(missed_lesson)

    assert list_push_titles(parent) == [CORRECTION_TITLE, "Mina Park was absent"]


def test_deleted_closure_corrects_its_correction(parent, missed_lesson):
    close_lesson(missed_lesson).delete()

    send_corrections(missed_lesson)

    assert "the class took place, so the absence counts" in list_pushes(parent)[0]["body"]


def test_closure_corrects_a_missing_alert(teacher_client, parent, student, lesson, set_clock):
    set_clock("16:15")
    post_missing_alert(teacher_client, student, lesson)

    close_lesson(lesson)

    assert list_push_titles(parent) == [CORRECTION_TITLE, "Mina Park is not here yet"]


def test_closure_does_not_correct_an_arrival(teacher_client, parent, student, lesson, set_clock):
    set_clock("16:00")
    post_arrival(teacher_client, student)

    close_lesson(lesson)

    assert list_push_titles(parent) == ["Mina Park arrived"]
