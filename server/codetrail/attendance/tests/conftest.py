from datetime import date, time

import pytest

from codetrail.attendance.tests.factories import create_classmate
from codetrail.notifications.tests.pushes import register_device
from codetrail.scheduling.tests.factories import (
    CourseClassFactory,
    EnrollmentFactory,
    LessonFactory,
)


@pytest.fixture
def lesson(course_class, enrollment):
    """Today's lesson of `student`, from 16:00 to 18:00."""
    return LessonFactory(course_class=course_class)


@pytest.fixture
def next_lesson(course_class, enrollment):
    return LessonFactory(course_class=course_class, date=date(2026, 6, 3))


@pytest.fixture
def evening_lesson(student, course):
    evening_class = CourseClassFactory(course=course, start_time=time(19), end_time=time(21))
    EnrollmentFactory(student=student, course_class=evening_class)
    return LessonFactory(course_class=evening_class)


@pytest.fixture
def june_lessons(course_class, enrollment):
    days = [1, 3, 8, 10, 15, 17, 22, 24, 29]
    return [LessonFactory(course_class=course_class, date=date(2026, 6, day)) for day in days]


@pytest.fixture
def classmate(course_class):
    return create_classmate(course_class, name="Leo Kim")


@pytest.fixture
def push_device(parent):
    register_device(parent)


@pytest.fixture
def set_clock(time_machine):
    def move_to_local_time(local_time, local_date="2026-06-01"):
        time_machine.move_to(f"{local_date}T{local_time}+09:00", tick=False)

    return move_to_local_time
