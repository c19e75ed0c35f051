import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import datetime
from http.client import HTTPConnection

import pytest
from django.conf import settings
from django.utils import timezone

from codetrail.attendance.tests.factories import create_classmate
from tests.faults.blocking import (
    TIMEOUT_SECONDS,
    lock_table,
    occupy_request_threads,
    wait_for_blocked_queries,
)

pytestmark = pytest.mark.real_processes


@pytest.fixture
def body(lesson):
    return {"student_id": str(create_classmate(lesson.course_class).id)}


def post_while_threads_are_busy(http_client, path, body):
    """Return the response's body, and a time at which the request still had no thread."""
    headers = {**http_client.headers, "Content-Type": "application/json"}
    url = http_client.base_url
    with closing(HTTPConnection(url.host, url.port)) as connection:
        with occupy_request_threads(http_client):
            connection.request("POST", path, json.dumps(body), headers)
            # The event loop serves this path itself, after it has read the earlier request.
            http_client.get("/socket.io/")
            release_time = timezone.now()
        return json.load(connection.getresponse()), release_time


def test_arrival_time_excludes_the_wait_for_a_thread(body, http_client):
    record, release_time = post_while_threads_are_busy(http_client, "/attendance/arrive", body)

    assert datetime.fromisoformat(record["arrived_at"]) < release_time


def test_departure_time_excludes_the_wait_for_a_thread(body, http_client):
    http_client.post("/attendance/arrive", json=body)

    record, release_time = post_while_threads_are_busy(http_client, "/attendance/leave", body)

    assert datetime.fromisoformat(record["left_at"]) < release_time


def test_arrival_does_not_wait_behind_blocked_reads(body, http_client):
    read_count = 2 * settings.WEB_THREAD_COUNT
    with ThreadPoolExecutor(read_count) as executor, lock_table("notices_notice"):
        for _ in range(read_count):
            executor.submit(http_client.get, "/notices", timeout=TIMEOUT_SECONDS)
        wait_for_blocked_queries(settings.READ_THREAD_COUNT)

        assert http_client.post("/attendance/arrive", json=body).status_code == 200
