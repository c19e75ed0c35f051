from datetime import date

import pytest

from codetrail.scheduling.tests.factories import CourseClassFactory, LessonFactory


@pytest.fixture
def own_lesson(course_class, enrollment, parent):
    """Today's lesson of `student`, from 16:00 to 18:00."""
    return LessonFactory(course_class=course_class)


@pytest.fixture
def lab_class(academy):
    return CourseClassFactory(course__academy=academy, name="Lab")


@pytest.fixture
def thursday_lesson(lab_class):
    return LessonFactory(course_class=lab_class, date=date(2026, 6, 4))


@pytest.fixture
def july_lesson(lab_class):
    return LessonFactory(course_class=lab_class, date=date(2026, 7, 2))
