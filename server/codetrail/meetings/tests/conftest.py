import pytest

from codetrail.meetings.tests.factories import MeetingFactory, MeetingSlotFactory
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import create_consented_parent
from tests.clients import create_client


@pytest.fixture
def slot(teacher, enrollment):
    """An open slot of the student's teacher on Friday 5 June at 18:30."""
    return MeetingSlotFactory(teacher=teacher)


@pytest.fixture
def meeting(teacher, parent, student, enrollment):
    """The parent's unconfirmed request for Friday 5 June at 18:30."""
    return MeetingFactory(teacher=teacher, parent=parent, student=student)


@pytest.fixture
def classmate(course_class):
    return EnrollmentFactory(course_class=course_class).student


@pytest.fixture
def classmate_parent_client(classmate):
    return create_client(create_consented_parent(classmate))
