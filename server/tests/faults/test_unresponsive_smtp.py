from concurrent.futures import ThreadPoolExecutor

import pytest
from django.conf import settings

from codetrail.attendance.tests.factories import create_classmate
from dev.processes import wait_until

pytestmark = pytest.mark.real_processes


@pytest.fixture
def code_requests(deployment, http_client):
    """The futures of 16 code requests, which wait for the SMTP server."""
    deployment.smtp_server.is_hanging = True
    with ThreadPoolExecutor(16) as executor:
        bodies = [{"email": f"parent{index}@example.com"} for index in range(16)]
        futures = [
            executor.submit(http_client.post, "/auth/code/request", json=body) for body in bodies
        ]
        wait_until(lambda: deployment.smtp_server.failure_count >= settings.EMAIL_THREAD_COUNT)
        yield futures
        deployment.smtp_server.is_hanging = False


def test_arrival_is_recorded_before_any_code_request_ends(lesson, http_client, code_requests):
    student = create_classmate(lesson.course_class)

    http_client.post("/attendance/arrive", json={"student_id": str(student.id)}).raise_for_status()

    assert not any(future.done() for future in code_requests)


def test_every_code_request_gets_the_delivery_error(code_requests):
    # The client raises after the app's timeout.
    error_codes = {future.result().json()["code"] for future in code_requests}

    assert error_codes == {"email_delivery_failed"}
