from datetime import date

from codetrail.attendance.selectors.current_status import (
    get_current_status,
    list_surrounding_entries,
)
from codetrail.attendance.tests.factories import AttendanceFactory
from codetrail.scheduling.tests.factories import ClosureFactory


def get_status(student):
    today = date(2026, 6, 1)
    enrollments = list(student.enrollments.all())
    entries = list_surrounding_entries(
        student_id=student.id, enrollments=enrollments, min_date=today, today=today
    )
    return get_current_status(student_id=student.id, entries=entries, today=today)


def test_lesson_later_today_is_the_next_lesson(student, lesson, next_lesson):
    status = get_status(student)

    assert (status.today, status.next_lesson.lesson_id) == (None, lesson.id)


def test_early_arrival_is_the_status_of_today(student, lesson, next_lesson):
    AttendanceFactory(student=student, lesson=lesson)

    status = get_status(student)

    assert (status.today.status, status.next_lesson.lesson_id) == ("present", next_lesson.id)


def test_running_lesson_without_arrival_has_no_status(student, lesson, set_clock):
    set_clock("16:05")

    today = get_status(student).today

    assert (today.phase, today.status) == ("running", None)


def test_arrival_of_a_classmate_is_not_the_status(student, classmate, lesson):
    AttendanceFactory(student=classmate, lesson=lesson)

    assert get_status(student).today is None


def test_closure_is_the_status_of_today(student, academy, lesson):
    ClosureFactory(academy=academy, start_date=lesson.date)

    assert get_status(student).today.is_cancelled


def test_next_lesson_skips_cancelled_and_excused_lessons(student, academy, june_lessons):
    AttendanceFactory(student=student, lesson=june_lessons[0], status="excused")
    ClosureFactory(academy=academy, start_date=date(2026, 6, 3))

    assert get_status(student).next_lesson.date == date(2026, 6, 8)


def test_no_next_lesson_after_the_enrollment_ends(student, enrollment, next_lesson):
    enrollment.ended_at = date(2026, 6, 2)
    enrollment.save()

    assert get_status(student).next_lesson is None


def test_second_lesson_becomes_the_status_at_its_start(student, lesson, evening_lesson, set_clock):
    AttendanceFactory(student=student, lesson=lesson, left_at=lesson.ends_at)
    set_clock("19:00")

    assert get_status(student).today.lesson_id == evening_lesson.id


def test_excused_second_lesson_does_not_hide_the_arrival(student, lesson, evening_lesson):
    AttendanceFactory(student=student, lesson=lesson)
    AttendanceFactory(student=student, lesson=evening_lesson, status="excused")

    assert get_status(student).today.lesson_id == lesson.id


def test_next_lesson_is_found_after_a_long_closure(student, academy, june_lessons):
    ClosureFactory(academy=academy, start_date=date(2026, 6, 1), end_date=date(2026, 6, 21))

    assert get_status(student).next_lesson.date == date(2026, 6, 22)
