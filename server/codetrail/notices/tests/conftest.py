import pytest

from codetrail.scheduling.tests.factories import CourseClassFactory, EnrollmentFactory
from codetrail.students.tests.factories import create_consented_parent


@pytest.fixture
def other_class(course):
    return CourseClassFactory(course=course, name="Python Beginner B")


@pytest.fixture
def other_parent(other_class):
    """The consented guardian of a student in `other_class`."""
    return create_consented_parent(EnrollmentFactory(course_class=other_class).student)
