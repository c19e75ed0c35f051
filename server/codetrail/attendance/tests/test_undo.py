import pytest

from codetrail.attendance.tests.actions import (
    list_statuses,
    post_arrival,
    post_batch,
    run_cutoff_job,
)
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import LessonFactory

pytestmark = pytest.mark.usefixtures("parent")


def test_undone_arrival_leaves_no_row(teacher_client, student, lesson):
    post_arrival(teacher_client, student)

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    assert list_statuses(student) == []


def test_undone_arrival_restores_the_excuse(teacher_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="excused", note="Family trip")
    post_arrival(teacher_client, student)

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    row = student.attendances.get()
    assert (row.status, row.note, row.arrived_at) == ("excused", "Family trip", None)


def test_undo_without_an_arrival_changes_nothing(teacher_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, status="excused")

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    assert list_statuses(student) == ["excused"]


def test_arrival_undone_after_the_cutoff_becomes_absent(teacher_client, student, lesson, set_clock):
    post_arrival(teacher_client, student)
    set_clock("18:05")
    run_cutoff_job()

    post_batch(teacher_client, "arrivals/undo", lesson, [student])

    assert list_statuses(student) == ["absent"]


def test_makeup_undone_after_the_end_is_no_absence(teacher_client, student, course, set_clock):
    other_lesson = LessonFactory(course_class__course=course)
    post_arrival(teacher_client, student, other_lesson)
    set_clock("18:05")

    post_batch(teacher_client, "arrivals/undo", other_lesson, [student])

    assert list_statuses(student) == []


def test_undone_departure_keeps_the_arrival(teacher_client, student, lesson):
    AttendanceFactory(student=student, lesson=lesson, left_at=lesson.ends_at)

    [record] = post_batch(teacher_client, "departures/undo", lesson, [student]).json()

    assert (record["arrived_at"], record["left_at"]) == ("2026-06-01T16:00:00+09:00", None)
