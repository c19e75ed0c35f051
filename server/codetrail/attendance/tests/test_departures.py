from django.utils import timezone

from codetrail.attendance.tests.actions import list_statuses, post_batch, post_departure
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory


def test_departure_has_the_server_time(teacher_client, parent, student, lesson, set_clock):
    AttendanceFactory(student=student, lesson=lesson)
    set_clock("18:02")

    assert post_departure(teacher_client, student).json()["left_at"] == "2026-06-01T18:02:00+09:00"


def test_departure_without_an_arrival_is_refused(teacher_client, parent, student, lesson):
    response = post_departure(teacher_client, student)

    assert response.json()["message"] == "No arrival recorded"
    assert list_statuses(student) == []


def test_missing_arrival_is_reported_before_missing_consent(teacher_client, student, lesson):
    assert post_departure(teacher_client, student, lesson).json()["code"] == "missing_arrival"


def test_departure_after_a_withdrawal_is_refused(teacher_client, parent, student, lesson):
    AttendanceFactory(student=student, lesson=lesson)
    parent.consents.update(withdrawn_at=timezone.now())

    assert post_departure(teacher_client, student).json()["code"] == "consent_required"


def test_second_departure_is_ignored(teacher_client, parent, student, lesson, set_clock):
    AttendanceFactory(student=student, lesson=lesson, left_at=lesson.ends_at)
    set_clock("18:30")

    assert post_departure(teacher_client, student).json()["left_at"] == "2026-06-01T18:00:00+09:00"


def test_student_can_leave_a_cancelled_lesson(teacher_client, parent, student, lesson, set_clock):
    AttendanceFactory(student=student, lesson=lesson)
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)
    set_clock("16:30")

    assert post_departure(teacher_client, student).json()["left_at"] == "2026-06-01T16:30:00+09:00"


def test_class_departure_checks_out_each_student(
    teacher_client, parent, student, classmate, lesson, set_clock
):
    AttendanceFactory(student=student, lesson=lesson)
    AttendanceFactory(student=classmate, lesson=lesson)
    set_clock("18:00")

    post_batch(teacher_client, "departures", lesson, [student, classmate])

    assert lesson.attendances.filter(left_at=lesson.ends_at).count() == 2
