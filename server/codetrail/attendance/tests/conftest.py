from datetime import date

import pytest

from codetrail.courses.tests.factories import EnrollmentFactory, LessonFactory
from codetrail.students.tests.factories import StudentFactory, create_consented_parent


@pytest.fixture
def lesson(course_class, enrollment):
    """Today's lesson of `student`, from 16:00 to 18:00."""
    return LessonFactory(course_class=course_class)


@pytest.fixture
def next_lesson(course_class, enrollment):
    return LessonFactory(course_class=course_class, date=date(2026, 6, 3))


@pytest.fixture
def june_lessons(course_class, enrollment):
    days = [1, 3, 8, 10, 15, 17, 22, 24, 29]
    return [LessonFactory(course_class=course_class, date=date(2026, 6, day)) for day in days]


@pytest.fixture
def classmate(academy, course_class):
    """A second student of the class, with a consented guardian."""
    classmate = StudentFactory(academy=academy, name="Leo Kim")
    EnrollmentFactory(student=classmate, course_class=course_class)
    create_consented_parent(classmate)
    return classmate


@pytest.fixture
def set_clock(time_machine):
    def move_to_local_time(local_time, local_date="2026-06-01"):
        time_machine.move_to(f"{local_date}T{local_time}+09:00", tick=False)

    return move_to_local_time
