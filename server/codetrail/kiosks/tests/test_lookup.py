"""When a kiosk names a student, and which action it offers."""

from datetime import date, time

import pytest
from django.utils import timezone

from codetrail.attendance.tests.actions import post_arrival
from codetrail.kiosks.tests.actions import UNUSED_NUMBERS, fetch_state, post_number
from codetrail.kiosks.tests.factories import KioskFactory, create_kiosk_client
from codetrail.scheduling.tests.factories import (
    BookingFactory,
    ClosureFactory,
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)

pytestmark = pytest.mark.usefixtures("lesson")

REFUSAL = {
    "code": "number_refused",
    "message": "That number didn’t work. Try again, or ask at the desk.",
    "fields": {},
}


def create_later_lesson(course, *, start_time):
    course_class = CourseClassFactory(course=course, start_time=start_time, end_time=time(21))
    return LessonFactory(course_class=course_class)


def enroll_in_later_lesson(student, course, *, start_time):
    lesson = create_later_lesson(course, start_time=start_time)
    EnrollmentFactory(student=student, course_class=lesson.course_class)


def test_response_has_only_the_name_and_the_visit(kiosk_client):
    assert post_number(kiosk_client, "lookup").json() == {
        "name": "Mina Park",
        "state": "expected",
        "timestamp": "2026-06-01T16:00:00+09:00",
        "has_lesson_started": False,
    }


def test_lookup_records_no_attendance(kiosk_client, student):
    post_number(kiosk_client, "lookup")

    assert not student.attendances.exists()


@pytest.mark.parametrize("local_time", ["15:00:00", "17:59:59"])
def test_student_is_named_from_an_hour_before_until_the_end(kiosk_client, set_clock, local_time):
    set_clock(local_time)

    assert fetch_state(kiosk_client) == "expected"


@pytest.mark.parametrize("action", ["lookup", "arrive", "leave"])
@pytest.mark.parametrize("local_time", ["14:59:59", "18:00:00"])
def test_student_is_refused_at_other_times(kiosk_client, set_clock, local_time, action):
    set_clock(local_time)

    assert post_number(kiosk_client, action).json() == REFUSAL


@pytest.mark.parametrize("number", ["5742", UNUSED_NUMBERS[0]])
def test_wrong_number_is_refused(kiosk_client, number):
    assert post_number(kiosk_client, "lookup", number).json() == REFUSAL


def test_student_without_consent_is_refused(kiosk_client, parent):
    parent.consents.update(withdrawn_at=timezone.now())

    assert post_number(kiosk_client, "lookup").json() == REFUSAL


def test_consent_withdrawn_during_the_request_is_not_revealed(kiosk_client, parent, monkeypatch):
    parent.consents.update(withdrawn_at=timezone.now())
    monkeypatch.setattr("codetrail.kiosks.selectors.visits.is_recording_allowed", lambda **_: True)

    assert post_number(kiosk_client, "arrive").json() == REFUSAL


def test_archived_student_is_refused(kiosk_client, student):
    student.archived = True
    student.save()

    assert post_number(kiosk_client, "lookup").json() == REFUSAL


def test_student_is_refused_on_a_closed_day(kiosk_client, lesson):
    ClosureFactory(academy=lesson.academy, start_date=lesson.date)

    assert post_number(kiosk_client, "lookup").json() == REFUSAL


def test_student_is_refused_for_a_moved_lesson(kiosk_client, student, lesson):
    other_lesson = LessonFactory(course_class=lesson.course_class, date=date(2026, 6, 2))
    BookingFactory(student=student, lesson=other_lesson, original_lesson=lesson)

    assert post_number(kiosk_client, "lookup").json() == REFUSAL


def test_student_is_refused_at_another_academy():
    assert post_number(create_kiosk_client(KioskFactory()), "lookup").json() == REFUSAL


def test_student_is_expected_for_a_booked_lesson(kiosk_client, student, course, set_clock):
    BookingFactory(student=student, lesson=create_later_lesson(course, start_time=time(20)))
    set_clock("19:55")

    assert fetch_state(kiosk_client) == "expected"


def test_checked_in_student_is_named_after_the_lesson(kiosk_client, set_clock):
    post_number(kiosk_client, "arrive")
    set_clock("19:30")

    assert fetch_state(kiosk_client) == "checked_in"


def test_open_check_in_names_nobody_on_the_next_day(kiosk_client, time_machine):
    post_number(kiosk_client, "arrive")
    time_machine.move_to("2026-06-02T00:00:00+09:00", tick=False)

    assert fetch_state(kiosk_client) == "number_refused"


@pytest.mark.parametrize(
    ("local_time", "expected_state"), [("17:59", "left"), ("18:00", "number_refused")]
)
def test_student_who_left_is_named_until_the_end(
    kiosk_client, set_clock, local_time, expected_state
):
    post_number(kiosk_client, "arrive")
    set_clock("17:00")
    post_number(kiosk_client, "leave")
    set_clock(local_time)

    assert fetch_state(kiosk_client) == expected_state


def test_walk_in_can_check_out(teacher_client, kiosk_client, student, course, set_clock):
    set_clock("20:00")
    post_arrival(teacher_client, student, create_later_lesson(course, start_time=time(20)))
    set_clock("21:05")

    assert fetch_state(kiosk_client) == "checked_in"


def test_back_to_back_lesson_needs_no_second_arrival(kiosk_client, student, course, set_clock):
    enroll_in_later_lesson(student, course, start_time=time(18))
    post_number(kiosk_client, "arrive")
    set_clock("20:55")

    assert fetch_state(kiosk_client) == "checked_in"


@pytest.mark.parametrize(
    ("local_time", "expected_state"), [("18:05", "checked_in"), ("18:55", "expected")]
)
def test_open_check_in_between_two_lessons_follows_the_nearer_one(
    kiosk_client, student, course, set_clock, local_time, expected_state
):
    enroll_in_later_lesson(student, course, start_time=time(19))
    post_number(kiosk_client, "arrive")
    set_clock(local_time)

    assert fetch_state(kiosk_client) == expected_state
