from datetime import timedelta

import pytest
from django.db import OperationalError, connection

from codetrail.attendance.tasks import run_cutoff
from dev.processes import get_free_port


@pytest.fixture(autouse=True)
def _run_cutoff_job(db):
    run_cutoff()


def fail_query(*args):
    raise OperationalError


def test_working_dependencies_are_ready(anonymous_client):
    response = anonymous_client.get("/health/ready")

    assert response.status_code == 200
    assert response.json() == {"database": True, "redis": True, "cutoff_job": True}


def test_stalled_cutoff_job_is_reported(anonymous_client, time_machine):
    time_machine.shift(timedelta(minutes=2, seconds=1))

    response = anonymous_client.get("/health/ready")

    assert response.status_code == 503
    assert response.json() == {"database": True, "redis": True, "cutoff_job": False}


def test_unreachable_redis_is_reported(anonymous_client, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{get_free_port()}"

    response = anonymous_client.get("/health/ready")

    assert response.status_code == 503
    assert response.json() == {"database": True, "redis": False, "cutoff_job": True}


def test_failing_database_is_reported(client):
    with connection.execute_wrapper(fail_query):
        response = client.get("/health/ready")

    assert response.status_code == 503
    assert response.json() == {"database": False, "redis": True, "cutoff_job": False}
