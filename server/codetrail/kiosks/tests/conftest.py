import pytest

from codetrail.kiosks.tests.actions import NUMBER
from codetrail.kiosks.tests.factories import KioskFactory, StudentNumberFactory, create_kiosk_client
from codetrail.scheduling.tests.factories import LessonFactory


@pytest.fixture
def kiosk(academy):
    return KioskFactory(academy=academy)


@pytest.fixture
def kiosk_client(kiosk):
    return create_kiosk_client(kiosk)


@pytest.fixture
def student_number(student):
    return StudentNumberFactory(student=student, number=NUMBER)


@pytest.fixture
def lesson(course_class, enrollment, parent, student_number):
    """Today's lesson, from 16:00 to 18:00, of `student`, who has consent and a number."""
    return LessonFactory(course_class=course_class)


@pytest.fixture
def set_clock(time_machine):
    return lambda local_time: time_machine.move_to(f"2026-06-01T{local_time}+09:00", tick=False)
