from contextvars import copy_context

import pytest

from codetrail.core.request_time import record_request_time
from codetrail.notices.tests.notice_requests import post_notice


@pytest.fixture
def send_after_queueing(time_machine):
    def send_queued_request(send_request, *, queue_seconds):
        context = copy_context()
        context.run(record_request_time)
        time_machine.shift(queue_seconds)
        return context.run(send_request)

    return send_queued_request


@pytest.mark.parametrize(("queue_seconds", "expected_status"), [(10, 200), (11, 503)])
def test_read_is_refused_after_10_seconds_in_the_queue(
    admin_client, send_after_queueing, queue_seconds, expected_status
):
    response = send_after_queueing(lambda: admin_client.get("/me"), queue_seconds=queue_seconds)

    assert response.status_code == expected_status


def test_delayed_write_is_saved(admin_client, send_after_queueing):
    response = send_after_queueing(lambda: post_notice(admin_client), queue_seconds=11)

    assert response.status_code == 201
