import pytest

from codetrail.learning.tests.grading.publisher import GradePublisher
from codetrail.scheduling.tests.factories import EnrollmentFactory
from codetrail.students.tests.factories import create_consented_parent


@pytest.fixture
def publisher(teacher_client, course_class, student, enrollment, parent):
    return GradePublisher(teacher_client, course_class, student)


@pytest.fixture
def create_classmate(course_class):
    def create_student():
        student = EnrollmentFactory(course_class=course_class).student
        create_consented_parent(student)
        return student

    return create_student
