from datetime import date

import pytest

from codetrail.scheduling.models import Enrollment, Lesson
from codetrail.scheduling.selectors.participants import list_participants
from codetrail.scheduling.tests.factories import (
    BookingFactory,
    ClosureFactory,
    EnrollmentFactory,
    LessonFactory,
)


@pytest.fixture
def monday_lesson(course_class, enrollment):
    return LessonFactory(course_class=course_class)


@pytest.fixture
def other_lesson(course):
    return LessonFactory(course_class__course=course, date=date(2026, 6, 4))


@pytest.fixture(params=["of the lessons", "of the student"])
def list_expected_lessons(request, student):
    student_ids = [student.id] if request.param == "of the student" else None

    def read_lessons():
        participants = list_participants(lessons=Lesson.all_objects.all(), student_ids=student_ids)
        return [participant.lesson for participant in participants if participant.is_expected]

    return read_lessons


def test_enrolled_student_is_expected(list_expected_lessons, monday_lesson):
    assert list_expected_lessons() == [monday_lesson]


def test_student_who_rejoined_a_class_is_expected(list_expected_lessons, student, monday_lesson):
    dates = {"started_at": date(2025, 1, 6), "ended_at": date(2025, 1, 31)}
    EnrollmentFactory(student=student, course_class=monday_lesson.course_class, **dates)

    assert list_expected_lessons() == [monday_lesson]


@pytest.mark.parametrize(
    "values",
    [
        {"weekdays": [3]},
        {"started_at": date(2026, 6, 2)},
        {"started_at": date(2026, 5, 1), "ended_at": date(2026, 5, 31)},
        {"created_at": "2026-06-01T18:00:00+09:00"},
    ],
)
def test_lesson_outside_the_enrollment_is_not_expected(
    list_expected_lessons, monday_lesson, values
):
    Enrollment.objects.update(**values)

    assert list_expected_lessons() == []


def test_added_lesson_is_for_students_of_any_weekday(list_expected_lessons, enrollment):
    Enrollment.objects.update(weekdays=[3])
    lesson = LessonFactory(
        course_class=enrollment.course_class, date=date(2026, 6, 6), kind="makeup"
    )

    assert list_expected_lessons() == [lesson]


def test_closed_lesson_is_not_expected(list_expected_lessons, monday_lesson, academy):
    ClosureFactory(academy=academy, start_date=monday_lesson.date)

    assert list_expected_lessons() == []


def test_removed_lesson_is_not_expected(list_expected_lessons, monday_lesson):
    Lesson.objects.update(is_removed=True)

    assert list_expected_lessons() == []


def test_moved_student_is_expected_only_at_the_new_lesson(
    list_expected_lessons, student, monday_lesson, other_lesson
):
    BookingFactory(student=student, lesson=other_lesson, original_lesson=monday_lesson)

    assert list_expected_lessons() == [other_lesson]


def test_make_up_lesson_leaves_the_original(
    list_expected_lessons, student, monday_lesson, other_lesson
):
    BookingFactory(
        student=student, lesson=other_lesson, original_lesson=monday_lesson, kind="makeup"
    )

    assert list_expected_lessons() == [monday_lesson, other_lesson]


def test_student_who_is_enrolled_and_booked_takes_part_once(
    list_expected_lessons, student, monday_lesson
):
    BookingFactory(student=student, lesson=monday_lesson)

    assert list_expected_lessons() == [monday_lesson]


def test_suspended_booking_is_not_expected(list_expected_lessons, student, other_lesson):
    BookingFactory(student=student, lesson=other_lesson, is_suspended=True)

    assert list_expected_lessons() == []
