from contextlib import ExitStack
from datetime import time

import pytest
from django.utils import timezone

from codetrail.accounts.tests.factories import AcademyFactory
from codetrail.scheduling.tests.factories import CourseClassFactory, LessonFactory
from tests.faults.clients import create_http_client
from tests.faults.deployment import Deployment


@pytest.fixture
def academy(transactional_db):
    """An academy whose local time is between 12:00 and 13:00, because the clock is not frozen."""
    return AcademyFactory(timezone=f"Etc/GMT{timezone.now().hour - 12:+d}")


@pytest.fixture
def lesson(academy, course, teacher):
    """A running lesson, for which every arrival is late."""
    course_class = CourseClassFactory(
        course=course, teacher=teacher, start_time=time(11), end_time=time(15)
    )
    return LessonFactory(course_class=course_class, date=academy.get_local_date())


@pytest.fixture
def deployment(transactional_db):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack)


@pytest.fixture
def http_client(deployment, teacher):
    with create_http_client(deployment.web_process.url, teacher) as client:
        # The first request imports every view.
        client.get("/me", timeout=60).raise_for_status()
        yield client
