import json
from contextlib import closing
from datetime import datetime
from http.client import HTTPConnection

import pytest
from django.utils import timezone

from codetrail.attendance.tests.factories import create_classmate
from tests.faults.blocking import occupy_request_threads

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
